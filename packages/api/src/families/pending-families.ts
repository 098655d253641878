import type { Family, NewPerson, Person } from "@lambkin/contract";
import type { CareEdit } from "@lambkin/domain";
import { sortBy } from "es-toolkit";
import { overlaid, withAdded, withChanged, withRemoved, type PendingRules } from "../core";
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

const holding =
  (id: string) =>
  (family: Family): boolean =>
    family.people.some((person) => person.id === id);

function changePerson(copy: Families, id: string, change: (person: Person) => Partial<Person>): Families {
  return changeFamily(copy, holding(id), (family) => ({
    people: family.people.map((it) => (it.id === id ? overlaid(it, change(it)) : it)),
  }));
}

/** Somebody else's newer note stays on show until a person has settled the two. */
const noteAfter = (saved: string | null, edit?: CareEdit): string | null =>
  edit?.from === saved ? edit.to : saved;

const blankFamily: Family = {
  ...{ id: "", address: null, emergencyName: null, emergencyPhone: null, photoKey: null },
  ...{ needsReview: false, reviewNote: null, archived: false, people: [] },
};

export const pendingFamilies: PendingRules<"syncDirectory", Families> = {
  addFamily: (copy, family) => {
    const people = parentsFirst(family.people.map((person) => personFrom(person, family.id)));
    return { ...copy, items: withAdded(copy.items, overlaid(blankFamily, { ...family, people })) };
  },

  updateFamily: (copy, changes) => ({ ...copy, items: withChanged(copy.items, changes) }),

  archiveFamily: (copy, { id, archived }) =>
    changeFamily(
      copy,
      (family) => family.id === id && family.archived !== archived,
      (family) => ({ archived, people: family.people.map((person) => ({ ...person, archived })) }),
    ),

  deleteFamily: (copy, { id }) => ({ ...copy, items: withRemoved(copy.items, id) }),

  addPerson: (copy, person) =>
    changeFamily(
      copy,
      (family) => family.id === person.familyId,
      (family) => ({ people: parentsFirst(withAdded(family.people, personFrom(person, family.id))) }),
    ),

  updatePerson: (copy, { allergies, specialNeeds, ...fields }) =>
    changePerson(copy, fields.id, (person) => ({
      ...fields,
      allergies: noteAfter(person.allergies, allergies),
      specialNeeds: noteAfter(person.specialNeeds, specialNeeds),
    })),

  addPickupAdult: (copy, { kidId, note = null, parentId = null, ...adult }) =>
    changePerson(copy, kidId, (kid) => ({ pickups: withAdded(kid.pickups, { ...adult, note, parentId }) })),

  removePickupAdult: (copy, { id, kidId }) =>
    changePerson(copy, kidId, (kid) => ({ pickups: withRemoved(kid.pickups, id) })),

  archivePerson: (copy, { id, archived }) =>
    changeFamily(copy, holding(id), (family) => ({
      archived: family.archived && archived,
      people: withChanged(family.people, { id, archived }),
    })),

  deletePerson: (copy, { id }) => {
    const { items } = changeFamily(copy, holding(id), (family) => ({
      people: withRemoved(family.people, id),
    }));
    return { ...copy, items: items.filter((family) => family.people.length > 0) };
  },

  movePerson: (copy, { id, familyId, isNew }) => {
    const person = copy.items.find(holding(id))?.people.find((it) => it.id === id);
    const families = isNew ? withAdded(copy.items, { ...blankFamily, id: familyId }) : copy.items;
    if (!person || person.familyId === familyId || !families.some((it) => it.id === familyId)) return copy;
    const { items } = changeFamily(
      { ...copy, items: families },
      (family) => family.id === familyId || family.id === person.familyId,
      (family) => ({
        people:
          family.id === familyId
            ? parentsFirst([...family.people, { ...person, familyId }])
            : withRemoved(family.people, id),
      }),
    );
    return { ...copy, items: items.filter((family) => family.people.length > 0) };
  },

  setPhoto: (copy, { photoKey, of, ownerId }) =>
    of === "person"
      ? changePerson(copy, ownerId, () => ({ photoKey }))
      : { ...copy, items: withChanged(copy.items, { id: ownerId, photoKey }) },

  removePhoto: (copy, { photoKey }) => {
    const without = <Owner extends Family | Person>(owner: Owner): Owner =>
      owner.photoKey === photoKey ? { ...owner, photoKey: null } : owner;
    return changeFamily(
      copy,
      (family) => [family, ...family.people].some((owner) => owner.photoKey === photoKey),
      (family) => ({ ...without(family), people: family.people.map(without) }),
    );
  },
};
