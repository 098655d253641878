import type { RosterFamily } from "@lambkin/domain";
import { z } from "zod";
import { ministry } from "../auth";
import { ministryEvent } from "../events";
import { maybeText, text } from "../fields";
import { room } from "../setup";

export const rosterFamily = z.object({
  id: text,
  surnames: z.array(text),
  kids: z.array(
    z.object({
      id: text,
      first: text,
      last: text,
      phoneEnds: z.array(text),
      birthdate: maybeText,
      grade: z.number().nullable(),
      tagIds: z.array(text),
      allergies: maybeText,
      hasSpecialNeeds: z.boolean(),
      hasPickupAlert: z.boolean(),
    }),
  ),
}) satisfies z.ZodType<RosterFamily>;

const kioskEvent = ministryEvent.extend({ typeName: text });
export type KioskEvent = z.infer<typeof kioskEvent>;

/** What changes seldom. */
export const kioskPlan = z.object({
  ministry,
  events: z.array(kioskEvent),
  rooms: z.array(room),
  /** The claim codes that this kiosk alone may hand out. */
  codes: z.array(text),
});
export type KioskPlan = z.infer<typeof kioskPlan>;

/** What changes with every check-in. */
export const kioskTurnout = z.object({
  present: z.array(z.object({ eventId: text, personId: text, roomId: text, checkInIdPrefix: maybeText })),
  /** Of this kiosk's own codes only. */
  spentCodes: z.array(z.object({ eventId: text, claimCode: maybeText })),
});
export type KioskTurnout = z.infer<typeof kioskTurnout>;

export const pairedKiosk = z.object({ id: text, name: text, createdAt: text, lastSyncedAt: maybeText });
export type PairedKiosk = z.infer<typeof pairedKiosk>;

export const missingParts = ["kid", "event", "room"] as const;

/** A kid whose tag printed, but whose check-in had nothing left to attach to. Names are as the kiosk had them. */
export const strayCheckIn = z.object({
  id: text,
  missing: z.enum(missingParts),
  kidName: text,
  roomName: text,
  /** Where the event is still there. */
  eventId: maybeText,
  at: text,
});
export type StrayCheckIn = z.infer<typeof strayCheckIn>;
