import { describe, expect, test } from "vitest";
import { onePerFamily, recipientsOf } from "./audience";
import { fieldsFor, partsOf } from "./merge-fields";
import { personalize } from "./personal-texts";
import { inBatches, isStillAllowed, stepFor } from "./run";

const blank = { last: "Alvarez", phone: null, noTexts: false, archived: false, pickups: [] };
const kid = (first, fields = {}) => ({ ...blank, id: first, first, kind: "kid", ...fields });
const parent = (first, phone, fields = {}) => ({ ...kid(first), kind: "parent", phone, ...fields });
const barring = (parentId) => ({ pickups: [{ kind: "barred", parentId }] });

function bookOf(...households) {
  const families = households.map((people, at) => people.map((it) => ({ ...it, familyId: `family ${at}` })));
  return {
    familyById: new Map(families.map((people) => [people[0].familyId, { people }])),
    personById: new Map(families.flat().map((it) => [it.id, it])),
  };
}

function textsFor(book, audience, body = "{parent_first}: {kid_first}") {
  const { recipients, skipped } = recipientsOf(audience, book);
  const context = { senderName: "Hannah Reed", ministryName: "Grace Kids", fields: audience.fields };
  const filled = personalize(partsOf(body, fieldsFor(audience)), recipients, context);
  return {
    texts: Object.fromEntries(filled.texts.map((it) => [it.phone, it.body])),
    skipped: Object.fromEntries([...skipped, ...filled.skipped].map((it) => [it.person.id, it.reason])),
  };
}

describe("who gets what", () => {
  const alvarez = [parent("Rosa", "+11"), parent("Daniel", "+12"), kid("Mia"), kid("Eli"), kid("Zoë")];

  test.each([
    [["Mia"], "Mia"],
    [["Eli", "Mia"], "Mia and Eli"],
    [["Zoë", "Mia", "Eli", "Mia"], "Mia, Eli and Zoë"],
  ])("each parent gets one text that names only the chosen siblings: %j", (kidIds, names) => {
    expect(textsFor(bookOf(alvarez), { kidIds }).texts).toEqual({
      "+11": `Rosa: ${names}`,
      "+12": `Daniel: ${names}`,
    });
  });

  test("a parent chosen directly hears of all their kids, or of those chosen too", () => {
    expect(textsFor(bookOf(alvarez), { parentIds: ["Rosa"] }).texts).toEqual({
      "+11": "Rosa: Mia, Eli and Zoë",
    });
    expect(textsFor(bookOf(alvarez), { parentIds: ["Rosa"], kidIds: ["Eli"] }).texts).toEqual({
      "+11": "Rosa: Eli",
    });
  });

  test("twins whose parents have one number get one text", () => {
    const book = bookOf([parent("Rosa", "+11"), parent("Daniel", "+11"), kid("Finn"), kid("Maeve")]);
    const body = "{parent_first} {parent_last}: {kid_first} {kid_last}";
    expect(textsFor(book, { kidIds: ["Finn", "Maeve"] }, body).texts).toEqual({
      "+11": "Rosa and Daniel Alvarez: Finn and Maeve Alvarez",
    });
  });

  test("two families that share a number get one text about both", () => {
    const book = bookOf(
      [parent("Ruth", "+11"), kid("Mia")],
      [parent("Ruth", "+11", { id: "Ruth again" }), kid("Theo", { last: "Chen" })],
    );
    expect(
      textsFor(book, { kidIds: ["Mia", "Theo"] }, "{parent_first}: {kid_first}, {kid_last}").texts,
    ).toEqual({
      "+11": "Ruth: Mia and Theo, Alvarez and Chen",
    });
  });

  test("everyone who is left out has a reason", () => {
    const book = bookOf(
      [parent("Marc", null), parent("Josh", "+12", { noTexts: true }), kid("Zoë")],
      [parent("Erin", "+13"), parent("Rick", "+14"), kid("Piper", barring("Rick"))],
      [kid("Owen")],
    );
    expect(textsFor(book, { kidIds: ["Zoë", "Piper", "Owen"] })).toEqual({
      texts: { "+13": "Erin: Piper" },
      skipped: { Marc: "no_phone", Josh: "no_texts", Rick: "barred", Owen: "no_parent" },
    });
  });

  test("a barred parent never hears of that kid, however they are chosen", () => {
    const book = bookOf([parent("Rick", "+14"), kid("Piper", barring("Rick")), kid("Sam")]);
    expect(textsFor(book, { parentIds: ["Rick"] }).texts).toEqual({ "+14": "Rick: Sam" });
    expect(textsFor(book, { kidIds: ["Piper", "Sam"] }).texts).toEqual({ "+14": "Rick: Sam" });
    expect(textsFor(book, { parentIds: ["Rick"], kidIds: ["Piper"] }, "Camp is at noon")).toEqual({
      texts: {},
      skipped: { Rick: "barred" },
    });
  });

  test("a bar or a wish for no texts holds for the whole number", () => {
    const book = bookOf(
      [parent("Erin", "+13"), parent("Rick", "+13", { archived: true }), kid("Piper", barring("Rick"))],
      [parent("Amy", "+15"), parent("Josh", "+15", { noTexts: true }), kid("Ruby")],
    );
    expect(textsFor(book, { parentIds: ["Erin", "Amy"] })).toEqual({
      texts: {},
      skipped: { Erin: "shares_barred", Amy: "shares_no_texts" },
    });
  });

  test("archived and deleted people are passed over, and an empty choice is nobody", () => {
    const book = bookOf(
      [parent("Rosa", "+11"), parent("Daniel", "+12", { archived: true }), kid("Mia")],
      [parent("Ada", "+13"), kid("Micah", { archived: true })],
    );
    expect(textsFor(book, { kidIds: ["Mia", "Micah", "gone"] })).toEqual({
      texts: { "+11": "Rosa: Mia" },
      skipped: {},
    });
    expect(textsFor(book, { kidIds: [], parentIds: [] })).toEqual({ texts: {}, skipped: {} });
  });

  test("one per family is the first who can be texted, unless another may hear of more kids", () => {
    const book = bookOf(
      alvarez,
      [parent("Marc", null), parent("Elise", "+13"), kid("Luc")],
      [parent("Rick", "+14"), parent("Erin", "+15"), kid("Piper", barring("Rick")), kid("Sam")],
    );
    const { recipients } = recipientsOf({ kidIds: ["Mia", "Luc", "Piper", "Sam"] }, book);
    expect(onePerFamily(recipients).map((it) => it.parents[0].first)).toEqual(["Rosa", "Elise", "Erin"]);
  });
});

