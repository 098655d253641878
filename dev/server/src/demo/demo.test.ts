import { instantIn, shiftDate } from "@lambkin/domain";
import { Database } from "@lambkin/server";
import { clientFor } from "@lambkin/server/test/client";
import { useSite } from "@lambkin/server/test/site";
import { afterEach, beforeAll, expect, test, vi } from "vitest";
import { prepareDemo } from ".";
import logins from "../../../logins.json";

const site = useSite();
afterEach(() => vi.useRealTimers());

/** Starts the demo at a local date and time, and returns its admin's client. */
async function startDemo(date, time) {
  vi.setSystemTime(instantIn(process.env.TZ, date, time));
  await prepareDemo({ url: site.url, db: site.server.get(Database), signIn: site.signIn });
  return clientFor(site.url, await site.signIn(logins.admin));
}

beforeAll(() => startDemo("2027-01-08", "12:00"));

test.each([
  ["a week later", "2027-01-15"],
  ["after its planned events have run out", "2027-04-16"],
])("a regular kid's streak is unbroken when the demo restarts %s", async (_name, date) => {
  const admin = await startDemo(date, "12:00");
  const { id } = (await admin.getSetup()).eventTypes.find(({ name }) => name === "Sunday");
  const { items } = await admin.listStreaks({
    eventTypeId: id,
    from: shiftDate(date, { weeks: -20 }),
    to: date,
  });
  expect(Math.max(...items.map(({ current }) => current))).toBe(20);
});

test.each([
  ["just after midnight", "2027-04-17", "00:05"],
  ["during a Sunday service", "2027-04-18", "09:30"],
  ["between Sunday services", "2027-04-18", "10:30"],
])("one event is open, with check-ins, %s", async (_name, date, time) => {
  await startDemo(date, time);
  const openEvents = await site.query(
    `select distinct e.id from events e join attendance a on a.event_id = e.id
      where $1 between e.starts_at and e.ends_at and a.status = 'checked_in' and a.person_id is not null`,
    [new Date().toISOString()],
  );
  expect(openEvents).toHaveLength(1);
});
