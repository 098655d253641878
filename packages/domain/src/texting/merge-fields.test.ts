import { expect, test } from "vitest";
import { lengthInTexts, longestInTexts } from "./length";
import { fieldMistakeIn, fieldsFor, insertField, partsOf } from "./merge-fields";
import { starterTemplates, withStarterTemplates } from "./templates";

test.each([
  ["{kid_frist}", "{kid_first}"],
  ["{Parent_First}", "{parent_first}"],
  ["{parent last}", "{parent_last}"],
  ["{ kid_last }", "{kid_last}"],
  ["{{ministry}}", "{ministry}"],
  ["{kid_name}", "{kid_first}"],
  ["{kid_first", "{kid_first}"],
  ["my_first}", "{my_first}"],
])("%s stops the send and suggests %s", (typed, meant) => {
  expect(fieldMistakeIn(partsOf(`Hi ${typed} and {parent_first}!`))).toBe(
    `${typed} isn't a field. Did you mean ${meant}?`,
  );
});

test.each(["{date}", "{constructor}"])("%s stops the send with no wild guess", (typed) => {
  expect(fieldMistakeIn(partsOf(typed))).toBe(
    `${typed} isn't a field. Choose a field below, or take the braces off.`,
  );
});

test.each(["See you :} {:", "{} {1} 50% $5", "🐑\n{kid_first}{kid_last}"])(
  "%j has no mistake, and loses nothing when cut",
  (body) => {
    const parts = partsOf(body);
    expect(fieldMistakeIn(parts)).toBeUndefined();
    expect(parts.map((part) => part.text).join("")).toBe(body);
  },
);

test("streak and room are fields only where a screen supplied them", () => {
  const fromStreaks = fieldsFor({ label: "Drifting", fields: { streak: {} } });
  expect(fieldMistakeIn(partsOf("{streak}", fromStreaks))).toBeUndefined();
  expect(fieldMistakeIn(partsOf("{room}", fromStreaks))).toMatch(/only when you start from a room/);
});

// "|" marks the cursor.
test.each([
  ["|", "{kid_first}|"],
  ["Hi |!", "Hi {kid_first}|!"],
  ["Hi|", "Hi {kid_first}|"],
  ["Hi |and all", "Hi {kid_first}| and all"],
  ["{parent_first}|", "{parent_first} {kid_first}|"],
  ["(|'s bag)", "({kid_first}|'s bag)"],
])("inserting a field into %j gives %j", (input, expected) => {
  const index = input.indexOf("|");
  expect(insertField(input.replace("|", ""), { start: index, end: index }, "kid_first")).toEqual({
    body: expected.replace("|", ""),
    cursorIndex: expected.indexOf("|"),
  });
});

test("an inserted field replaces the selection", () => {
  expect(insertField("Hi Mia!", { start: 3, end: 6 }, "kid_first").body).toBe("Hi {kid_first}!");
});

test.each([
  ["a".repeat(160), 1],
  ["a".repeat(161), 2],
  ["a".repeat(307), 3],
  ["José".padEnd(160, "."), 1],
  ["Zoë".padEnd(70, "."), 1],
  ["Zoë".padEnd(71, "."), 2],
  [`🎉${"a".repeat(69)}`, 2],
])("length in texts, case %#", (body, texts) => {
  expect(lengthInTexts(body)).toBe(texts);
});

test("a short text with an accent can be the one that takes most", () => {
  expect(longestInTexts(["a".repeat(160), "José".padEnd(150, "."), "Zoë".padEnd(140, "."), "Zoë"])).toBe(3);
});

test("the starters are sound, and a ministry's wording takes a starter's place", () => {
  expect(starterTemplates.map(({ body }) => fieldMistakeIn(partsOf(body)) ?? lengthInTexts(body))).toEqual([
    1, 1, 1, 1,
  ]);
  const saved = [
    { id: "camp", name: "Camp", body: "Pack a lunch" },
    { id: "welcome", name: "Hello", body: "Hi!" },
  ];
  expect(withStarterTemplates(saved).map((it) => it.name)).toEqual([
    "Missed you",
    "Hello",
    "Happy birthday",
    "Please come to the room",
    "Camp",
  ]);
});