describe("filling in", () => {
  const book = bookOf([parent("Rosa", "+11"), kid("Mia"), kid("Eli")], [parent("Ann", "+12")]);

  test("streaks and rooms follow the kids' order, each different value once", () => {
    const fields = { streak: { Eli: "0", Mia: "12" }, room: { Mia: "Loft", Eli: "Loft" } };
    const body = "{kid_first}: {streak} in {room}. {my_first}, {ministry}";
    expect(textsFor(book, { kidIds: ["Eli", "Mia"], fields }, body).texts).toEqual({
      "+11": "Mia and Eli: 12 and 0 in Loft. Hannah, Grace Kids",
    });
  });

  test.each([
    ["Hannah Reed", "Hannah"],
    ["Pastor Hannah Reed", "Pastor Hannah"],
    ["Mrs. Reed", "Mrs. Reed"],
    ["Missy Reed", "Missy"],
  ])("{my_first} for the sender %s is %s", (senderName, expected) => {
    const { recipients } = recipientsOf({ parentIds: ["Rosa"] }, book);
    const { texts } = personalize(partsOf("{my_first}"), recipients, { senderName });
    expect(texts[0].body).toBe(expected);
  });

  test("a parent is skipped only when a field in use has nothing to fill it", () => {
    expect(textsFor(book, { parentIds: ["Ann"] })).toEqual({
      texts: {},
      skipped: { Ann: "nothing_to_fill" },
    });
    expect(textsFor(book, { parentIds: ["Ann"] }, "Hi {parent_first}").texts).toEqual({ "+12": "Hi Ann" });
  });

  test.each(["{parent_first}", "$&", "$1", "{kid_frist}"])("a kid named %s comes out as typed", (name) => {
    const odd = bookOf([parent("Rosa", "+11"), kid(name)]);
    expect(textsFor(odd, { kidIds: [name] }, "{kid_first} of {parent_first}").texts).toEqual({
      "+11": `${name} of Rosa`,
    });
  });

  test("emoji, ampersands and line breaks are kept", () => {
    expect(textsFor(book, { kidIds: ["Mia"] }, "🎉 {kid_first}\n\nPizza & games 👨‍👩‍👧 100%").texts).toEqual({
      "+11": "🎉 Mia\n\nPizza & games 👨‍👩‍👧 100%",
    });
  });
});

test.each([
  [11, [6, 5]],
  [20, [10, 10]],
  [21, [7, 7, 7]],
])("a group text to %i numbers goes in batches of %j", (count, sizes) => {
  const texts = Array.from({ length: count }, (_, at) => ({
    phone: `+1${at}`,
    parents: [parent(`P${at}`)],
    kids: [],
    body: "Hi",
  }));
  const batches = inBatches(texts);
  expect(batches.map((batch) => batch.to.length)).toEqual(sizes);
  expect(batches.flatMap((batch) => batch.to.map((it) => it.phone))).toEqual(texts.map((it) => it.phone));
});

test.each([
  ["nothing changed", true, [parent("Rosa", "+11"), kid("Mia"), kid("Eli")]],
  ["a sibling was added", true, [parent("Rosa", "+11"), kid("Mia"), kid("Eli"), kid("Zoë")]],
  ["the number changed", false, [parent("Rosa", "+19"), kid("Mia"), kid("Eli")]],
  ["they asked for no texts", false, [parent("Rosa", "+11", { noTexts: true }), kid("Mia"), kid("Eli")]],
  ["they were barred from one kid", false, [parent("Rosa", "+11"), kid("Mia"), kid("Eli", barring("Rosa"))]],
  ["they were deleted", false, [kid("Mia"), kid("Eli")]],
])("after %s, a text written earlier may still go: %s", (_change, allowed, now) => {
  const step = stepFor([
    { phone: "+11", parents: [parent("Rosa")], kids: [kid("Mia"), kid("Eli")], body: "Hi" },
  ]);
  expect(isStillAllowed(step, bookOf(now))).toBe(allowed);
});
