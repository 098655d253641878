import { expect, test } from "vitest";
import { markMatches, momentsMatching } from ".";
import { splitSearchWords } from "../people";

test.each([
  ["Baptized, then baptism", "bapt", "[Bapt]ized, then [bapt]ism"],
  ["Zoë met O’Brien", "obrien zoe", "[Zoë] met [O’Brien]"],
  ["Zoe\u0308 🙏 Straße 7", "zoe strasse", "[Zoe\u0308] 🙏 [Straße] 7"],
  ["100% (sure) a.b", "% (sure .*", "100[%] [(sure]) a.b"],
  ["banana", "ana", "b[anana]"],
  ["As typed", "", "As typed"],
])("%s searched for %s is marked as %s", (text, search, marked) => {
  const runs = markMatches(text, splitSearchWords(search));
  expect(runs.map((run) => (run.marked ? `[${run.text}]` : run.text)).join("")).toBe(marked);
});

test("a device lists the newest day first, and within a day the one written last", () => {
  const moments = [
    { id: "early", happenedOn: "2027-01-10", createdAt: "2027-01-10T15:00:00.000Z" },
    { id: "backdated", happenedOn: "2027-01-03", createdAt: "2027-01-11T15:00:00.000Z" },
    { id: "late", happenedOn: "2027-01-10", createdAt: "2027-01-10T16:00:00.000Z" },
  ];
  const ids = (filter) => momentsMatching(moments, filter, () => "").map(({ id }) => id);
  expect(ids({})).toEqual(["late", "early", "backdated"]);
  expect(ids({ from: "2027-01-03", to: "2027-01-03" })).toEqual(["backdated"]);
});
