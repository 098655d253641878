import { keyBy } from "es-toolkit";
import { describe, expect, test } from "vitest";
import { sampleText } from "../../../../test/imports";
import { readTestFile } from "../../../../test/imports/read-test-file";

async function parseFile(contents, answers) {
  const { households, warnings, questions } = await readTestFile(contents, answers);
  return {
    households,
    questions,
    firstNames: households.map(({ people }) => people.map(({ first }) => first).join()),
    people: keyBy(
      households.flatMap(({ people }) => people),
      ({ first }) => first,
    ),
    warningText: warnings.map(({ row, message }) => `${row}: ${message}`).join("\n"),
  };
}

const parseFixture = (name) => parseFile(sampleText(`irregular/${name}`));

test.each([
  ["google-form", ["Tessa,Juniper,Felix", "Dorcas,Kwame", "Bridget,Wren"]],
  ["jotform", ["Tessa,Juniper", "Dorcas,Kwame"]],
  ["ditto", ["Tessa,Colin,Juniper,Felix", "Dorcas,Kwame,Abena,Kofi", "Sean,Wren"]],
  ["two-header-rows", ["Tessa,Colin,Juniper", "Dorcas,Kwame"]],
  ["two-kids-a-row", ["Tessa,Juniper,Felix", "Dorcas,Kwame"]],
  ["planning-center", ["Tessa,Juniper", "Colin", "Kwame,Dorcas,Kofi", "Walter"]],
  ["breeze", ["Tessa,Colin,Juniper,Grant", "Kwame,Dorcas", "Wren"]],
  ["churchcrm", ["Tessa,Juniper,Lou,Felix,Hazel", "Walter"]],
  ["church-community-builder", ["Tessa,Juniper,Colin", "Dorcas,Kwame"]],
  ["b1", ["Tessa,Juniper", "Felix", "Dorcas,Kwame"]],
])("groups the families in %s without questions", async (name, expected) => {
  expect(await parseFixture(name)).toMatchObject({
    firstNames: expected,
    questions: [],
    people: { Tessa: { kind: "parent" }, Juniper: { kind: "kid", last: "Marlow", birthdate: "2019-09-23" } },
  });
});

test("asks about an unknown name column", async () => {
  expect((await readTestFile("Nombre;Curso\nMia Chen;3")).questions[0].message).toMatch(
    /No column of first and last names/,
  );
});

test("reads unknown columns once they are chosen", async () => {
  const { households } = await parseFile("Nombre;Curso\nMia Chen;3", {
    columns: { 0: "fullName", 1: "grade" },
  });
  expect(households).toMatchObject([{ people: [{ first: "Mia", grade: 3 }] }]);
});

describe("registration forms", () => {
  test("matches headers that are worded as questions", async () => {
    expect((await parseFixture("google-form")).people).toMatchObject({
      Kwame: { gender: "m", grade: 4, allergies: null },
      Dorcas: { phone: "+19015550155", email: "d.osei@example.org" },
    });
  });

  test.each([
    "Name,Child's name,Allergies\nIda Quill,Nora,Eggs",
    "First name,Last name,Child's first name,Child's last name,Allergies\nIda,Quill,Nora,Quill,Eggs",
  ])("reads the plain name as the parent's in %j", async (contents) => {
    expect((await parseFile(contents)).people).toMatchObject({
      Ida: { kind: "parent", allergies: null },
      Nora: { kind: "kid", last: "Quill", allergies: "Eggs" },
    });
  });

  test.each(["Nobody", "No one.", "NA"])("raises no pickup alert for the answer %s", async (answer) => {
    const { people } = await parseFile(
      `Name,Who may NOT pick up your child?\nMia Chen,${answer}\nEli Park,Rick`,
    );
    expect(people).toMatchObject({ Mia: { pickups: [] }, Eli: { pickups: [{ kind: "barred" }] } });
  });

  test("takes an allergy from the column that explains a yes", async () => {
    const { Juniper, Kwame } = (await parseFixture("jotform")).people;
    expect([Juniper.allergies, Kwame.allergies]).toEqual(["Cashews and walnuts", null]);
  });

  test.each(["jotform", "two-header-rows"])("gives the emergency contact their phone in %s", async (name) => {
    const [household] = (await parseFixture(name)).households;
    expect(household).toMatchObject({ emergencyName: "Lou Pratt", emergencyPhone: "+19015550190" });
  });

  test("gives each numbered kid their own columns", async () => {
    expect((await parseFixture("two-kids-a-row")).people).toMatchObject({
      Juniper: { grade: 2, allergies: "Tree nuts" },
      Felix: { grade: -1, allergies: "Eggs", birthdate: "2022-02-01" },
    });
  });

  test("assigns a repeated unnumbered column to the kid before it", async () => {
    const { people } = await parseFile("Last,Child 1,Allergies,2nd child,Allergies\nChen,Mia,Soy,Eli,");
    expect(people).toMatchObject({ Mia: { allergies: "Soy" }, Eli: { last: "Chen", allergies: null } });
  });

  test("applies a single pickup column to every kid in the row", async () => {
    const { people } = await parseFile("Child 1,Child 2,Must not collect\nMia Chen,Eli Chen,Rick Dawson");
    const expected = { pickups: [{ kind: "barred", name: "Rick Dawson" }] };
    expect(people).toMatchObject({ Mia: expected, Eli: expected });
  });

  test("warns of an allergy for a numbered kid who has no name", async () => {
    const { warningText } = await parseFile("Child 1,Child 2,Child 2 allergies\nMia Chen,N/A,Soy");
    expect(warningText).toMatch(/^2: “Soy” is about a kid with no name/);
  });

  test("asks about a numbered kid's column when that kid has no name column", async () => {
    const { questions } = await parseFile("Child 1,Grade,Child 2 info\nMia Chen,3,Eli in K");
    expect(questions).toMatchObject([{ column: 2 }]);
  });
});

