import { hash, randomUUID } from "node:crypto";
import type { Family, Person } from "@lambkin/contract";
import { fullName } from "@lambkin/domain";
import { contactsOf, keyOf, nameKeyOf, type Household, type ListedPerson, type Warn } from "./household";
import type { KnownPeople } from "./known-people";

export interface MatchedPerson {
  id: string;
  listed: ListedPerson;
  /** Their record, where they are here already. */
  known?: Person;
}

export interface MatchedFamily {
  id: string;
  listed: Household;
  known?: Family;
  people: MatchedPerson[];
}

function uuidFrom(text: string): string {
  return hash("sha256", text).replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, "$1-$2-8$3-8$4-$5");
}

/** Tells, family by family, who in one file is here already. A record answers for one listed person at most. */
export class Matcher {
  private readonly claimed = new Set<Person>();
  private readonly repeats = new Map<string, number>();

  constructor(
    private readonly ministryId: string,
    private readonly known: KnownPeople,
    private readonly warn: Warn,
  ) {}

  match(household: Household): MatchedFamily {
    const people = household.people.map((listed): MatchedPerson => {
      const id = this.idFor(household, listed);
      return { id, listed, known: this.known.withId(id) ?? this.known.withId(listed.sourceId) };
    });
    const recognised = people.flatMap(({ known }) => known ?? []);
    for (const person of recognised) this.claimed.add(person);
    const family = this.known.familyOf(household, recognised) ?? this.byNameAlone(household);

    for (const person of people) {
      person.known ??=
        family && this.known.candidates(person.listed, family).find((it) => !this.claimed.has(it));
      if (!person.known) continue;
      person.id = person.known.id;
      this.claimed.add(person.known);
    }
    return { id: family?.id ?? randomUUID(), listed: household, known: family, people };
  }

  /** The same row always gets the same id, so it finds its person again after a rename, a move or a merge. */
  private idFor(household: Household, person: ListedPerson): string {
    const home =
      household.sourceId ?? household.people.flatMap(contactsOf)[0] ?? keyOf(household.address ?? "");
    const elder = household.people[0] ?? person;
    const id = uuidFrom(
      [this.ministryId, home, nameKeyOf(elder), nameKeyOf(person), person.birthdate].join(),
    );
    const repeat = this.repeats.get(id) ?? 0;
    this.repeats.set(id, repeat + 1);
    return repeat === 0 ? id : uuidFrom(id + repeat);
  }

  private byNameAlone(household: Household): Family | undefined {
    for (const person of household.people.filter(({ unnamed }) => !unnamed)) {
      const family = this.known.familyOfNamesake(household, person);
      if (!family || this.known.candidates(person, family).every((it) => this.claimed.has(it))) continue;
      this.warn(person.row, `${fullName(person)} is taken to be the one who is already here, by name alone.`);
      return family;
    }
    return undefined;
  }
}
