import type { Family, Person } from "@lambkin/contract";
import { maxBy } from "es-toolkit";
import {
  contactsOf,
  differ,
  getAddressKey,
  isSameParent,
  nameKeyOf,
  type Household,
  type ListedPerson,
} from "./household";

/** A phone that more people than this share is the church office's, and says nothing about a family. */
const mostPerClue = 10;

/** The ministry's people, indexed by each way that a file can point at one. */
export class KnownPeople {
  private readonly families = new Map<string, Family>();
  private readonly byId = new Map<string, Person>();
  private readonly byClue = new Map<string, Person[]>();

  add(family: Family): void {
    this.families.set(family.id, family);
    for (const person of family.people) {
      this.byId.set(person.id, person);
      this.noteName(nameKeyOf(person), person);
      if (person.kind === "parent") for (const contact of contactsOf(person)) this.note(contact, person);
    }
  }

  /** A file may still use the id or the name of a record that was merged away. */
  addMerge({ oldId, oldName, keptId }: { oldId: string; oldName: string | null; keptId: string }): void {
    const kept = this.byId.get(keptId);
    if (!kept) return;
    this.byId.set(oldId, kept);
    if (oldName) this.noteName(nameKeyOf({ kind: kept.kind, first: oldName, last: "" }), kept);
  }

  withId(id: string | null): Person | undefined {
    return id === null ? undefined : this.byId.get(id);
  }

  /** The family that most points to: people already recognised, a parent's phone or email, a name at an address. */
  familyOf(household: Household, recognised: readonly Person[]): Family | undefined {
    const exported = this.families.get(household.sourceId ?? "");
    if (exported || this.families.size === 0) return exported;
    const clues = (person: ListedPerson): Person[] => [
      ...(person.kind === "parent" ? contactsOf(person).flatMap((contact) => this.find(contact)) : []),
      ...this.bornAs(person),
      ...(household.address ? this.find(`${nameKeyOf(person)} at ${getAddressKey(household.address)}`) : []),
    ];
    const votes = (recognised.length > 0 ? recognised : household.people.flatMap(clues)).map(
      (it) => it.familyId,
    );
    const weight = (id: string): number =>
      votes.filter((vote) => vote === id).length +
      household.people.filter((person) => this.namedIn(id, person).length > 0).length;
    return this.families.get(maxBy([...new Set(votes)], weight) ?? "");
  }

  /** The family of the only person with this name, provided that nothing in either record says otherwise. */
  familyOfNamesake(household: Household, person: ListedPerson): Family | undefined {
    const [namesake, another] = this.find(nameKeyOf(person));
    const family = this.families.get(namesake?.familyId ?? "");
    if (!namesake || !family || another) return undefined;
    if (differ(namesake.birthdate, person.birthdate) || differ(namesake.gender, person.gender))
      return undefined;
    if (
      differ(
        family.address && getAddressKey(family.address),
        household.address && getAddressKey(household.address),
      )
    ) {
      return undefined;
    }

    const theirs = family.people.filter(({ kind }) => kind === "parent");
    const ours = household.people.filter(({ kind }) => kind === "parent");
    // A shared phone or email would have found the family already, so any that both sides have must differ.
    const disagree = (["phone", "email"] as const).some(
      (field) => theirs.some((it) => it[field]) && ours.some((it) => it[field]),
    );
    const shareParent = ours.some((parent) => this.namedIn(family.id, parent).length > 0);
    return theirs.length === 0 || ours.length === 0 || (shareParent && !disagree) ? family : undefined;
  }

  /** Who a listed person could be, likeliest first: someone in their family, or someone moved out of it. */
  candidates(person: ListedPerson, family: Family): Person[] {
    const named = this.namedIn(family.id, person);
    return [
      ...named.filter((it) => it.birthdate === person.birthdate && it.phone === person.phone),
      ...family.people.filter((it) => isSameParent(it, person)),
      ...(person.unnamed ? [] : named),
      ...this.bornAs(person),
    ];
  }

  private namedIn(familyId: string, person: ListedPerson): Person[] {
    return this.find(`${nameKeyOf(person)} in ${familyId}`);
  }

  private bornAs(person: ListedPerson): Person[] {
    return person.birthdate ? this.find(`${nameKeyOf(person)} born ${person.birthdate}`) : [];
  }

  private find(clue: string): Person[] {
    return this.byClue.get(clue) ?? [];
  }

  private note(clue: string, person: Person): void {
    const others = this.find(clue);
    if (others.length < mostPerClue && !others.includes(person)) this.byClue.set(clue, others.concat(person));
  }

  private noteName(name: string, person: Person): void {
    const address = this.families.get(person.familyId)?.address;
    this.note(name, person);
    this.note(`${name} in ${person.familyId}`, person);
    if (person.birthdate) this.note(`${name} born ${person.birthdate}`, person);
    if (address) this.note(`${name} at ${getAddressKey(address)}`, person);
  }
}