describe("lists typed by hand", () => {
  test("reports the cells that it copies from the row above", async () => {
    expect((await parseFixture("ditto")).warningText).toContain(
      "5: Copied from row 4: “Parents”, “Phone #”.",
    );
  });

  test.each(["same", "Same as above"])("does not copy another family's phone for %s", async (ditto) => {
    const { firstNames } = await parseFile(`Name,Mom,Mom phone,Dad,Dad phone
      Mia Chen,Amy,6155550101,Josh,6155550102
      Eli Park,Sun,6155550103,Jin,${ditto}`);
    expect(firstNames).toEqual(["Amy,Josh,Mia", "Sun,Jin,Eli"]);
  });

  test.each([
    ["Name,Mom\nIvy & Iris Tran,Linh", "Linh,Ivy,Iris"],
    ['Last name,Children,Mom\nTran,"Ivy (6), Iris (4)",Linh', "Linh,Ivy,Iris"],
    ['Last name,Names,Mom\nTran,"Tran, Ivy",Linh Tran (mom)', "Linh,Ivy"],
    ['Name,Parents\nIvy Tran,"Linh Tran\nBao Tran"', "Linh,Bao,Ivy"],
    ["Name,Mom,Dad\nIvy Tran,Linh,deceased", "Linh,Ivy"],
  ])("parses the names in %j", async (contents, expected) => {
    expect((await parseFile(contents)).firstNames).toEqual([expected]);
  });

  test.each([
    ["Name,Relationship\nBen Quill,Father\nNora Quill,Daughter", "parent"],
    ["Name,Parent,Relationship\nBen Quill,Ida,Mother", "kid"],
    ["Name,Student\nBen Quill,Yes", "kid"],
  ])("in %j, lists Ben as a %s", async (contents, expected) => {
    expect((await parseFile(contents)).people.Ben.kind).toBe(expected);
  });

  test("keeps the first row of a file that has no header", async () => {
    const { firstNames } = await parseFile("Mia Chen,3/14/2018\nEli Park,5/2/2022", {
      columns: { 0: "fullName" },
    });
    expect(firstNames).toEqual(["Mia", "Eli"]);
  });

  test("does not group families by a placeholder email", async () => {
    const { firstNames } = await parseFile(
      "Name,Mom,Email\nMia Chen,Amy,none@example.org\nEli Park,Sun,none@example.org",
    );
    expect(firstNames).toEqual(["Amy,Mia", "Sun,Eli"]);
  });

  test("warns when a shared phone joins rows that name different parents", async () => {
    const { warningText } = await parseFile(
      "Name,Mom,Phone\nMia Chen,Amy,6155550101\nEli Park,Sun,6155550101",
    );
    expect(warningText).toMatch(/^3: Eli joins the family in row 2/);
  });

  test("splits a pickup list at a conjunction", async () => {
    const { people } = await parseFile("Name,Must not collect\nMia Chen,Rick Dawson and Jo Reed");
    expect(people.Mia.pickups).toMatchObject([{ name: "Rick Dawson" }, { name: "Jo Reed" }]);
  });

  test("quotes a pickup restriction from a notes column that is left out", async () => {
    expect((await parseFixture("ditto")).warningText).toMatch(/4: .*“Dad is not allowed to pick up”/);
  });

  test("warns that a pickup restriction in a care note raises no alert", async () => {
    const { warningText } = await parseFile("Name,Special instructions\nMia Chen,Do not let father take her");
    expect(warningText).toMatch(/^2: .*may be about pickup/);
  });
});

describe("other systems' exports", () => {
  test("reports a kid who is in two households", async () => {
    expect((await parseFixture("planning-center")).warningText).toContain(
      "5: Juniper Marlow is in two households",
    );
  });

  test("lists a 9-year-old with a grade as a kid although Child is false", async () => {
    expect((await parseFixture("planning-center")).people.Kwame.kind).toBe("kid");
  });

  test.each([
    ["planning-center", "Tree nuts - EpiPen"],
    ["b1", "Tree nuts"],
  ])("finds an allergy outside an allergies column in %s", async (name, expected) => {
    expect((await parseFixture(name)).people.Juniper.allergies).toBe(expected);
  });

  test.each([
    ["church-community-builder", ["Colin", "Dorcas", "Kwame"]],
    ["breeze", ["Kwame", "Dorcas"]],
  ])("archives the inactive and the deceased in %s", async (name, expected) => {
    const { people } = await parseFixture(name);
    expect(Object.keys(people).filter((first) => people[first].archived)).toEqual(expected);
  });

  test("uses the mailing address only when there is no home address", async () => {
    const { households } = await parseFixture("church-community-builder");
    expect(households.map(({ address }) => address)).toEqual([
      "14 Quarry Rd, Bartlett, TN 38133",
      "2 Pine Ct, Bartlett, TN 38133",
    ]);
  });
});
