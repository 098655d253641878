import { shiftDate } from "@lambkin/domain";
import { range } from "es-toolkit";
import { expect, test } from "vitest";
import { kid, newMinistry } from "./ministry";
import { useSite } from "./site";

const site = useSite();
const startDate = "2026-03-01";

async function addMoment(ministry, length) {
  const { id: kidId } = await ministry.addKid();
  await ministry.add("addMoment", { kidId, type: "prayer", body: "x".repeat(length), happenedOn: startDate });
}

async function addSmartGroup(ministry, ruleCount) {
  const { id: eventTypeId } = await ministry.addEventType();
  const rules = range(ruleCount).map(() => ({ kind: "drifting", eventTypeId }));
  await ministry.add("addGroup", { name: "Drifting", kind: "smart", audience: "kids", rules });
}

async function planSeries(ministry, years) {
  const [eventType, room] = [await ministry.addEventType(), await ministry.addRoom()];
  const schedule = {
    date: startDate,
    times: ["09:00"],
    minutes: 60,
    repeatUntil: shiftDate(startDate, { years }),
  };
  await ministry.add("planEvents", { eventTypeId: eventType.id, roomIds: [room.id], ...schedule });
}

// The values are those of docs/limits.md. The upload, kiosk and sign-in limits are tested beside their code.
test.each([
  [100, "characters in a name", (ministry, length) => ministry.addKid("x".repeat(length))],
  [
    2_000,
    "characters in a care note",
    (ministry, length) => ministry.addKid("Mia", { allergies: "x".repeat(length) }),
  ],
  [10_000, "characters in a moment", addMoment],
  [30, "people in a family", (ministry, count) => ministry.addFamily(range(count).map(() => kid()))],
  [20, "rules in a group", addSmartGroup],
  [
    10,
    "years in a date range",
    ({ admin }, years) => admin.listEvents({ from: startDate, to: shiftDate(startDate, { years }) }),
  ],
  [2, "years in a series", planSeries],
])("%i %s are accepted, and one more is rejected", async (limit, _name, sendRequest) => {
  await sendRequest(await newMinistry(site), limit);
  await expect(sendRequest(await newMinistry(site), limit + 1)).rejects.toMatchObject({
    detail: expect.stringContaining(limit.toLocaleString("en-US")),
  });
});
