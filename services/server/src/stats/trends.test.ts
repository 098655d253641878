import { instantIn, weeklyAverage } from "@lambkin/domain";
import { expect, onTestFinished, test, vi } from "vitest";
import { newMinistry } from "../../test/ministry";
import { useSite } from "../../test/site";

const site = useSite();

async function setUp() {
  const ministry = await newMinistry(site);
  const ids = async (add, names) => (await Promise.all(names.map(add))).map(({ id }) => id);
  const [sunday, club] = await ids((name) => ministry.addEventType(name), ["Sunday", "Club"]);
  const [loft, hall] = await ids((name) => ministry.addRoom({ name }), ["Loft", "Hall"]);
  const [mia, eli] = [await ministry.addKid("Mia"), await ministry.addKid("Eli")];

  async function hold(eventTypeId, when, kidsByRoom) {
    const startsAt = instantIn(ministry.timezone, ...when.split(" "));
    const event = await ministry.addEvent({ eventTypeId, startsAt, roomIds: Object.keys(kidsByRoom) });
    for (const [roomId, kids] of Object.entries(kidsByRoom))
      if (kids.length > 0) await ministry.checkIn(event, kids, { roomId });
    return event;
  }
  return { ...ministry, sunday, club, loft, hall, mia, eli, hold };
}

test("a kid counts once in the week, once in each type and once in each room", async () => {
  const { admin, sunday, club, loft, hall, mia, eli, hold } = await setUp();
  await hold(sunday, "2025-03-02 09:00", { [loft]: [mia, eli] });
  await hold(sunday, "2025-03-02 11:00", { [loft]: [mia] });
  // Already Sunday in UTC, and still this week in Chicago.
  await hold(club, "2025-03-08 19:00", { [hall]: [mia] });
  await admin.archivePerson({ id: eli.id, archived: true });

  const range = { from: "2025-03-02", to: "2025-03-15" };
  expect((await admin.getTrends(range)).weeks).toEqual([
    { week: "2025-03-02", unfinished: [], kids: { all: 2, [sunday]: 2, [club]: 1, [loft]: 2, [hall]: 1 } },
    { week: "2025-03-09", unfinished: [], kids: {} },
  ]);
  expect((await admin.getTrends({ ...range, eventTypeId: club })).weeks[0].kids).toEqual({
    all: 1,
    [club]: 1,
    [hall]: 1,
  });
});

test("a week with no event or a cancelled one is a gap, and one that nobody came to is a zero", async () => {
  const { admin, sunday, loft, mia, eli, hold } = await setUp();
  await hold(sunday, "2025-03-02 09:00", { [loft]: [mia, eli] });
  const snowedOut = await hold(sunday, "2025-03-16 09:00", { [loft]: [mia] });
  await admin.updateEvent({ eventId: snowedOut.id, cancelled: true });
  await hold(sunday, "2025-03-23 09:00", { [loft]: [] });

  const { weeks } = await admin.getTrends({ from: "2025-03-02", to: "2025-03-23" });
  expect(weeks.map(({ kids }) => kids.all)).toEqual([2, undefined, undefined, 0]);
  expect(weeklyAverage(weeks, loft)).toBe(1);
});

test("a range is widened to whole weeks, and the period before is as many again", async () => {
  const { admin, sunday, club, loft, mia, eli, hold } = await setUp();
  await hold(sunday, "2025-03-09 09:00", { [loft]: [mia] });
  await hold(club, "2025-03-12 18:30", { [loft]: [eli] });
  await hold(sunday, "2025-03-23 09:00", { [loft]: [mia] });

  const { weeks, before } = await admin.getTrends({ from: "2025-03-18", to: "2025-03-24" });
  expect(before).toMatchObject({ from: "2025-03-02", to: "2025-03-15" });
  expect([before.weeks, weeks].map((period) => period.map(({ kids }) => kids.all))).toEqual([
    [undefined, 2],
    [undefined, 1],
  ]);
});

test("a week in progress shows its kids so far, and stays out of the average", async () => {
  const { admin, addEvent, checkIn, mia } = await setUp();
  await checkIn(await addEvent(), [mia]);
  const { weeks } = await admin.getTrends({ period: "4-weeks" });
  expect(weeks).toHaveLength(4);
  expect(weeks.findLast(({ kids }) => kids.all)).toMatchObject({
    unfinished: expect.arrayContaining(["all"]),
    kids: { all: 1 },
  });
  expect(weeklyAverage(weeks, "all")).toBeUndefined();
});

test("on Monday, a week with a Wednesday event is unfinished for all kids and finished for Sunday", async () => {
  vi.setSystemTime("2025-03-03T18:00:00Z");
  onTestFinished(() => vi.useRealTimers());
  const { admin, sunday, club, loft, hall, mia, hold } = await setUp();
  await hold(sunday, "2025-03-02 09:00", { [loft]: [mia] });
  await hold(club, "2025-03-05 18:30", { [hall]: [] });

  const { weeks } = await admin.getTrends({ period: "4-weeks" });
  expect(weeks.at(-1)).toEqual({
    week: "2025-03-02",
    unfinished: ["all", club, hall],
    kids: { all: 1, [sunday]: 1, [loft]: 1 },
  });
});
