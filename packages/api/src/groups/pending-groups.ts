import type { ChecklistItem, Group, Output } from "@lambkin/contract";
import { isAttendanceRule } from "@lambkin/domain";
import { difference, isEqual, union } from "es-toolkit";
import { overlaid, withAdded, withChanged, withRemoved, type PendingRules } from "../core";

type Groups = Output<"listGroups">;

function changeGroup({ items }: Groups, id: string, change: (group: Group) => Partial<Group>): Groups {
  return { items: items.map((group) => (group.id === id ? overlaid(group, change(group)) : group)) };
}

function changeChecklists({ items }: Groups, change: (items: ChecklistItem[]) => ChecklistItem[]): Groups {
  return { items: items.map((group) => ({ ...group, checklist: change(group.checklist) })) };
}

export const pendingGroups: PendingRules<"listGroups", Groups> = {
  addGroup: ({ items }, { rules = [], ...group }) => ({
    items: withAdded(items, { ...group, rules, pickedIds: [], attendanceMatches: null, checklist: [] }),
  }),

  updateGroup: (groups, changes) =>
    changeGroup(groups, changes.id, ({ rules }) => {
      const [before, after] = [rules, changes.rules ?? rules].map((it) => it.filter(isAttendanceRule));
      return isEqual(before, after) ? changes : { ...changes, attendanceMatches: null };
    }),

  deleteGroup: ({ items }, { id }) => ({ items: withRemoved(items, id) }),

  changeGroupMembers: (groups, { groupId, add, remove }) =>
    changeGroup(groups, groupId, ({ pickedIds }) => ({
      pickedIds: union(difference(pickedIds, remove), add),
    })),

  addChecklistItem: (groups, { groupId, ...item }) =>
    changeGroup(groups, groupId, ({ checklist }) => ({ checklist: withAdded(checklist, item) })),

  renameChecklistItem: (groups, item) => changeChecklists(groups, (items) => withChanged(items, item)),
  deleteChecklistItem: (groups, { id }) => changeChecklists(groups, (items) => withRemoved(items, id)),
};
