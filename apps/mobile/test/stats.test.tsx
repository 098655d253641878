import { randomUUID as uuid } from "node:crypto";
import { fireEvent, screen } from "@testing-library/react-native";
import { launch, newMinistry, settle, tap } from "./support/app";

/** Four Sundays up to 10 January 2027. Mia missed the third, and Eli none. */
async function fourSundays() {
  jest.setSystemTime(new Date("2027-01-11T18:00:00Z"));
  const { server, admin } = await newMinistry();
  const [eventTypeId, roomId] = [uuid(), uuid()];
  const [mia, eli] = ["Mia", "Eli"].map((first) => ({ id: uuid(), kind: "kid", first, last: "Alvarez" }));
  await admin.addEventType({ id: eventTypeId, name: "Sunday" });
  await admin.addRoom({ id: roomId, name: "Loft" });
  await admin.addFamily({ id: uuid(), people: [mia, eli] });

  for (const date of ["2026-12-20", "2026-12-27", "2027-01-03", "2027-01-10"]) {
    const id = uuid();
    await admin.addEvent({
      id,
      eventTypeId,
      roomIds: [roomId],
      startsAt: `${date}T15:00:00Z`,
      endsAt: `${date}T16:00:00Z`,
    });
    const kids = (date === "2027-01-03" ? [eli] : [mia, eli]).map((kid) => ({ personId: kid.id, roomId }));
    await admin.checkIn({ id: uuid(), eventId: id, kids });
  }
  return { server, admin };
}

test("a wrongly missed Sunday is corrected offline, and the streak and its export follow", async () => {
  const { server, admin } = await fourSundays();
  const device = await launch(server, { as: admin, path: "stats" });
  await tap(/^Mia Alvarez. Current streak 1. Longest 2/);
  server.offline = true;
  await tap("Change Sun, Jan 3");
  await tap("Came at 9:00 AM");
  await tap("Close");
  expect(await screen.findByRole("button", { name: /^Mia Alvarez. Current streak 4/ })).toBeOnTheScreen();

  await tap("Export CSV");
  expect(device.files.share).toHaveBeenCalledWith({
    name: "streaks-sunday-2026-10-20-to-2027-01-11.csv",
    contentType: "text/csv",
    contents: expect.stringContaining("Mia,Alvarez,,4,4,4,4,2027-01-10,No,4,1,1,1,1"),
  });
});

test("a check-in can't be removed from Streaks while the kid may be awaiting pickup", async () => {
  const { server, admin } = await fourSundays();
  jest.setSystemTime(new Date("2027-01-10T16:05:00Z"));
  await launch(server, { as: admin, path: "stats" });
  await tap(/^Mia Alvarez/);
  await tap("Change Sun, Jan 10");
  expect(await screen.findByRole("button", { name: "Open the 9:00 AM event" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Wasn't there/ })).toBeNull();
});

test("touching the trend chart gives that week's figure", async () => {
  const { server, admin } = await fourSundays();
  await launch(server, { as: admin, path: "stats?tab=trends" });
  const chart = await screen.findByRole("img", { name: /week by week/ });
  fireEvent(chart, "layout", { nativeEvent: { layout: { width: 278 } } });
  fireEvent(chart, "responderGrant", { nativeEvent: { locationX: 238 } });
  await settle();
  expect(screen.getByText("Week of Jan 3, 2027: 1 kid")).toBeOnTheScreen();
});

test("next Sunday starts from the last one, and repeats weekly", async () => {
  const { server, admin } = await fourSundays();
  await launch(server, { as: admin, path: "events" });
  await tap("Sunday, January 17, no events");
  await tap("New event");
  await tap("Repeat weekly", "switch");
  await tap("Create event");

  expect(await screen.findByRole("button", { name: "Sunday, January 31, 1 event" })).toBeOnTheScreen();
  expect([...server.db.events.values()].at(-1)).toMatchObject({
    startsAt: "2027-04-11T14:00:00.000Z",
    endsAt: "2027-04-11T15:00:00.000Z",
  });
});
