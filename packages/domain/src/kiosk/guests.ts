import { uniq } from "es-toolkit";
import { careNoteOf, normalizePhone, type Named, type PersonKind } from "../people";
import { shiftDate, type LocalDate } from "../time";
import { counted } from "../words";
import { phoneEndsOf, type RosterFamily } from "./roster";

interface GuestKid extends Named {
  id: string;
  /** In whole years. */
  age: number | null;
  grade: number | null;
  hasAllergies: boolean | null;
  allergies: string;
}

/** A new family, as they typed themselves in at a kiosk. A kid's blank last name is the adult's. */
export interface Guest {
  id: string;
  adult: Named & { id: string; phone: string };
  kids: GuestKid[];
}

type GuestPerson = Named & { id: string; kind: PersonKind; grade: number | null; allergies: string | null };

export function formatGuestAge(age: number): string {
  return age === 0 ? "Under 1" : counted(age, "year");
}

function personOf({ id, first, last, grade, hasAllergies, allergies }: GuestKid, adult: Named): GuestPerson {
  // A yes must reach the tag, even with nothing written beside it.
  const note = hasAllergies ? (careNoteOf(allergies) ?? "Ask the parent") : null;
  return { id, kind: "kid", first, last: last || adult.last, grade, allergies: note };
}

export interface GuestRecord {
  id: string;
  people: (GuestPerson & { phone?: string | null })[];
  reviewNote: string | null;
}

/** What is saved. Whatever fits no field goes in a note for an admin, so that no guest is turned away over it. */
export function guestRecordOf({ id, adult, kids }: Guest, country: string): GuestRecord {
  const phone = normalizePhone(adult.phone, country);
  const notes = [
    !phone && (adult.phone ? `The phone was typed as “${adult.phone}”.` : "No phone was given."),
    ...kids.map(({ first, age, grade }) =>
      age === null
        ? grade === null && `No age or grade was given for ${first}.`
        : `${first}'s age was given as ${formatGuestAge(age).toLowerCase()}.`,
    ),
  ];
  return {
    id,
    people: [
      { ...adult, kind: "parent", phone, grade: null, allergies: null },
      ...kids.map((kid) => personOf(kid, adult)),
    ],
    reviewNote: notes.filter(Boolean).join(" ") || null,
  };
}

/** A guest as the kiosk knows them until the server does. An age counts from the middle of its year. */
export function guestOnRoster({ id, adult, kids }: Guest, today: LocalDate): RosterFamily {
  const known = kids.map((kid) => ({
    ...personOf(kid, adult),
    birthdate: kid.age === null ? null : shiftDate(today, { years: -kid.age, months: -6 }),
    ...{ tagIds: [], hasSpecialNeeds: false, hasPickupAlert: false, phoneEnds: phoneEndsOf([adult.phone]) },
  }));
  return { id, surnames: uniq([adult, ...known].map((person) => person.last)), kids: known };
}
