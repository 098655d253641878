import { limits, pickupKinds } from "@lambkin/domain";
import { z } from "zod";
import { id, listOf, maybeText, optionalText, requiredText, text, typedText } from "../fields";
import { route } from "../route";
import { familyFields, newFamily, newPerson, personChanges } from "./inputs";
import { photoRoutes } from "./photos";
import { careChange, family } from "./records";

/** Asks for what changed after a revision of the directory. Zero asks for everything. */
export const sinceRevision = z.object({ since: z.coerce.number<number>().int().min(0).default(0) });

/** What follows the changed records on each page of changes. */
export const changePage = z.object({
  removedIds: z.array(text),
  revision: z.number(),
  epoch: text,
  more: z.boolean(),
});

const read = { callers: ["staff"], topics: ["families"] } as const;
const write = { callers: ["admin"], topics: ["families"] } as const;

const deletion = {
  callers: ["admin"],
  topics: [
    "families",
    "attendance",
    "groups",
    "checklists",
    "texts",
    "moments",
    "connections",
    "announcements",
    "threads",
  ],
  input: z.object({ id }),
} as const;
const archiving = { ...write, input: z.object({ id, archived: z.boolean() }) };

export const familyRoutes = {
  ...photoRoutes,
  syncDirectory: route("GET /directory", {
    ...read,
    input: sinceRevision,
    output: changePage.extend({ items: z.array(family) }),
    timeoutMs: 30_000,
  }),
  searchFamilies: route("GET /families", {
    ...read,
    input: z.object({ search: typedText(limits.name).default(""), cursor: z.literal("").or(id).optional() }),
    output: listOf(z.object({ id: text, name: text })).extend({ nextCursor: maybeText }),
  }),
  getFamily: route("GET /families/:id", { ...read, input: z.object({ id }), output: family }),
  addFamily: route("POST /families", { ...write, input: newFamily }),
  updateFamily: route("PATCH /families/:id", {
    ...write,
    input: (place) =>
      familyFields(place).extend({
        needsReview: z.literal(false).optional(),
        reviewNote: optionalText(limits.longText).optional(),
      }),
  }),
  archiveFamily: route("PUT /families/:id/archived", archiving),
  deleteFamily: route("DELETE /families/:id", {
    ...deletion,
    // `peopleCount` is the size that the admin confirmed. The request is refused if the family has grown since.
    input: z.object({ id, peopleCount: z.coerce.number<number>().int().min(0).optional() }),
  }),
  previewDeletion: route("GET /families/:familyId/deletion", {
    ...deletion,
    input: z.object({ familyId: id, personId: id.optional() }),
    output: z.object({
      checkedInIds: z.array(text),
      attendance: z.number(),
      moments: z.number(),
      ticks: z.number(),
      messages: z.number(),
    }),
  }),
  addPerson: route("POST /families/:familyId/people", {
    ...write,
    input: (place) => newPerson(place).extend({ familyId: id }),
  }),
  updatePerson: route("PATCH /people/:id", { ...write, input: personChanges }),
  archivePerson: route("PUT /people/:id/archived", archiving),
  deletePerson: route("DELETE /people/:id", deletion),
  listCareChanges: route("GET /people/:id/care-changes", {
    ...read,
    input: z.object({ id }),
    output: listOf(careChange),
  }),
  removePickupAdult: route("DELETE /people/:kidId/pickups/:id", {
    ...write,
    input: z.object({ id, kidId: id }),
  }),
  addPickupAdult: route("POST /people/:kidId/pickups", {
    ...write,
    input: z.object({
      id,
      kidId: id,
      kind: z.enum(pickupKinds),
      name: requiredText(2 * limits.name + 1, "Enter the adult's name."),
      note: optionalText(limits.note).optional(),
      parentId: id.nullish(),
    }),
  }),
};
