import { expect, test } from "vitest";
import { readBirthdate } from "./dates";
import { splitCouple, splitName } from "./names";
import { readGrade, readPhone } from "./values";

const born = (cell) => readBirthdate(cell, "month-first", "2027-01-10");

test.each([
  ...["2018-3-4", "2018/03/04", "20180304", "3/4/18", "03.04.2018", "3/4/2018 0:00", "43163", "43163.0"],
  ...["March 4, 2018", "4-Mar-18", "4th of March 2018", "Sunday, Mar. 4, 2018", "2018-03-04T00:00:00-06:00"],
])("%s is the 4th of March 2018", (cell) => expect(born(cell)).toBe("2018-03-04"));

test.each(["0000-03-04", "0-3-4", "3/4/1885", "9999-3-4", "3/4", "--03-04", "4-Mar"])(
  "%s has no known year",
  (cell) => expect(born(cell)).toBeNull(),
);

test.each(["2/29/2019", "2027-01-11", "2018", "8", "March 2018", "soon", "3/4/218", "0/0/2018"])(
  "%s is no birthdate",
  (cell) => expect(born(cell)).toBeUndefined(),
);

test("reads grades as people write them", () => {
  const grades = [
    "K",
    "Kinder",
    "Pre-K",
    "PK",
    "pre k",
    "3",
    "3.0",
    "3rd",
    "Grade 3",
    "THIRD GRADE",
    "12th",
    "13",
    "3-4",
  ];
  expect(grades.map(readGrade)).toEqual([0, 0, -1, -1, -1, 3, 3, 3, 3, 3, 12, undefined, undefined]);
});

test.each(["6155550142.0", "6.155550142E+09", "16155550142", "6,155,550,142", "615-555-0142 (cell)"])(
  "%s is a whole phone number",
  (cell) => expect(readPhone(cell, "US")).toBe("+16155550142"),
);

test("splits names", () => {
  expect(
    ["Mary Kate Van der Berg", "Chen, Mia", "Sam Lee, Jr.", "Mrs. Al Reed", "Mia"].map(splitName),
  ).toEqual([
    { first: "Mary Kate", last: "Van der Berg" },
    { first: "Mia", last: "Chen" },
    { first: "Sam", last: "Lee Jr." },
    { first: "Al", last: "Reed" },
    { first: "Mia", last: "" },
  ]);
  for (const couple of ["Rosa and Dan Alvarez", "Alvarez, Rosa & Dan", "Rosa Alvarez, Dan Alvarez"]) {
    expect(splitCouple(couple)).toEqual(["Rosa", "Dan"].map((first) => ({ first, last: "Alvarez" })));
  }
});

test.each([
  ["P.K.", -1],
  ["Pre-K (4 year olds)", -1],
  ["Going into 4th", 4],
  ["Gr. 2", 2],
  ["Nursery", null],
])("reads the grade %s as %s", (cell, expected) => expect(readGrade(cell)).toBe(expected));
