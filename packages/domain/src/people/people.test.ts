import { expect, test } from "vitest";
import * as people from ".";

test.each(["(615) 555-0142", "615.555.0142", "+1 615 555 0142", "\u202a615-555-0142\u202c "])(
  "%j is one and the same number",
  (typed) => expect(people.normalizePhone(typed, "US")).toBe("+16155550142"),
);

test("a number follows the ministry's country, and needs its area code", () => {
  expect(people.normalizePhone("020 7946 0958", "GB")).toBe("+442079460958");
  expect(people.normalizePhone("555-0142", "US")).toBeNull();
  expect(people.normalizePhone("555-0142", "CA")).toBeNull();
  expect(people.formatPhone("+16155550142", "US")).toBe("(615) 555-0142");
  expect(people.formatPhone("+442079460958", "US")).toBe("+44 20 7946 0958");
});

test("a care note that only says there is none is none", () => {
  expect(["None", "N/A", "no", "NKA", "-", " none. ", ""].map(people.careNoteOf)).toEqual(
    Array(7).fill(null),
  );
  expect(people.careNoteOf("No nuts")).toBe("No nuts");
});

test.each(["NA", "None known", "No allergies", "No known allergies."])("%j is not a care note", (text) => {
  expect(people.careNoteOf(text)).toBeNull();
});

test("age counts whole months", () => {
  expect(people.formatAge("2025-01-11", "2027-01-10")).toBe("23 months");
  expect(people.formatAge("2025-01-10", "2027-01-10")).toBe("2 years");
});

test("grades have their everyday names", () => {
  expect([-1, 0, 3].map(people.formatGrade)).toEqual(["Pre-K", "K", "Grade 3"]);
});

test("a family is named by each of its surnames once", () => {
  expect(people.familyName([{ last: "Chen" }, { last: "Walker" }, { last: "chen" }])).toBe("Chen and Walker");
});

test("an archived person's surname names the family only if everyone is archived", () => {
  const rick = { last: "Dawson", archived: true };
  expect(people.familyName([rick, { last: "Alvarez", archived: false }])).toBe("Alvarez");
  expect(people.familyName([rick, { last: "Alvarez", archived: true }])).toBe("Dawson and Alvarez");
});

test("search ignores case, accents, apostrophes and the spacing of a phone number", () => {
  const text = people.familySearchText([
    { first: "Zoë", last: "Núñez", phone: null, email: null, school: "Oak Hill" },
    { first: "Seán", last: "O’Brien", phone: "+16155550142", email: "sean@example.org", school: null },
  ]);
  const finds = (query) => people.matchesTerms(text, people.searchTerms(query));
  const hits = ["nunez", "OBRIEN", "o'brien, zoe", "(615) 555-01", "0142", "oak hill", "sean@ex"];
  expect(hits.filter(finds)).toEqual(hits);
  expect(["nunez smith", "0143", "%"].filter(finds)).toEqual([]);
});

test("a barred parent may not know of that kid, and the other parent still may", () => {
  const kid = { pickups: [{ kind: "barred", parentId: "dan" }] };
  expect(people.mayKnowOf("dan", kid)).toBe(false);
  expect(people.mayKnowOf("rosa", kid)).toBe(true);
  expect(people.hasPickupAlert(kid)).toBe(true);
});

test("a birthdate suggests the grade for this school year, and none before Pre-K", () => {
  const gradeOn = (today) =>
    ["2018-09-01", "2018-09-02", "2024-01-01"].map((born) => people.suggestedGrade(born, today));
  expect(gradeOn("2027-01-10")).toEqual([3, 2, null]);
  expect(gradeOn("2027-08-15")).toEqual([4, 3, null]);
});

test.each([
  ["", "Dairy"],
  ["None", "Dairy"],
  ["Eggs", "Eggs, Dairy"],
  ["Eggs. EpiPen in her bag.", "Eggs. EpiPen in her bag. Dairy"],
  ["Eggs, dairy, Soy", "Eggs, Soy"],
  ["Eggs, Dairy", "Eggs"],
  ["Dairy gives him hives", "Dairy gives him hives, Dairy"],
])("the Dairy chip turns %j into %j", (before, after) => {
  expect(people.toggleAllergen(before, "Dairy")).toBe(after);
});

test("an edit clashes only with text that its author neither saw nor wrote", () => {
  const edit = { from: "Eggs", to: "Soy" };
  expect(["Eggs", "Soy", "Fish", null].map((saved) => people.clashesWith(saved, edit))).toEqual([
    false,
    false,
    true,
    true,
  ]);
});

test("a kid is a likely duplicate by name and birthdate together, so twins and namesakes are not", () => {
  const keysOf = (fields) =>
    people.duplicateKeys({ kind: "kid", first: "Zoë", last: "O’Brien", birthdate: "2019-03-01", ...fields });
  expect(keysOf({ first: "ZOE", last: "O Brien" })).toEqual(keysOf({}));
  expect(keysOf({ first: "Maeve" })).not.toEqual(keysOf({}));
  expect(keysOf({ birthdate: null })).toEqual([]);
});

test("a crop stays inside the picture however far it is dragged or zoomed", () => {
  const picture = { width: 3000, height: 4000 };
  expect(people.cropOf(picture, { aspect: 1, zoom: 0.2, x: 1500, y: 2000 })).toEqual({
    originX: 0,
    originY: 500,
    width: 3000,
    height: 3000,
  });
  expect(people.cropOf(picture, { aspect: 1.5, zoom: 2, x: -90, y: 9000 })).toEqual({
    originX: 0,
    originY: 3000,
    width: 1500,
    height: 1000,
  });
});
