import type { Family, Person, PickupAdult } from "@lambkin/contract";
import { fold, fullName, type Named } from "@lambkin/domain";

export const familyDetails = ["address", "emergencyName", "emergencyPhone"] as const;
export type FamilyDetails = Pick<Family, (typeof familyDetails)[number]>;

/** Beside the care notes, what an import may fill in where it is blank. */
export const personDetails = ["birthdate", "gender", "school", "grade", "phone", "email"] as const;

/** A person as a file tells of them. */
export interface ListedPerson extends Pick<
  Person,
  | "kind"
  | "first"
  | "last"
  | "allergies"
  | "specialNeeds"
  | "noTexts"
  | "archived"
  | (typeof personDetails)[number]
> {
  row: number;
  /** Their id in the system that wrote the file. */
  sourceId: string | null;
  /** A parent of whom the file has only a phone or an email. */
  unnamed: boolean;
  tags: readonly string[];
  pickups: readonly Pick<PickupAdult, "kind" | "name" | "note">[];
}

/** One row's people, or a whole family once its rows are brought together. */
export interface Household extends FamilyDetails {
  sourceId: string | null;
  name: string | null;
  people: ListedPerson[];
}

export type Warn = (row: number, message: string) => void;

/** Text as it compares between two rows or records: its letters and digits. */
export function keyOf(text: string): string {
  return fold(text).replace(/[^\p{L}\p{M}\p{N}]/gu, "") || text;
}

const streetAbbreviations = new Map(
  Object.entries({
    street: "st",
    road: "rd",
    avenue: "ave",
    drive: "dr",
    lane: "ln",
    court: "ct",
    circle: "cir",
    place: "pl",
    boulevard: "blvd",
    apartment: "apt",
    north: "n",
    south: "s",
    east: "e",
    west: "w",
  }),
);

/** Equal for "14 Quarry Road, 38133-1234" and "14 Quarry Rd. 38133". */
export function getAddressKey(address: string): string {
  const abbreviated = fold(address)
    .replace(/(\d{5})-\d{4}$/, "$1")
    .replace(/[a-z]+/g, (word) => streetAbbreviations.get(word) ?? word);
  return keyOf(abbreviated);
}

export function nameKeyOf(person: Named & Pick<Person, "kind">): string {
  return `${person.kind} ${keyOf(fullName(person))}`;
}

type Reachable = Pick<Person, "kind" | "first" | "phone" | "email"> & { unnamed?: boolean };

/** What people type into a required field when they have no phone or email. */
const placeholderContactPattern = /^(no|none|na|no-?e?mail|no-?reply|unknown)@|(\d)\2{8}$|1234567890$/;

/** The phone and email that can identify a person. Placeholders are excluded, since strangers share them. */
export function contactsOf({ phone, email }: Reachable): string[] {
  return [phone, email]
    .filter((contact) => contact !== null)
    .filter((contact) => !placeholderContactPattern.test(contact));
}

/** Couples share phones, so it takes a first name too, unless the file gave none. */
export function isSameParent(one: Reachable, other: Reachable): boolean {
  if (one.kind !== "parent" || other.kind !== "parent") return false;
  if (!contactsOf(one).some((contact) => contactsOf(other).includes(contact))) return false;
  return one.unnamed === true || other.unnamed === true || keyOf(one.first) === keyOf(other.first);
}

/** Both are known, and they are not the same. */
export function differ<Value>(one: Value | null, other: Value | null): boolean {
  return one !== null && other !== null && one !== other;
}
