import { importTemplateHeadings } from "@lambkin/domain";
import { parse } from "csv-parse/sync";
import fc from "fast-check";
import { strToU8 } from "fflate";
import Papa from "papaparse";
import { describe, expect, test } from "vitest";
import writeXlsx from "write-excel-file/node";
import { sampleNames, sampleText } from "../../../../test/imports";
import { readTestFile } from "../../../../test/imports/read-test-file";
import { Refusal } from "../../../http/refusal";

const familiesIn = async (file) =>
  (await readTestFile(file)).households.map((it) => ({
    ...it,
    people: it.people.map(({ row, ...person }) => person),
  }));
const firstNames = async (file) =>
  (await readTestFile(file)).households.map((it) => it.people.map(({ first }) => first).join());
const peopleIn = async (file, answers) =>
  (await readTestFile(file, answers)).households.flatMap((it) => it.people);

/** As a spreadsheet stores what it takes for dates, numbers and booleans. */
function typed(cell) {
  const [, month, day, year] = /^(\d+)\/(\d+)\/(20\d\d)$/.exec(cell) ?? [];
  const ymd = /^(20\d\d)-(\d+)-(\d+)/.exec(cell)?.slice(1) ?? (year && [year, month, day]);
  if (ymd) return { value: new Date(Date.UTC(ymd[0], ymd[1] - 1, ymd[2])), format: "mm/dd/yyyy" };
  if (/^-?\d+$/.test(cell)) return Number(cell);
  if (/^[\d() .-]{12,}$/.test(cell)) return Number(cell.replace(/\D/g, ""));
  return { true: true, false: false }[cell] ?? (cell || null);
}
const workbook = (rows) => writeXlsx(rows.map((row) => row.map(typed))).toBuffer();

const variations = {
  semicolons: (rows) => Papa.unparse(rows, { delimiter: ";" }),
  tabs: (rows) => Papa.unparse(rows, { delimiter: "\t" }),
  "a byte order mark": (rows) => `\uFEFF${Papa.unparse(rows, { quotes: true })}`,
  "old Mac line ends": (rows) => Papa.unparse(rows, { newline: "\r" }),
  "mixed line ends": (rows) => Papa.unparse(rows).replace("\r\n", "\n"),
  "a title": (rows) => `Grace Kids, Franklin\n\nName list\n${Papa.unparse(rows, { delimiter: ";" })}`,
  "empty rows": (rows) => Papa.unparse(rows.flatMap((row) => [row.map(() => ""), row, []])),
  "a total": (rows) => Papa.unparse([...rows, ["Total", "6"], ["Printed 1/10/2027"]]),
  "repeated headings": ([head, first, ...rest]) => Papa.unparse([head, first, head, ...rest]),
  "headings in capitals": ([head, ...rest]) => Papa.unparse([head.map((it) => it.toUpperCase()), ...rest]),
  "stray spaces": (rows) => rows.map((row) => row.map((cell) => ` " ${cell}\u00A0" `).join()).join("\n"),
  "columns in another order": (rows) => Papa.unparse(rows.map((row) => row.toReversed())),
  "a trip through Excel": workbook,
};

describe.each(sampleNames)("%s", (name) => {
  test("gives two families, although they share a surname", async () => {
    const { households, questions, rowsLeftOut } = await readTestFile(sampleText(name));
    expect({ questions, rowsLeftOut }).toEqual({ questions: [], rowsLeftOut: 0 });
    expect(households).toMatchObject([
      {
        address: "48 Orchard Lane, Franklin, TN 37064",
        people: [
          {
            kind: "parent",
            first: "Rosa",
            last: "Alvarez",
            phone: "+16155550142",
            email: "rosa@example.org",
            birthdate: null,
          },
          {
            kind: "parent",
            first: "Daniel",
            last: "Alvarez",
            phone: "+16155550177",
            email: null,
            birthdate: null,
          },
          {
            kind: "kid",
            first: "Sofia",
            birthdate: "2018-03-14",
            gender: "f",
            grade: 3,
            allergies: "Peanuts, sesame",
          },
          {
            kind: "kid",
            first: "Mateo",
            birthdate: "2022-05-02",
            gender: "m",
            grade: -1,
            allergies: null,
            archived: false,
          },
        ],
      },
      {
        address: "9 Elm Street, Boston, MA 02134",
        people: [
          { kind: "parent", first: "Inés", last: "Alvarez", phone: "+16295550101" },
          { kind: "kid", first: "Zoë", last: "O’Brien", birthdate: "2020-11-05", grade: 0, allergies: null },
        ],
      },
    ]);
  });

  test.each(Object.keys(variations))("is the same with %s", async (variation) => {
    const file = await variations[variation](parse(sampleText(name)));
    expect(await familiesIn(file)).toEqual(await familiesIn(sampleText(name)));
  });
});

