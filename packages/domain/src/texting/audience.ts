import { compact, groupBy, maxBy, uniq } from "es-toolkit";
import { alphabetical, familyName, mayKnowOf, type Named, type PersonKind, type PickupKind } from "../people";

/** Who a text is for. Both lists together mean those parents, about those kids. */
export interface TextAudience {
  /** "Grade 3 parents". */
  label: string;
  kidIds?: string[];
  parentIds?: string[];
  /** What only the screen that chose the kids knows about them, by kid id. */
  fields?: { streak?: Record<string, string>; room?: Record<string, string> };
}

export interface Textable extends Named {
  id: string;
  familyId: string;
  kind: PersonKind;
  phone: string | null;
  noTexts: boolean;
  archived: boolean;
  pickups: readonly { kind: PickupKind; parentId: string | null }[];
}

export interface PhoneBook<Person extends Textable> {
  familyById: ReadonlyMap<string, { people: readonly Person[] }>;
  personById: ReadonlyMap<string, Person>;
}

/** One phone number: the parents who share it, and the kids that a text to it may name. */
export interface TextRecipient<Person extends Textable = Textable> {
  phone: string;
  parents: Person[];
  kids: Person[];
}

export type SkipReason =
  "no_phone" | "no_texts" | "barred" | "shares_no_texts" | "shares_barred" | "no_parent" | "nothing_to_fill";

/** A parent, or for `no_parent` the kid. */
export interface Skipped<Person extends Textable> {
  person: Person;
  reason: SkipReason;
}

type Choice = Pick<TextAudience, "kidIds" | "parentIds">;

/** The chosen part of each family, A to Z. Within a family, people keep its order. */
function householdsOf<Person extends Textable>(
  { kidIds = [], parentIds = [] }: Choice,
  { familyById, personById }: PhoneBook<Person>,
): { parents: Person[]; kids: Person[] }[] {
  const chosen = { kid: new Set(kidIds), parent: new Set(parentIds) };
  const named = compact((parentIds.length > 0 ? parentIds : kidIds).map((id) => personById.get(id)));
  const familyIds = uniq(named.filter((person) => !person.archived).map((person) => person.familyId));
  const families = familyIds.map((id) => familyById.get(id)?.people ?? []);
  return alphabetical(families, familyName).map((everyone) => {
    const people = everyone.filter(
      ({ id, kind, archived }) => !archived && (chosen[kind].size === 0 || chosen[kind].has(id)),
    );
    return {
      parents: people.filter((person) => person.kind === "parent"),
      kids: people.filter((person) => person.kind === "kid"),
    };
  });
}

/** Whoever holds a phone reads what comes to it, so a bar or a "no texts" holds for the whole number. */
function reach<Person extends Textable>(
  parent: Person,
  kids: Person[],
  sharers: readonly Person[],
): { phone: string; parent: Person; kids: Person[] } | SkipReason {
  const knownTo = (adults: readonly Person[]): Person[] =>
    kids.filter((kid) => adults.every((adult) => mayKnowOf(adult.id, kid)));
  if (kids.length > 0 && knownTo([parent]).length === 0) return "barred";
  if (parent.noTexts) return "no_texts";
  if (!parent.phone) return "no_phone";
  if (sharers.some((adult) => adult.noTexts && !adult.archived)) return "shares_no_texts";
  const safe = knownTo(sharers);
  return kids.length > 0 && safe.length === 0 ? "shares_barred" : { phone: parent.phone, parent, kids: safe };
}

/** One recipient for each phone number, and everyone who can't be texted with the reason. */
export function recipientsOf<Person extends Textable>(
  choice: Choice,
  book: PhoneBook<Person>,
): { recipients: TextRecipient<Person>[]; skipped: Skipped<Person>[] } {
  const withPhones = [...book.personById.values()].filter(({ kind, phone }) => kind === "parent" && phone);
  const onNumber = groupBy(withPhones, (parent) => parent.phone ?? "");
  const skipped: Skipped<Person>[] = [];
  const reached = [];

  for (const { parents, kids } of householdsOf(choice, book)) {
    if (parents.length === 0)
      skipped.push(...kids.map((person) => ({ person, reason: "no_parent" as const })));
    for (const parent of parents) {
      const result = reach(parent, kids, onNumber[parent.phone ?? ""] ?? []);
      if (typeof result === "string") skipped.push({ person: parent, reason: result });
      else reached.push(result);
    }
  }

  const recipients = Object.entries(groupBy(reached, (it) => it.phone)).map(([phone, sharers]) => ({
    phone,
    parents: sharers.map((it) => it.parent),
    kids: uniq(sharers.flatMap((it) => it.kids)),
  }));
  return { recipients, skipped };
}

/** Each family's first number, unless a later one may hear of more of its kids. */
export function onePerFamily<Recipient extends TextRecipient>(recipients: readonly Recipient[]): Recipient[] {
  const numbers = recipients.flatMap((recipient) =>
    recipient.parents.map(({ familyId }) => ({
      recipient,
      familyId,
      kids: recipient.kids.filter((kid) => kid.familyId === familyId).length,
    })),
  );
  const families = Object.values(groupBy(numbers, (it) => it.familyId));
  return uniq(compact(families.map((family) => maxBy(family, (it) => it.kids)?.recipient)));
}
