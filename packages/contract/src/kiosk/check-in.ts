import { limits } from "@lambkin/domain";
import { z } from "zod";
import { checkInFields } from "../attendance";
import { grade, id, requiredName, typedText } from "../fields";

export const mostGuestKids = 8;

const guestKid = z.object({
  id,
  first: requiredName("Enter a first name."),
  last: typedText(limits.name),
  age: z.int().min(0).max(20).nullable(),
  grade: grade.nullable(),
  hasAllergies: z
    .boolean()
    .nullable()
    .refine((answer): boolean => answer !== null, "Choose yes or no."),
  allergies: typedText(limits.note),
});

/** The phone is any text: one that can't be dialled becomes a note. */
export const guestFamily = z.object({
  id,
  adult: z.object({
    id,
    first: requiredName("Enter your first name."),
    last: requiredName("Enter your last name."),
    phone: typedText(limits.name),
  }),
  kids: z.array(guestKid).min(1, "Add a kid.").max(mostGuestKids),
});

/** The names on the tag go along, in case the kid or room is gone by the time that the server hears. */
const taggedKid = checkInFields.shape.kids.element.extend({
  kidName: typedText(2 * limits.name + 1),
  roomName: typedText(limits.name),
});

export const kioskCheckInFields = checkInFields.extend({
  kids: z.array(taggedKid).min(1, "Choose a kid.").max(limits.peopleInFamily),
  /** From the kiosk's own codes. Without one the server draws it. */
  claimCode: z
    .string()
    .regex(/^\d{4}$/, "A claim code is 4 digits.")
    .nullish(),
  /** The tags came out before the server had answered, so it may no longer say no. */
  printed: z.boolean().optional(),
  guest: guestFamily.optional(),
});
