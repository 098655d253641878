import { careFields, clashesWith } from "@lambkin/domain";
import { mapValues } from "es-toolkit";
import { pendingFamilies } from "../../../../../packages/api/src/families/pending-families";
import { refuse, rowOf, type Handlers } from "../handlers";

/** Each write does to the map what the app expects of the real server. */
const writes = mapValues(pendingFamilies, (rule) => (input, { db }) => {
  const { items } = rule({ items: [...db.families.values()] }, input);
  db.families.clear();
  for (const family of items) db.families.set(family.id, family);
  return input;
});

let revision = 0;

export default {
  ...writes,
  syncDirectory(_input, { db }) {
    for (const id of db.families.keys()) db.syncedFamilies.set(id, true);
    const removedIds = [...db.syncedFamilies.keys()].filter((id) => !db.families.has(id));
    return {
      items: [...db.families.values()],
      removedIds,
      revision: ++revision,
      epoch: "memory",
      more: false,
    };
  },
  getFamily: ({ id }, { db }) => rowOf(db.families, id),
  updatePerson(changes, context) {
    const { db, caller, now: changedAt } = context;
    const person = [...db.families.values()]
      .flatMap((family) => family.people)
      .find((it) => it.id === changes.id);
    for (const field of careFields.filter((it) => changes[it])) {
      if (clashesWith(person[field], changes[field]))
        refuse("care_conflict", "Someone else changed this note.");
      const id = String(db.careChanges.size);
      const change = { id, field, before: person[field], after: changes[field].to };
      db.careChanges.set(id, { ...change, personId: person.id, memberId: caller.member.id, changedAt });
    }
    return writes.updatePerson(changes, context);
  },
  listCareChanges: ({ id }, { db }) => ({
    items: [...db.careChanges.values()].filter((it) => it.personId === id).reverse(),
  }),
  previewDeletion({ familyId, personId }, { db }) {
    const ids = personId ? [personId] : rowOf(db.families, familyId).people.map((person) => person.id);
    const rowsIn = (table) =>
      [...table.values()].filter((it) => ids.includes(it.personId ?? it.kidId ?? it.parentId));
    const counted = { attendance: db.attendance, moments: db.moments, ticks: db.ticks, messages: db.texts };
    return {
      ...mapValues(counted, (table) => rowsIn(table).length),
      checkedInIds: rowsIn(db.attendance).flatMap((it) => (it.status === "checked_in" ? it.personId : [])),
    };
  },
} satisfies Handlers;
