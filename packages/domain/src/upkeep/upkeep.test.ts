import { expect, test } from "vitest";
import { bothNotes, careNoteOf } from "../people";
import { isSameSchoolYear, likelyPairs, listDiscardedDetails } from ".";

const person = (id, familyId, first, fields) => ({
  id,
  familyId,
  kind: "parent",
  first,
  last: "Chen",
  ...fields,
});
const paired = (people, distinct = []) =>
  likelyPairs(people, distinct).map(({ key, reasons }) => `${key}: ${reasons}`);

test("pairs people once, with every reason, until someone tells them apart", () => {
  const contact = { phone: "+16155550101", email: "amy@example.org" };
  const people = [person("a", "1", "Amy", contact), person("b", "2", "Amelia", contact)];
  expect(paired(people)).toEqual(["a b: phone,email"]);
  expect(paired(people, [{ id: "b", otherId: "a" }])).toEqual([]);
});

test("never pairs a couple who share a phone, or a kid with a parent", () => {
  const phone = "+16155550101";
  const couple = [person("a", "1", "Amy", { phone }), person("b", "1", "Josh", { phone })];
  expect(
    paired([
      ...couple,
      person("c", "2", "Mia", { kind: "kid", phone }),
      person("d", "1", "Josh", { kind: "kid" }),
    ]),
  ).toEqual([]);
});

test("pairs a name that is twice in one family, but not across families", () => {
  expect(paired([person("a", "1", "Zoë"), person("b", "1", "zoe"), person("c", "2", "Zoë")])).toEqual([
    "a b: name",
  ]);
});

const createKid = (id, birthdate) => person(id, `family ${id}`, "Mia", { kind: "kid", birthdate });

test("pairs a kid who has no birthdate, such as a kiosk guest, with a namesake in another family", () => {
  expect(paired([createKid("a", "2018-03-04"), createKid("b", null)])).toEqual(["a b: name"]);
});

test("does not pair namesakes with different birthdates", () => {
  expect(paired([createKid("a", "2018-03-04"), createKid("b", "2019-05-06")])).toEqual([]);
});

test("lists as discarded only the family details that conflict", () => {
  const source = { address: "9 Elm Street", emergencyName: "Lou", emergencyPhone: null, photoKey: null };
  const target = { ...source, address: null, emergencyName: "Elena" };
  expect(listDiscardedDetails(source, target)).toEqual(["emergency contact"]);
});

test.each(["No allergies", "no known allergies", "None known", "Nope!", "NKDA", "nil"])(
  "the answer %s is not a care note",
  (answer) => expect(careNoteOf(answer)).toBeNull(),
);

test("keeps both care notes unless one repeats the other line for line", () => {
  expect(bothNotes("Peanuts", "nuts")).toBe("Peanuts\nnuts");
  expect(bothNotes("Peanuts\nEggs", "eggs")).toBe("Peanuts\nEggs");
});

test("a school year's second run needs confirming for nine months", () => {
  expect(["2027-05-14", "2027-05-15"].map((today) => isSameSchoolYear("2026-08-15", today))).toEqual([
    true,
    false,
  ]);
});
