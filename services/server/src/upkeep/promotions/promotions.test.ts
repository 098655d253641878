import { randomUUID as uuid } from "node:crypto";
import { expect, test } from "vitest";
import { kid, newMinistry, parent } from "../../../test/ministry";
import { useSite } from "../../../test/site";

const site = useSite();
const before = { Rosa: 3, Baby: null, Pia: -1, Kai: 0, Mia: 3, Eli: 5, Ada: 12 };

async function setUp() {
  const { admin, addFamily, id: ministryId } = await newMinistry(site);
  const family = await addFamily(
    Object.entries(before).map(([first, grade], at) => (at ? kid : parent)(first, { grade })),
  );
  const people = async () => (await admin.getFamily({ id: family.id })).people;
  return {
    admin,
    ministryId,
    idOf: (first) => family.people.find((it) => it.first === first).id,
    promote: (choices) => admin.promoteGrades({ id: uuid(), topGrade: 5, agingOut: "archive", ...choices }),
    grades: async () => Object.fromEntries((await people()).map((it) => [it.first, it.grade])),
    archived: async () => (await people()).filter((it) => it.archived).map((it) => it.first),
  };
}

test("moves kids up but for the exceptions, leaves blanks blank, and archives those who age out", async () => {
  const { promote, idOf, grades, archived } = await setUp();
  await promote({ stayingIds: [idOf("Kai")] });
  expect(await grades()).toEqual({ Rosa: 3, Baby: null, Pia: 0, Kai: 0, Mia: 4, Eli: 6, Ada: null });
  expect(await archived()).toEqual(["Eli", "Ada"]);
});

test("can keep those who age out", async () => {
  const { promote, archived } = await setUp();
  await promote({ agingOut: "keep" });
  expect(await archived()).toEqual([]);
});

test("undo puts back only the grades that nobody has changed since", async () => {
  const { admin, promote, idOf, grades, archived } = await setUp();
  await promote();
  await admin.updatePerson({ id: idOf("Mia"), grade: 2 });
  await admin.archivePerson({ id: idOf("Kai"), archived: true });
  const { last } = await admin.getLastPromotion();
  expect(last).toMatchObject({ moved: 5, archived: 2, undoable: 4 });

  expect(await admin.undoPromotion({ id: last.id })).toEqual({ restored: 4 });
  expect(await grades()).toEqual({ ...before, Mia: 2 });
  expect(await archived()).toEqual(["Kai"]);
  await expect(admin.undoPromotion({ id: last.id })).rejects.toMatchObject({ status: 409 });
});

test("a repeat changes nothing, and a second run within nine months must be confirmed", async () => {
  const { promote, grades, ministryId } = await setUp();
  const id = uuid();
  await Promise.all([promote({ id }), promote({ id })]);
  const age = (months) =>
    site.query("update promotions set ran_at = ran_at - $2 * interval '1 month' where ministry_id = $1", [
      ministryId,
      months,
    ]);
  await age(8);
  await expect(promote()).rejects.toMatchObject({ code: "choice_needed" });
  expect((await grades()).Kai).toBe(1);

  await promote({ again: true });
  await age(10);
  await promote();
  expect((await grades()).Kai).toBe(3);
});
