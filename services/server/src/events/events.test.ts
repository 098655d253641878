import { expect, test } from "vitest";
import { newMinistry } from "../../test/ministry";
import { useSite } from "../../test/site";

const site = useSite();

async function march(fields = {}) {
  const ministry = await newMinistry(site);
  const [type, room] = [await ministry.addEventType(), await ministry.addRoom()];
  const plan = (changes) =>
    ministry.add("planEvents", {
      ...{ eventTypeId: type.id, roomIds: [room.id], date: "2027-03-07", repeatUntil: "2027-03-31" },
      ...{ times: ["09:00"], minutes: 60, ...changes },
    });
  const list = async () => (await ministry.admin.listEvents({ from: "2027-03-01", to: "2027-03-31" })).items;
  await plan(fields);
  return { ...ministry, plan, list, events: await list() };
}

const starts = (events) => events.map(({ startsAt }) => startsAt.slice(8, 16));

test("a change to this and the following leaves earlier events and the other service alone", async () => {
  const { admin, events, list, addRoom } = await march({
    times: ["09:00", "11:00"],
    repeatUntil: "2027-03-21",
  });
  const roomIds = [(await addRoom()).id];
  await admin.updateSeries({ seriesId: events[0].seriesId, from: "2027-03-14", time: "08:30", roomIds });

  const after = await list();
  expect(starts(after)).toEqual(["07T15:00", "07T17:00", "14T13:30", "14T16:00", "21T13:30", "21T16:00"]);
  expect(after.map((event) => event.roomIds[0] === roomIds[0])).toEqual([
    false,
    false,
    true,
    false,
    true,
    false,
  ]);
  expect(after[2].endsAt).toBe("2027-03-14T14:30:00.000Z");
});

test("a series is cancelled, restored and moved to another weekday", async () => {
  const { admin, events, list } = await march();
  const { seriesId } = events[0];
  await admin.updateSeries({ seriesId, from: "2027-03-14", cancelled: true });
  await admin.updateSeries({ seriesId, from: "2027-03-28", cancelled: false });
  await admin.updateSeries({ seriesId, from: "2027-03-21", weekday: 6 });
  expect((await list()).map(({ date, cancelled }) => [date.slice(8), cancelled])).toEqual([
    ["07", false],
    ["14", true],
    ["20", true],
    ["27", false],
  ]);
});

test("deleting counts the attendance that will go, and takes only that", async () => {
  const { admin, events, list, addKid, checkIn, id } = await march();
  const kids = [await addKid("Mia"), await addKid("Eli")];
  for (const event of events.slice(0, 3)) await checkIn(event, kids);

  expect(await admin.getEventLoss({ id: events[1].id })).toMatchObject({
    one: { events: 1, kids: 2, staff: 0 },
    following: { events: 3, kids: 4, staff: 0 },
  });
  await admin.deleteSeries({ seriesId: events[1].seriesId, from: events[1].date });
  expect(await list()).toEqual([events[0]]);
  expect(await site.query("select from attendance where ministry_id = $1", [id])).toHaveLength(2);

  await admin.deleteEvent({ eventId: events[0].id });
  await admin.deleteEvent({ eventId: events[0].id });
  await expect(admin.getEvent({ eventId: events[0].id })).rejects.toMatchObject({ status: 404 });
});

test("only the kids of an event that isn't over are said to be in their rooms", async () => {
  const { admin, addEvent, addKid, checkIn } = await newMinistry(site);
  const events = [await addEvent(), await addEvent({ startsAt: "2020-01-05T15:00:00Z" })];
  for (const event of events) await checkIn(event, [await addKid()]);
  const losses = await Promise.all(events.map(({ id }) => admin.getEventLoss({ id })));
  expect(losses.map(({ one }) => one.kidsInRooms)).toEqual([1, 0]);
});

test("a room with attendance can't leave its event, and the rest of the series is left as it was", async () => {
  const { admin, events, list, addKid, addRoom, checkIn } = await march();
  await checkIn(events[2], [await addKid()]);
  const change = {
    seriesId: events[0].seriesId,
    from: "2027-03-07",
    time: "10:00",
    roomIds: [(await addRoom()).id],
  };
  await expect(admin.updateSeries(change)).rejects.toMatchObject({
    fields: { roomIds: expect.stringContaining("attendance") },
  });
  expect(await list()).toEqual(events);
});

test.each([
  [{ roomIds: [] }, "roomIds", "at least one room"],
  [{ minutes: 0 }, "minutes", "after the start"],
  [{ minutes: 1.5 }, "minutes", "whole minutes"],
  [{ times: ["09:00", "09:00"] }, "times.1", "same time"],
  [{ times: ["25:00"] }, "times.0", "Enter a time"],
  [{ date: "2027-02-30" }, "date", "whole date"],
  [{ repeatUntil: "2027-03-06" }, "repeatUntil", "before the start"],
  [{ repeatUntil: "2029-03-08" }, "repeatUntil", "at most 2 years"],
])("a plan with %j is refused at %s, and adds nothing", async (fields, field, words) => {
  const { plan, list, events } = await march();
  await expect(plan(fields)).rejects.toMatchObject({
    status: 422,
    fields: { [field]: expect.stringContaining(words) },
  });
  expect(await list()).toEqual(events);
});

test("an event can't be changed to end before it starts", async () => {
  const { admin, events } = await march();
  await expect(
    admin.updateEvent({ eventId: events[0].id, endsAt: events[0].startsAt }),
  ).rejects.toMatchObject({
    fields: { endsAt: "The end must come after the start." },
  });
});

test("a type's latest events are the services of its last day that wasn't cancelled", async () => {
  const { admin, events, addEvent } = await march({ times: ["09:00", "11:00"] });
  for (const { id } of events.slice(6)) await admin.updateEvent({ eventId: id, cancelled: true });
  await addEvent({ startsAt: "2020-01-01T18:00:00Z" });
  expect(starts((await admin.listLatestEvents()).items)).toEqual(["01T18:00", "21T14:00", "21T16:00"]);
});
