import {
  attendanceBounds,
  careFields,
  genders,
  groupAudiences,
  groupKinds,
  limits,
  mostGatheringsInRule,
  oldestAgeInRule,
  type GroupRule,
} from "@lambkin/domain";
import { isJSON } from "es-toolkit";
import { z } from "zod";
import { grade, id, ids, instant, listOf, requiredName, text } from "./fields";
import { route } from "./route";

function wholeNumber(lowest: number, highest: number): z.ZodInt {
  const help = `Choose a number from ${lowest} to ${highest}.`;
  return z.int(help).min(lowest, help).max(highest, help);
}

const age = wholeNumber(0, oldestAgeInRule);
const inOrder = z.refine<{ from: number; to: number }>(({ from, to }) => from <= to, {
  path: ["to"],
  error: "The end can't be below the start.",
});

const attendanceRules = [
  z
    .object({
      kind: z.literal("attended"),
      eventTypeId: id,
      bound: z.enum(attendanceBounds),
      times: wholeNumber(0, mostGatheringsInRule),
      last: wholeNumber(1, mostGatheringsInRule),
    })
    .refine(({ times, last }) => times <= last, {
      path: ["times"],
      error: "That is more than the gatherings counted.",
    }),
  z.object({ kind: z.literal("drifting"), eventTypeId: id }),
] as const;

const groupRule: z.ZodType<GroupRule, GroupRule> = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("grade"), from: grade, to: grade }).check(inOrder),
  z.object({ kind: z.literal("age"), from: age, to: age }).check(inOrder),
  z.object({ kind: z.literal("gender"), gender: z.enum(genders) }),
  z.object({ kind: z.literal("school"), school: requiredName("Choose a school.") }),
  z.object({ kind: z.literal("tag"), tagId: id }),
  z.object({ kind: z.enum(careFields), present: z.boolean() }),
  z.object({ kind: z.literal("birthday"), month: wholeNumber(1, 12).or(z.enum(["this", "next"])) }),
  ...attendanceRules,
]);

const tooManyRules = `A group holds at most ${limits.rulesInGroup} rules.`;

/** In a query string, a list of rules is JSON. */
const rulesAsJson = z.preprocess(
  (given): unknown => (isJSON(given) ? JSON.parse(given) : given),
  z.array(z.discriminatedUnion("kind", attendanceRules)).min(1).max(limits.rulesInGroup, tooManyRules),
);

const checklistItem = z.object({ id: text, title: text });
export type ChecklistItem = z.infer<typeof checklistItem>;

/** A group's definition. `peopleInGroup` turns it into members. */
const group = z.object({
  id: text,
  name: text,
  kind: z.enum(groupKinds),
  audience: z.enum(groupAudiences),
  rules: z.array(groupRule),
  pickedIds: z.array(text),
  attendanceMatches: z.array(text).nullable(),
  checklist: z.array(checklistItem),
});
export type Group = z.infer<typeof group>;

const checklistTick = z.object({ itemId: text, personId: text, updatedBy: text, updatedAt: text });
export type ChecklistTick = z.infer<typeof checklistTick>;

const groupFields = z.object({
  name: requiredName(),
  audience: z.enum(groupAudiences),
  rules: z.array(groupRule).max(limits.rulesInGroup, tooManyRules).optional(),
});
const title = requiredName("Say what there is to tick off.");

const editsGroups = { callers: ["admin"], topics: ["groups"] } as const;
const readsMembers = {
  callers: ["staff"],
  topics: ["groups", "families", "attendance", "events", "setup"],
} as const;

export const groupRoutes = {
  listGroups: route("GET /groups", { ...readsMembers, output: listOf(group) }),
  /** For a preview. The device applies the other rules itself. */
  matchAttendance: route("GET /attendance-matches", {
    ...readsMembers,
    input: z.object({ rules: rulesAsJson }),
    output: z.object({ kidIds: z.array(text) }),
  }),
  addGroup: route("POST /groups", {
    ...editsGroups,
    input: groupFields.extend({ id, kind: z.enum(groupKinds) }),
  }),
  updateGroup: route("PATCH /groups/:id", { ...editsGroups, input: groupFields.partial().extend({ id }) }),
  deleteGroup: route("DELETE /groups/:id", { ...editsGroups, input: z.object({ id }) }),
  /** Names only who comes and goes, so that two admins' changes merge. */
  changeGroupMembers: route("PATCH /groups/:groupId/members", {
    ...editsGroups,
    input: z.object({ groupId: id, add: ids(10_000).default([]), remove: ids(10_000).default([]) }),
  }),

  addChecklistItem: route("POST /groups/:groupId/checklist-items", {
    ...editsGroups,
    input: z.object({ id, groupId: id, title }),
  }),
  renameChecklistItem: route("PATCH /checklist-items/:id", {
    ...editsGroups,
    input: z.object({ id, title }),
  }),
  deleteChecklistItem: route("DELETE /checklist-items/:id", { ...editsGroups, input: z.object({ id }) }),
  listTicks: route("GET /groups/:groupId/ticks", {
    callers: ["staff"],
    input: z.object({ groupId: id }),
    output: listOf(checklistTick),
    topics: ["checklists", "families"],
  }),
  /** `at` is the time of the tap, so that a tick that syncs late never undoes a newer one. */
  setTick: route("PUT /checklist-items/:itemId/ticks/:personId", {
    callers: ["staff"],
    input: z.object({ itemId: id, personId: id, done: z.boolean(), at: instant.optional() }),
    topics: ["checklists"],
  }),
};