test("knows every heading of the template", async () => {
  const { columns } = await readTestFile(`${importTemplateHeadings}\nMia,Chen`);
  expect(new Set(columns.flatMap(({ field }) => field ?? [])).size).toBe(importTemplateHeadings.length);
});

test("groups by a shared phone or email, through a row that has both, and never by surname", async () => {
  const file = `Name,Parent,Phone,Email,City
    Mia Chen,Amy Chen,615-555-0101,,Franklin
    Eli Walker,Amy Chen,,AMY@example.org,Franklin
    Max Chen,Amy Chen,(615) 555 0101,amy@example.org,Franklin
    Ada Chen,Amy Chen,,,Franklin`;
  expect(await firstNames(file)).toEqual(["Amy,Mia,Eli,Max", "Amy,Ada"]);
});

test("keeps two household ids apart, whatever they share, and takes 0 for none", async () => {
  const file = `Family ID,Name,Role,Phone
    1,Amy Chen,Adult,615-555-0101
    2,Jo Chen,Adult,615-555-0101
    0,Bo Park,Child,
    0,Al Reed,Child,`;
  expect(await firstNames(file)).toEqual(["Amy", "Jo", "Bo", "Al"]);
});

test("reads parents as people write them", async () => {
  const couple = `Child,Parents,Phone\n"Van der Berg, Mary Kate",Lotte & Pieter,615-555-0101 / 615-555-0102`;
  expect(await peopleIn(couple)).toMatchObject([
    { first: "Lotte", last: "Van der Berg", phone: "+16155550101" },
    { first: "Pieter", last: "Van der Berg", phone: "+16155550102" },
    { first: "Mary Kate", last: "Van der Berg" },
  ]);
  const three = `Kid,Mother,Phone,Father,Phone,Guardian,Phone\nMia Chen,Amy,6155550101,N/A,,Lois Grant,6155550103`;
  expect(await peopleIn(three)).toMatchObject([
    { first: "Amy", last: "Chen", phone: "+16155550101" },
    { first: "Lois", last: "Grant", phone: "+16155550103" },
    { first: "Mia", phone: null },
  ]);
  expect(await firstNames(`Name,Mom Phone\nMia Chen,6155550101\nEli Chen,6155550101`)).toEqual([
    "Parent,Mia,Eli",
  ]);
});

test("a bad phone, date or grade warns by row and keeps the kid", async () => {
  const { households, warnings } = await readTestFile(
    `Name,DOB,Grade,Mom,Mom Phone\n\nMia Chen,2/30/2018,13th,Amy,6.16E+09`,
  );
  expect(households[0].people).toMatchObject([
    { phone: null },
    { first: "Mia", birthdate: null, grade: null },
  ]);
  expect(warnings).toEqual(
    ["2/30/2018", "13th", "6.16E+09"].map((it) => ({ row: 3, message: expect.stringContaining(it) })),
  );
});

