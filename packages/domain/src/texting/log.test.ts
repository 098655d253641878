import { expect, test } from "vitest";
import { countParentsByOutcome } from "./log";

test("a parent with several attempts is counted once, under the attempt that went out", () => {
  const entries = [
    { parentId: "Rosa", outcome: "cancelled" },
    { parentId: "Rosa", outcome: "sent" },
    { parentId: "Ada", outcome: "opened" },
    { parentId: "Ada", outcome: "cancelled" },
    { parentId: "Linh", outcome: "cancelled" },
  ];
  expect(countParentsByOutcome(entries)).toEqual({ sent: 1, opened: 1, cancelled: 1 });
});
