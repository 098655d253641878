import type { Family, NewPerson, Person } from "@lambkin/contract";
import { sortBy } from "es-toolkit";
import { overlaid, withAdded, type PendingRules } from "../core";
import type { Copy } from "./catch-up";

type Families = Copy<Family>;

function personFrom(person: NewPerson, familyId: string): Person {
  const { id, kind, first, last } = person;
  const blank: Person = {
    ...{ id, familyId, kind, first, last, birthdate: null, gender: null, school: null, grade: null },
    ...{ allergies: null, specialNeeds: null, phone: null, email: null, noTexts: false, portal: "off" },
    ...{ photoKey: null, tagIds: [], pickups: [], archived: false },
  };
  return overlaid(blank, person);
}

const parentsFirst = (people: Person[]): Person[] =>
  sortBy(people, [(person) => Number(person.kind === "kid")]);

function changeFamily(
  copy: Families,
  is: (family: Family) => boolean,
  change: (family: Family) => Partial<Family>,
): Families {
  return {
    ...copy,
    items: copy.items.map((family) => (is(family) ? overlaid(family, change(family)) : family)),
  };
}

function changePerson(copy: Families, id: string, change: (person: Person) => Partial<Person>): Families {
  return changeFamily(
    copy,
    (family) => family.people.some((person) => person.id === id),
    (family) => ({ people: family.people.map((it) => (it.id === id ? overlaid(it, change(it)) : it)) }),
  );
}

const blankFamily: Family = {
  ...{ id: "", address: null, emergencyName: null, emergencyPhone: null, photoKey: null },
  ...{ needsReview: false, reviewNote: null, archived: false, people: [] },
};

export const pendingFamilies: PendingRules<"syncDirectory", Families> = {
  addFamily: (copy, family) => {
    const people = parentsFirst(family.people.map((person) => personFrom(person, family.id)));
    return { ...copy, items: withAdded(copy.items, overlaid(blankFamily, { ...family, people })) };
  },

  addPerson: (copy, person) =>
    changeFamily(
      copy,
      (family) => family.id === person.familyId,
      (family) => ({ people: parentsFirst(withAdded(family.people, personFrom(person, family.id))) }),
    ),

  updatePerson: (copy, { allergies, specialNeeds, ...fields }) =>
    changePerson(copy, fields.id, () => ({
      ...fields,
      allergies: allergies?.to,
      specialNeeds: specialNeeds?.to,
    })),

  addPickupAdult: (copy, { kidId, note = null, parentId = null, ...adult }) =>
    changePerson(copy, kidId, (kid) => ({ pickups: withAdded(kid.pickups, { ...adult, note, parentId }) })),
};
