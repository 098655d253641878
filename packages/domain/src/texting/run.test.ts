import { expect, test } from "vitest";
import { createRemainderDraft, isRunIncomplete } from "./run";

/** A run whose step at each index has the phone `+<index>`. */
function createRun(outcomes, fields = {}) {
  const steps = outcomes.map((outcome, index) => ({ to: [{ phone: `+${index}` }], body: "Hi", outcome }));
  return { draft: { body: "Hi {parent_first}" }, steps, ...fields };
}

test("the remainder draft keeps the merge fields and excludes only the phones that were texted", () => {
  const run = createRun(["sent", "cancelled", "opened", "skipped", undefined]);
  expect(createRemainderDraft(run)).toEqual({ body: "Hi {parent_first}", excludedPhones: ["+0", "+2"] });
});

test("the remainder draft still excludes the phones that were deselected before the run", () => {
  const run = createRun(["sent", undefined], { draft: { excludedPhones: ["+9"] } });
  expect(createRemainderDraft(run).excludedPhones).toEqual(["+9", "+0"]);
});

test.each([
  [["sent", "opened"], false],
  [["sent", undefined], true],
  [["sent", "cancelled"], true],
  [["skipped", "sent"], true],
])("a run with the outcomes %j is incomplete: %s", (outcomes, expected) => {
  expect(isRunIncomplete(createRun(outcomes))).toBe(expected);
});
