/* eslint-disable @typescript-eslint/explicit-function-return-type -- a schema is its own type annotation */
import { dateIn, genders, limits, personKinds, type Place } from "@lambkin/domain";
import { z } from "zod";
import {
  careNote,
  grade,
  id,
  ids,
  localDate,
  optionalEmail,
  optionalPhone,
  optionalText,
  requiredName,
} from "../fields";

function personFields(place: Place) {
  return z.object({
    first: requiredName("Enter a first name."),
    last: requiredName("Enter a last name."),
    birthdate: localDate
      .refine((date) => date <= dateIn(place.timezone, new Date()), "A birthdate can't be in the future.")
      .nullish(),
    gender: z.enum(genders).nullish(),
    school: optionalText(limits.name).optional(),
    grade: grade.nullish(),
    allergies: careNote.optional(),
    specialNeeds: careNote.optional(),
    phone: optionalPhone(place).optional(),
    email: optionalEmail.optional(),
    noTexts: z.boolean().optional(),
    tagIds: ids().optional(),
  });
}

export function newPerson(place: Place) {
  return personFields(place).extend({ id, kind: z.enum(personKinds) });
}
export type NewPerson = z.output<ReturnType<typeof newPerson>>;

/** A change to a care note carries the text that it replaces, so that nobody's edit is silently lost. */
const careEdit = z.object({ from: careNote, to: careNote });

export function personChanges(place: Place) {
  return personFields(place).extend({ allergies: careEdit, specialNeeds: careEdit }).partial().extend({ id });
}

export function familyFields(place: Place) {
  return z.object({
    id,
    address: optionalText(limits.note).optional(),
    emergencyName: optionalText(limits.name).optional(),
    emergencyPhone: optionalPhone(place).optional(),
  });
}

export const tooManyPeople = `A family holds at most ${limits.peopleInFamily} people.`;

export function newFamily(place: Place) {
  return familyFields(place).extend({
    people: z
      .array(newPerson(place))
      .min(1, "Add at least one person.")
      .max(limits.peopleInFamily, tooManyPeople),
  });
}
export type NewFamily = z.output<ReturnType<typeof newFamily>>;
