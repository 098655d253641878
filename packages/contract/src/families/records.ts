import { careFields, genders, personKinds, pickupKinds } from "@lambkin/domain";
import { z } from "zod";
import { maybeText, text } from "../fields";

export const pickupAdult = z.object({
  id: text,
  kind: z.enum(pickupKinds),
  name: text,
  note: maybeText,
  /** Set where the adult is a parent on record. */
  parentId: maybeText,
});
export type PickupAdult = z.infer<typeof pickupAdult>;

export const person = z.object({
  id: text,
  familyId: text,
  kind: z.enum(personKinds),
  first: text,
  last: text,
  birthdate: maybeText,
  gender: z.enum(genders).nullable(),
  school: maybeText,
  grade: z.number().nullable(),
  allergies: maybeText,
  specialNeeds: maybeText,
  phone: maybeText,
  email: maybeText,
  noTexts: z.boolean(),
  portal: z.enum(["off", "invited", "joined"]),
  photoKey: maybeText,
  tagIds: z.array(text),
  pickups: z.array(pickupAdult),
  /** Also true for everyone in an archived family. */
  archived: z.boolean(),
});
export type Person = z.infer<typeof person>;

export const family = z.object({
  id: text,
  address: maybeText,
  emergencyName: maybeText,
  emergencyPhone: maybeText,
  photoKey: maybeText,
  /** Registered at a kiosk, and not yet looked over by an admin. */
  needsReview: z.boolean(),
  /** What a guest typed that fitted no field. */
  reviewNote: maybeText,
  archived: z.boolean(),
  /** Parents first, then kids, each in the order they were added. */
  people: z.array(person),
});
export type Family = z.infer<typeof family>;

export const careChange = z.object({
  id: text,
  field: z.enum(careFields),
  before: maybeText,
  after: maybeText,
  /** Empty where a guest family typed it at a kiosk. */
  memberId: maybeText,
  changedAt: text,
});
export type CareChange = z.infer<typeof careChange>;
