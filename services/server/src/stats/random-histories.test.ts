import { randomInt } from "node:crypto";
import { instantIn, shiftDate } from "@lambkin/domain";
import fc from "fast-check";
import { afterAll, expect, test, vi } from "vitest";
import { kid, newMinistry } from "../../test/ministry";
import { useSite } from "../../test/site";

// A Sunday soon after the clocks change. From zone to zone it is before, during, between or after its services.
const today = "2027-04-04";
vi.setSystemTime(`${today}T14:30:20Z`);
afterAll(() => vi.useRealTimers());

const site = useSite();

const kidCount = 6;
const rarely = fc.nat(7).map((roll) => roll === 7);

const anyService = fc.record({
  time: fc.constantFrom("09:00", "11:00", "19:00", "00:00", "02:30", "23:45"),
  minutes: fc.constantFrom(75, 150, 900),
  cancelled: rarely,
  otherType: rarely,
  /** For each kid: whether they feel like coming, and whether they then stay, leave, or leave and come back. */
  visits: fc.array(
    fc.tuple(fc.nat(9), fc.constantFrom("stays", "stays", "stays", "stays", "leaves", "returns")),
    {
      minLength: kidCount,
      maxLength: kidCount,
    },
  ),
});

const anyHistory = fc.record({
  timezone: fc.constantFrom(
    ...["Pacific/Honolulu", "America/Chicago", "America/New_York", "America/Halifax"],
    ...["Europe/London", "Asia/Kathmandu", "Asia/Tokyo", "Australia/Sydney", "Pacific/Auckland"],
  ),
  step: fc.constantFrom(1, 7),
  days: fc.array(fc.array(anyService, { minLength: 1, maxLength: 2 }), {
    minLength: 4,
    maxLength: 22,
    size: "max",
  }),
  habits: fc.array(fc.record({ keenness: fc.nat(10), stoppedDaysAgo: fc.integer({ min: -8, max: 8 }) }), {
    minLength: kidCount,
    maxLength: kidCount,
  }),
  ranges: fc.array(fc.tuple(fc.integer({ min: -3, max: 5 }), fc.nat(22)), { minLength: 6, maxLength: 6 }),
});

/** Plays a history through the API. Its first day is still to come, and its second is today. */
async function play({ timezone, step, days, habits }) {
  const ministry = await newMinistry(site, { timezone });
  const [type, other, room] = [
    await ministry.addEventType(),
    await ministry.addEventType("Club"),
    await ministry.addRoom(),
  ];
  const { people: kids } = await ministry.addFamily(habits.map((_, number) => kid(`Kid ${number}`)));

  async function attend(event, visitors) {
    const who = (...hows) => visitors.filter(({ how }) => hows.includes(how));
    if (visitors.length === 0) return;
    const { claimCode } = await ministry.checkIn(event, visitors);
    const leaving = who("leaves", "returns").map(({ id }) => ({ personId: id, roomId: room.id }));
    if (leaving.length > 0)
      expect(await ministry.add("checkOut", { eventId: event.id, kids: leaving, claimCode })).toMatchObject({
        verdict: "released",
      });
    if (who("returns").length > 0) await ministry.checkIn(event, who("returns"));
  }

  const events = [];
  for (const [position, services] of days.entries()) {
    for (const { time, minutes, cancelled, otherType, visits } of services) {
      const startsAt = instantIn(timezone, shiftDate(today, { days: (1 - position) * step }), time);
      const endsAt = new Date(Date.parse(startsAt) + minutes * 60_000).toISOString();
      const event = await ministry.addEvent({
        eventTypeId: (otherType ? other : type).id,
        roomIds: [room.id],
        startsAt,
        endsAt,
      });
      const visitors = kids
        .map(({ id }, number) => ({ id, ...habits[number], mood: visits[number][0], how: visits[number][1] }))
        .filter(({ mood, keenness, stoppedDaysAgo }) => mood < keenness && position > stoppedDaysAgo);
      await attend(event, visitors);
      if (cancelled) await ministry.admin.updateEvent({ eventId: event.id, cancelled });
      if (!cancelled && !otherType) events.push({ ...event, kidIds: visitors.map(({ id }) => id) });
    }
  }
  return { admin: ministry.admin, eventTypeId: type.id, kids, events };
}

/** Counts on its fingers, with none of the product's code. */
function naiveStreak(kidId, events, { timezone, from, to, by }) {
  const dayOf = ({ startsAt }) => new Date(startsAt).toLocaleDateString("sv-SE", { timeZone: timezone });
  const gatherings = new Map();
  for (const event of events.toSorted((a, b) => (a.startsAt + a.id < b.startsAt + b.id ? 1 : -1))) {
    const key = by === "day" ? dayOf(event) : event.id;
    gatherings.set(key, [...(gatherings.get(key) ?? []), event]);
  }
  const newestFirst = [...gatherings.values()]
    .map((services) => ({
      day: dayOf(services[0]),
      came: services.some(({ kidIds }) => kidIds.includes(kidId)),
      over: services.every(({ endsAt }) => Date.parse(endsAt) <= Date.now()),
    }))
    .filter(({ day, came, over }) => day <= to && (came || over));
  const inRange = newestFirst.filter(({ day }) => day >= from);

  function runFrom(list, start, came) {
    let length = 0;
    while (list[start + length]?.came === came) length++;
    return length;
  }
  const misses = runFrom(newestFirst, 0, false);
  const wasRegular = newestFirst.slice(misses, misses + 6).filter(({ came }) => came).length >= 3;
  return {
    current: runFrom(inRange, 0, true),
    longest: Math.max(0, ...inRange.map((_, start) => runFrom(inRange, start, true))),
    attended: inRange.filter(({ came }) => came).length,
    outOf: inRange.length,
    overall: runFrom(newestFirst, 0, true),
    lastSeen: newestFirst.find(({ came }) => came)?.day ?? null,
    driftingFor: misses >= 3 && misses <= 8 && wasRegular ? misses : 0,
  };
}

// A failure prints its seed. SEED=random tries new histories, and SEED=<number> repeats a run.
const seed = process.env.SEED === "random" ? randomInt(2 ** 31) : Number(process.env.SEED ?? 2027);

test("the server's streaks match a naive count over random histories", { timeout: 240_000 }, async () => {
  const compared = [];
  await fc.assert(
    fc.asyncProperty(anyHistory, async (history) => {
      const { timezone, step } = history;
      const { admin, eventTypeId, kids, events } = await play(history);

      for (const [endsBack, length] of history.ranges) {
        const [to, from] = [endsBack, endsBack + length].map((back) =>
          shiftDate(today, { days: -back * step }),
        );
        for (const by of ["day", "service"]) {
          const { items } = await admin.listStreaks({ eventTypeId, from, to, by });
          const expected = kids.map(({ id }) => naiveStreak(id, events, { timezone, from, to, by }));
          expect(kids.map(({ id }) => items.find(({ personId }) => personId === id))).toMatchObject(expected);
          compared.push(...expected);
        }
      }
    }),
    { seed, numRuns: 25, unbiased: true, endOnFailure: true },
  );
  // Agreement on nothing but zeros would prove little.
  expect(compared.filter(({ driftingFor }) => driftingFor > 0).length).toBeGreaterThan(20);
  expect(compared.filter(({ current, longest }) => current > 0 && longest > current).length).toBeGreaterThan(
    20,
  );
});
