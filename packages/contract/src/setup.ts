import { memberStatuses, roles, streakCountings } from "@lambkin/domain";
import { z } from "zod";
import { grade, id, ids, listOf, requiredName, text } from "./fields";
import { route } from "./route";

const maybeNumber = z.number().nullable();

export const room = z.object({
  id: text,
  name: text,
  minGrade: maybeNumber,
  maxGrade: maybeNumber,
  minAgeMonths: maybeNumber,
  maxAgeMonths: maybeNumber,
  capacity: maybeNumber,
  tagIds: z.array(text),
  archived: z.boolean(),
});
export type Room = z.infer<typeof room>;

export const eventType = z.object({
  id: text,
  name: text,
  streaksBy: z.enum(streakCountings),
  archived: z.boolean(),
});
export type EventType = z.infer<typeof eventType>;

export const tag = z.object({ id: text, name: text });
export type Tag = z.infer<typeof tag>;

const colleague = z.object({ id: text, name: text, role: z.enum(roles), status: z.enum(memberStatuses) });
export type Colleague = z.infer<typeof colleague>;

/** The short lists that nearly every screen names things from, archived and disabled rows included. */
const setup = z.object({
  rooms: z.array(room),
  eventTypes: z.array(eventType),
  tags: z.array(tag),
  staff: z.array(colleague),
});
export type Setup = z.infer<typeof setup>;

const ageHelp = "Enter whole months, from 0 to 240.";
const ageMonths = z.int(ageHelp).min(0, ageHelp).max(240, ageHelp).nullish();
const capacityHelp = "Enter a whole number from 1 to 10,000, or leave it blank.";

const roomFields = z.object({
  name: requiredName(),
  minGrade: grade.nullish(),
  maxGrade: grade.nullish(),
  minAgeMonths: ageMonths,
  maxAgeMonths: ageMonths,
  capacity: z.int(capacityHelp).min(1, capacityHelp).max(10_000, capacityHelp).nullish(),
  tagIds: ids().optional(),
});

const inOrder = (low?: number | null, high?: number | null): boolean =>
  low == null || high == null || low <= high;

const eventTypeFields = z.object({ name: requiredName(), streaksBy: z.enum(streakCountings).optional() });
const archived = z.boolean();
const write = { callers: ["admin"], topics: ["setup"] } as const;

const reachingEvents = { ...write, topics: ["setup", "events"] } as const;
const byId = z.object({ id });

export const setupRoutes = {
  getSetup: route("GET /setup", { callers: ["staff"], output: setup, topics: ["setup"] }),
  addRoom: route("POST /rooms", {
    ...write,
    input: roomFields
      .extend({ id })
      .refine((it) => inOrder(it.minGrade, it.maxGrade), {
        path: ["maxGrade"],
        error: "This is below the lowest grade.",
      })
      .refine((it) => inOrder(it.minAgeMonths, it.maxAgeMonths), {
        path: ["maxAgeMonths"],
        error: "This is below the youngest age.",
      }),
  }),
  updateRoom: route("PATCH /rooms/:id", {
    ...reachingEvents,
    input: roomFields.extend({ archived }).partial().extend({ id }),
  }),
  addEventType: route("POST /event-types", { ...write, input: eventTypeFields.extend({ id }) }),
  updateEventType: route("PATCH /event-types/:id", {
    ...write,
    input: eventTypeFields.extend({ archived }).partial().extend({ id }),
  }),
  addTag: route("POST /tags", { ...write, input: z.object({ id, name: requiredName() }) }),
  renameTag: route("PATCH /tags/:id", { ...write, input: z.object({ id, name: requiredName() }) }),
  orderRooms: route("PUT /rooms/order", { ...write, input: z.object({ ids: ids() }) }),
  /** What depends on a room, event type or tag, in words. */
  listUses: route("GET /setup/:id/uses", { callers: ["admin"], input: byId, output: listOf(text) }),
  deleteRoom: route("DELETE /rooms/:id", { ...write, input: byId }),
  deleteEventType: route("DELETE /event-types/:id", { ...write, input: byId }),
  deleteTag: route("DELETE /tags/:id", { ...reachingEvents, input: byId }),
};
