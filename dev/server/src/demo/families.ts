import { randomUUID as uuid } from "node:crypto";
import { fold, shiftDate } from "@lambkin/domain";
import { chance, oneOf } from "./chance";
import type { Demo } from "./demo";
import { careNotes, households } from "./households";

const streets = [
  "Orchard Lane",
  "Maple Street",
  "Harpeth Court",
  "Mill Creek Road",
  "Cedar Row",
  "Fieldstone Drive",
];
const schools = ["Oak Hill", "Liberty", "Poplar Grove", "Homeschool"];
const relatives = ["Elena Ruiz", "Martha Cole", "Frank Dell", "Lois Grant", "Omar Reed", "Nancy Boyd"];

/** 555-01xx is set aside for fiction. The first two are Rosa's 0142 and Daniel's 0177. */
function phoneOf(household: number, adult: number): string {
  const line = ((adult === 1 ? 77 : 42) + household + (adult === 2 ? 67 : 0)) % 100;
  return `(${household === 0 && adult < 2 ? 615 : [629, 931, 423][adult]}) 555-01${String(line).padStart(2, "0")}`;
}

export async function addFamilies({ admin, setup, today }: Demo): Promise<void> {
  const schoolYearStart = `${shiftDate(today, { months: -8 }).slice(0, 4)}-09-01`;
  const ids = new Map<string, string>();
  const idFor = ({ first, last }: { first: string; last: string }): string => {
    const id = ids.get(first + last) ?? uuid();
    ids.set(first + last, id);
    return id;
  };

  for (const [index, { last, parents, kids }] of households.entries()) {
    await admin.addFamily({
      id: uuid(),
      address: `${48 + index * 13} ${streets[index % streets.length]}, Franklin`,
      emergencyName: relatives[index % relatives.length],
      emergencyPhone: phoneOf(index, 2),
      people: [
        ...parents.map((parent, adult) => ({
          ...parent,
          id: idFor(parent),
          kind: "parent" as const,
          phone: parent.first === "Marc" ? null : phoneOf(index, adult),
          email: `${fold(`${parent.first}.${parent.last}`).replaceAll(" ", "")}@example.org`,
          noTexts: parent.first === "Josh",
        })),
        ...kids.map(({ age, ...kid }) => ({
          ...kid,
          ...careNotes[kid.first],
          id: idFor(kid),
          kind: "kid" as const,
          // By surname and age, so that twins share a birthday.
          birthdate: shiftDate(schoolYearStart, { years: -age, days: -Math.ceil(chance(last, age) * 360) }),
          grade: age >= 4 ? age - 5 : null,
          school: age >= 5 ? oneOf(schools, last) : null,
          tagIds: setup.tags
            .filter((tag) => age >= 5 && chance(kid.first, tag.name) < 0.28)
            .map((tag) => tag.id),
        })),
      ],
    });
  }

  const sofia = idFor({ first: "Sofia", last: "Alvarez" });
  const piper = idFor({ first: "Piper", last: "Dawson" });
  await admin.addPickupAdult({
    id: uuid(),
    kidId: sofia,
    kind: "allowed",
    name: "Elena Ruiz",
    note: "Grandmother",
  });
  await admin.addPickupAdult({
    id: uuid(),
    kidId: piper,
    kind: "barred",
    name: "Rick Dawson",
    note: "Court order on file. Find Hannah.",
  });
}

/** An archived family and an edited allergy, for the Archived filter and the care note history. */
export async function addRecordChanges({ admin, families }: Demo): Promise<void> {
  const id = uuid();
  await admin.addFamily({
    id,
    address: "7 Birch Hollow, Duluth",
    people: [
      { id: uuid(), kind: "parent", first: "Karin", last: "Lindqvist", phone: "(218) 555-0163" },
      { id: uuid(), kind: "kid", first: "Nils", last: "Lindqvist", grade: 2 },
    ],
  });
  await admin.archiveFamily({ id, archived: true });

  const diego = families.flatMap((family) => family.people).find((person) => person.first === "Diego");
  if (!diego) throw new Error("The demo has no person named Diego");
  await admin.updatePerson({
    id: diego.id,
    allergies: { from: diego.allergies, to: "Bee stings. Use his EpiPen, then call Mom." },
  });
}
