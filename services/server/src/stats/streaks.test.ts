import { attendedOfLast, shiftDate } from "@lambkin/domain";
import { expect, test } from "vitest";
import { addHistory } from "../../test/history";
import { newMinistry } from "../../test/ministry";
import { useSite } from "../../test/site";
import { StreaksService } from "./streaks.service";

const site = useSite();

async function withHistory(marks) {
  const ministry = await newMinistry(site);
  const history = await addHistory(ministry, marks);
  const report = (asked = { period: "12-months" }) =>
    ministry.admin.listStreaks({ eventTypeId: history.type.id, ...asked });
  const streakOf = async (name, asked) =>
    (await report(asked)).items.find((it) => it.personId === history.kids[name].id);
  return { ...ministry, ...history, ministry, report, streakOf };
}

test("a range takes in both of its end dates", async () => {
  const { events, streakOf } = await withHistory({ Mia: "10111" });
  expect(await streakOf("Mia", { from: events[1].date, to: events[4].date })).toMatchObject({
    current: 3,
    outOf: 4,
  });
  expect(await streakOf("Mia", { from: events[0].date, to: events[1].date })).toMatchObject({
    current: 0,
    longest: 1,
    lastSeen: events[0].date,
  });
});

test("an event that nobody attended is a miss for all until it is cancelled", async () => {
  const { admin, events, report, streakOf } = await withHistory({ Mia: "1101" });
  expect((await report()).events.map(({ empty }) => empty)).toEqual([false, false, true, false]);
  expect(await streakOf("Mia")).toMatchObject({ current: 1 });
  await admin.updateEvent({ eventId: events[2].id, cancelled: true });
  expect(await streakOf("Mia")).toMatchObject({ current: 3, outOf: 3 });
});

test("an archived kid leaves the list, and an event that only they came to isn't called empty", async () => {
  const { admin, kids, report, addFamily } = await withHistory({ Mia: "10", Eli: "11" });
  const newcomer = (await addFamily()).people[1];
  await admin.archivePerson({ id: kids.Eli.id, archived: true });
  const { items, events } = await report();
  expect(items.map(({ personId }) => personId).sort()).toEqual([kids.Mia.id, newcomer.id].sort());
  expect(events[1].empty).toBe(false);
});

test("last seen reaches back any distance before the range", async () => {
  const { events, streakOf } = await withHistory({ Mia: `11${"0".repeat(26)}`, Eli: "0".repeat(28) });
  expect(await streakOf("Mia", { period: "4-weeks" })).toMatchObject({
    lastSeen: events[1].date,
    driftingFor: 0,
  });
  expect(await streakOf("Eli", { period: "4-weeks" })).toMatchObject({ lastSeen: null, outOf: 4 });
});

test("the overall streak is the same in every range that ends today", async () => {
  const { streakOf } = await withHistory({ Mia: `10${"1".repeat(27)}` });
  expect(await streakOf("Mia", { period: "4-weeks" })).toMatchObject({ current: 4, overall: 27 });
  expect(await streakOf("Mia", { period: "12-months" })).toMatchObject({ current: 27, overall: 27 });
});

test("Home reports no drifting from an event type with no gathering in the last 12 weeks", async () => {
  const { admin, kids, streakOf, addService, checkIn } = await withHistory({ Mia: "" });
  for (const day of [1, 2, 3]) await checkIn(await addService(`2020-07-0${day}`, "09:00"), [kids.Mia]);
  for (const day of [4, 5, 6]) await addService(`2020-07-0${day}`, "09:00");
  expect(await streakOf("Mia", { from: "2020-07-01", to: "2020-07-31" })).toMatchObject({ driftingFor: 3 });
  expect(await admin.listDrifting()).toEqual({ items: [] });
});

test("the list, the kid's own report and Home's agree, and follow the type's way of counting", async () => {
  const { admin, type, kids, events, streakOf, addService, checkIn } = await withHistory({
    Mia: "111100",
    Eli: "111111",
  });
  await checkIn(await addService(events[5].date, "11:00"), [kids.Eli]);
  const seenElsewhere = async () => ({
    own: (await admin.listPersonStreaks({ personId: kids.Mia.id })).items.flatMap(({ items }) => items),
    drifting: (await admin.listDrifting()).items.flatMap(({ items }) => items),
  });
  expect(await seenElsewhere()).toEqual({ own: [await streakOf("Mia")], drifting: [] });

  await admin.updateEventType({ id: type.id, streaksBy: "service" });
  const byService = await streakOf("Mia");
  expect(byService).toMatchObject({ longest: 4, outOf: 7, driftingFor: 3 });
  expect(await seenElsewhere()).toEqual({ own: [byService], drifting: [byService] });
});

test("smart groups are given as many gatherings as they ask for", async () => {
  const { ministry, type, kids } = await withHistory({ Mia: `111${"0".repeat(17)}` });
  const marks = await site.server.get(StreaksService).recentMarks({ ministry }, type.id, 19);
  expect(attendedOfLast(marks.get(kids.Mia.id), 19)).toBe(2);
});

test("a range with no events lists every kid with nothing counted", async () => {
  const { today, report, addService } = await withHistory({ Mia: "" });
  await addService(shiftDate(today, { days: 3 }), "09:00");
  expect(await report({ from: today, to: shiftDate(today, { days: 9 }) })).toMatchObject({
    events: [],
    items: [{ current: 0, longest: 0, outOf: 0, lastSeen: null }],
  });
});

test("a range that is backwards, too long or half given is refused at its field", async () => {
  const { report } = await withHistory({ Mia: "" });
  const refusalOf = (asked) => report(asked).catch(({ fields }) => fields);
  expect(await refusalOf({ from: "2027-01-02", to: "2027-01-01" })).toEqual({
    to: "The end can't be before the start.",
  });
  expect(await refusalOf({ from: "2017-01-01", to: "2027-01-02" })).toEqual({
    to: "Choose at most 10 years.",
  });
  expect(await refusalOf({ from: "2027-01-02", period: "4-weeks" })).toEqual({ to: "Enter a whole date." });
  expect(await refusalOf({ from: "soon", to: "2027-01-01" })).toEqual({ from: "Enter a whole date." });
  expect(await refusalOf({})).toEqual({ from: "Enter a whole date." });
});
