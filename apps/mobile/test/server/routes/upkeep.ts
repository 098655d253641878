import { mergedDetails, planSchoolYear } from "@lambkin/domain";
import { refuse, rowOf, type Handlers } from "../handlers";

const everyone = (db) => [...db.families.values()].flatMap((family) => family.people);
const personIn = (db, id) => everyone(db).find((person) => person.id === id);

function removeFromFamily(db, person) {
  const family = rowOf(db.families, person.familyId);
  family.people = family.people.filter((member) => member !== person);
  if (family.people.length === 0) db.families.delete(family.id);
}

export default {
  /** Files are read by the real server alone. A test leaves the report for its file in `db.importReports`. */
  importPeople: ({ bytes, commit }, { db }) => ({
    ...(db.importReports.get(bytes) ?? refuse("invalid", "This file lists nobody.")),
    committed: commit,
  }),
  exportEverything: () => ({ bytes: new Uint8Array(), contentType: "application/zip" }),

  listDistinctPairs: (_input, { db }) => ({ items: [...db.distinctPairs.values()] }),
  markDistinct: (pair, { db }) => db.distinctPairs.set(pair.id + pair.otherId, pair),
  mergePeople({ id, otherId, take }, { db }) {
    const [kept, other] = [personIn(db, id), personIn(db, otherId)];
    removeFromFamily(db, other);
    return Object.assign(kept, mergedDetails(kept, other, take));
  },
  movePerson({ id, familyId, isNew }, { db }) {
    const person = personIn(db, id);
    if (isNew) {
      const emptyFields = {
        address: null,
        emergencyName: null,
        emergencyPhone: null,
        photoKey: null,
        people: [],
      };
      db.families.set(familyId, { ...rowOf(db.families, person.familyId), ...emptyFields, id: familyId });
    }
    const target = rowOf(db.families, familyId);
    removeFromFamily(db, person);
    return target.people.push({ ...person, familyId });
  },

  getLastPromotion: (_input, { db }) => ({ last: [...db.promotions.values()].at(-1) ?? null }),
  promoteGrades(run, { db, caller, now }) {
    const moves = planSchoolYear(
      everyone(db).filter((it) => it.kind === "kid" && !it.archived),
      run,
    );
    for (const { personId, toGrade, archived } of moves)
      Object.assign(personIn(db, personId), { grade: toGrade, archived });
    const counts = {
      moved: moves.length,
      undoable: moves.length,
      archived: moves.filter((it) => it.archived).length,
    };
    return db.promotions.set(run.id, { ...run, ...counts, moves, ranAt: now, memberId: caller.member.id });
  },
  undoPromotion({ id }, { db }) {
    const { moves } = rowOf(db.promotions, id);
    for (const { personId, fromGrade } of moves)
      Object.assign(personIn(db, personId), { grade: fromGrade, archived: false });
    db.promotions.delete(id);
    return { restored: moves.length };
  },
} satisfies Handlers;