test("settles day and month once for the file, and asks when it can't", async () => {
  const file = (other) => `Name,DOB\nMia Chen,3/4/2018\nEli Park,${other}`;
  expect((await peopleIn(file("25/12/2019")))[0].birthdate).toBe("2018-04-03");
  expect((await peopleIn(file("12/25/2019")))[0].birthdate).toBe("2018-03-04");
  expect((await peopleIn(file("5/5/2019"), { dateOrder: "day-first" }))[0].birthdate).toBe("2018-04-03");
  for (const other of ["5/5/2019", "25/12/2019\nAl Reed,12/25/2019"]) {
    expect((await readTestFile(file(other))).questions).toEqual([
      { about: "dateOrder", message: expect.stringContaining("3/4/2018 (row 2)") },
    ]);
  }
});

test("leaves out nothing medical or about custody in silence", async () => {
  const file = `Name,Nut allergy,EpiPen?,Medications,Confirmed no allergies,Custody,Notes
    Mia Chen,x,No,Inhaler at noon,No,Dad by court order,Allergic to wasps`;
  const { households, questions, warnings } = await readTestFile(file);
  expect(households[0].people[0]).toMatchObject({
    allergies: "Nut allergy",
    specialNeeds: "Medications: Inhaler at noon",
  });
  expect(questions).toMatchObject([{ about: "columns", column: 5 }]);
  expect(warnings.map((it) => it.message).join()).toMatch(
    /Confirmed no allergies.*Custody.*Allergic to wasps/,
  );

  const answered = await readTestFile(file, { columns: { 5: "custodyNote", 6: "allergies" } });
  expect(answered.questions).toEqual([]);
  expect(answered.households[0].people[0]).toMatchObject({
    allergies: "Nut allergy; Notes: Allergic to wasps",
    pickups: [{ kind: "barred", note: "Dad by court order" }],
  });
});

test("a kid who is listed twice counts once, with both allergies", async () => {
  const people = await peopleIn(
    `Name,Allergies,Mom,Phone\nMia Chen,Peanuts,Amy,6155550101\nMIA CHEN,Nuts,Amy,6155550101`,
  );
  expect(people).toMatchObject([{ first: "Amy" }, { first: "Mia", allergies: "Peanuts\nNuts" }]);
});

test("asks which of two sheets to import", async () => {
  const sheet = (name, kid) => ({
    sheet: name,
    data: [
      ["Name", "Grade"],
      [kid, 3],
    ],
  });
  const book = await writeXlsx([
    { sheet: "Read me", data: [["Hello"]] },
    sheet("Sunday", "Mia Chen"),
    sheet("Club", "Eli Park"),
  ]).toBuffer();
  expect(await readTestFile(book)).toMatchObject({
    sheets: ["Sunday", "Club"],
    questions: [{ about: "sheet" }],
  });
  expect(await peopleIn(book, { sheet: 1 })).toMatchObject([{ first: "Eli" }]);
});

test("gives a mangled file only a result or a clear refusal", async () => {
  const files = [
    ...sampleNames.map((it) => Buffer.from(sampleText(it))),
    await workbook(parse(sampleText("breeze"))),
  ];
  const junk = fc.oneof(
    fc.uint8Array({ maxLength: 4 }),
    fc.string({ unit: fc.constantFrom(...'",;\t\r\n /&-0123456789eE+.()é😀'), maxLength: 12 }).map(strToU8),
  );
  const cuts = fc.array(fc.record({ at: fc.nat(), drop: fc.nat(40), junk }), { minLength: 1, maxLength: 4 });

  const survives = fc.asyncProperty(fc.constantFrom(...files), cuts, async (file, edits) => {
    const mangled = edits.reduce((bytes, { at, drop, junk: added }) => {
      const cut = at % bytes.length;
      return Buffer.concat([bytes.subarray(0, cut), added, bytes.subarray(cut + drop)]);
    }, file);
    const outcome = await peopleIn(mangled).catch((error) => error);
    if (outcome instanceof Error) return void expect(outcome).toBeInstanceOf(Refusal);
    for (const { first, last, phone, birthdate } of outcome) {
      expect(`${first}|${last}|${phone}|${birthdate}`).toMatch(
        /^[^\uFFFD]+\|[^\uFFFD]+\|(null|\+\d+)\|(null|\d{4}-\d\d-\d\d)$/,
      );
    }
  });
  await fc.assert(survives, { seed: 2027, numRuns: 600 });
});
