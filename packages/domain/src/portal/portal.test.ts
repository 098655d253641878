import { expect, test } from "vitest";
import { announcementRecipientsIn, portalItemAt, portalPathOf, splitAtLinks } from ".";

const parent = (id, archived = false) => ({ id, kind: "parent", archived, pickups: [] });
const kid = (id, { barring = [], archived = false } = {}) => ({
  ...{ id, kind: "kid", archived },
  pickups: barring.map((parentId) => ({ kind: "barred", parentId })),
});

const families = [
  {
    people: [
      parent("rosa"),
      parent("dan"),
      parent("gone", true),
      kid("mia", { barring: ["dan"] }),
      kid("eli"),
    ],
  },
  { people: [parent("erin"), parent("rick"), kid("piper", { barring: ["rick"], archived: true })] },
  { people: [parent("expecting")] },
];
const reached = (group) =>
  Object.fromEntries(
    announcementRecipientsIn(families, group).map(({ parent, kidIds }) => [parent.id, kidIds]),
  );

test("all parents means all but the archived, and those barred from each of their kids", () => {
  expect(reached()).toEqual({ rosa: ["mia", "eli"], dan: ["eli"], erin: ["piper"], expecting: [] });
});

test("a group about kids reaches only the parents who may know of those very kids", () => {
  const people = { kidIds: ["mia"], parentIds: ["rosa"] };
  expect(reached({ kind: "managed", audience: "kids", ...people })).toEqual({ rosa: ["mia"] });
  expect(reached({ kind: "smart", audience: "parents", ...people })).toEqual({ rosa: ["mia"] });
});

test("a group of picked parents doesn't spread to their spouses", () => {
  expect(
    reached({ kind: "managed", audience: "parents", kidIds: ["eli"], parentIds: ["dan", "rick"] }),
  ).toEqual({ dan: ["eli"] });
});

test("a notice's link leads back to its item, and no other address does", () => {
  const item = { kind: "announcement", id: "0b1e7a52-6d0c-4c5e-9f55-3f1f3a2f7c11" };
  expect(portalItemAt(`https://kids.example.org${portalPathOf(item)}?from=mail`)).toEqual(item);
  expect(portalItemAt(portalPathOf({ kind: "message" }))).toEqual({ kind: "message" });
  expect(portalItemAt(`/messages${portalPathOf(item)}`)).toBeUndefined();
});

test("only web addresses become links, and no text is lost", () => {
  const text = "Sign up (https://example.org/a?b=1). Not javascript:alert(1) or <b>this</b>.";
  const parts = splitAtLinks(text);
  expect(parts.filter((part) => part.isLink)).toEqual([{ text: "https://example.org/a?b=1", isLink: true }]);
  expect(parts.map((part) => part.text).join("")).toBe(text);
});
