import { gatheringsOf, isAttendanceRule, marksOf, meetsAttendanceRule } from "@lambkin/domain";
import { difference, intersection, union } from "es-toolkit";
import { rowOf, type Handlers } from "../handlers";
import { streakReport } from "./stats";

function findMatchingKidIds(rules, context) {
  const matches = rules.filter(isAttendanceRule).map((rule) => {
    const report = streakReport({ eventTypeId: rule.eventTypeId, period: "12-months" }, context);
    return report.items
      .filter(({ presence }) => meetsAttendanceRule(marksOf(presence, gatheringsOf(report)), rule))
      .map(({ personId }) => personId);
  });
  return matches.length > 0 ? matches.reduce((common, kidIds) => intersection(common, kidIds)) : null;
}

const itemsOf = (db, groupId) => [...db.checklistItems.values()].filter((item) => item.groupId === groupId);

export default {
  matchAttendance: ({ rules }, context) => ({ kidIds: findMatchingKidIds(rules, context) }),
  listGroups: (_input, context) => ({
    items: [...context.db.groups.values()].map((group) => ({
      ...group,
      attendanceMatches: findMatchingKidIds(group.rules, context),
      checklist: itemsOf(context.db, group.id),
    })),
  }),
  addGroup: (group, { db }) => db.groups.set(group.id, { rules: [], pickedIds: [], ...group }),
  updateGroup: (changes, { db }) => Object.assign(rowOf(db.groups, changes.id), changes),
  deleteGroup: ({ id }, { db }) => db.groups.delete(id),
  changeGroupMembers({ groupId, add, remove }, { db }) {
    const group = rowOf(db.groups, groupId);
    group.pickedIds = union(difference(group.pickedIds, remove), add);
  },
  addChecklistItem: (item, { db }) => db.checklistItems.set(item.id, item),
  renameChecklistItem: (changes, { db }) => Object.assign(rowOf(db.checklistItems, changes.id), changes),
  deleteChecklistItem: ({ id }, { db }) => db.checklistItems.delete(id),
  listTicks: ({ groupId }, { db }) => ({
    items: [...db.ticks.values()].filter(
      (tick) => tick.done && db.checklistItems.get(tick.itemId)?.groupId === groupId,
    ),
  }),
  setTick: (tick, { db, caller, now }) =>
    db.ticks.set(tick.itemId + tick.personId, {
      ...tick,
      updatedBy: caller.member.id,
      updatedAt: tick.at ?? now,
    }),
} satisfies Handlers;
