import { randomUUID as uuid } from "node:crypto";
import { deviceTimeHeader, requestOf } from "@lambkin/contract";
import { expect, test } from "vitest";
import { useSite } from "../../test/site";
import { minutesAgo, sundayMorning } from "../../test/sunday";

const site = useSite();

// No real code holds 666.
const wrongCode = "6660";
const grandma = { name: "Elena Ruiz" };

test("the right code releases siblings one at a time, with nothing to record", async () => {
  const { checkIn, checkOut, rowOf, notes, mia, eli } = await sundayMorning(site);
  const { claimCode } = await checkIn([mia, eli]);
  expect(await checkOut([mia], { claimCode })).toBe("released");
  expect([(await rowOf(mia)).status, (await rowOf(eli)).status]).toEqual(["checked_out", "checked_in"]);
  expect(await checkOut([eli], { claimCode })).toBe("released");
  expect(await notes()).toEqual([]);
});

test("a wrong code releases nobody, and is on record for the event and the kid", async () => {
  const { admin, checkIn, checkOut, rowOf, notes, mia } = await sundayMorning(site);
  await checkIn([mia]);
  expect(await checkOut([mia], { claimCode: wrongCode })).toBe("mismatch");
  expect(await rowOf(mia)).toMatchObject({ status: "checked_in" });
  expect(await notes()).toMatchObject([{ kind: "mismatch", personId: mia.id }]);
  expect((await admin.getKidHistory({ personId: mia.id })).notes).toEqual(await notes());
});

test("without the code the adult must be named, which is recorded once however often it is sent", async () => {
  const { checkIn, checkOut, notes, mia } = await sundayMorning(site);
  await checkIn([mia]);
  expect(await checkOut([mia])).toBe("needs_adult");
  const tap = { id: uuid(), adult: grandma };
  expect(await checkOut([mia], tap)).toBe("released");
  await checkOut([mia], { ...tap, offline: true });
  expect(await notes()).toMatchObject([{ kind: "named_adult", adultName: "Elena Ruiz" }]);
});

test("a barred adult is refused with the right code, picked or typed, and takes no sibling along", async () => {
  const { checkIn, checkOut, bar, rows, notes, mia, eli, marc, rosa } = await sundayMorning(site);
  await bar(mia, { name: "Marc Alvarez", parentId: marc.id });
  const { claimCode } = await checkIn([mia, eli]);

  expect(await checkOut([mia], { claimCode })).toBe("needs_adult");
  expect(await checkOut([eli, mia], { claimCode, adult: { id: marc.id, name: "Dad" } })).toBe("barred");
  expect(await checkOut([mia], { claimCode, adult: { name: "alvarez, MARC" } })).toBe("barred");
  expect((await rows()).map((row) => row.status)).toEqual(["checked_in", "checked_in"]);

  expect(await checkOut([mia], { claimCode, adult: { id: rosa.id, name: "Rosa Alvarez" } })).toBe("released");
  expect((await notes()).map((note) => note.kind)).toEqual(["barred_adult", "barred_adult", "named_adult"]);
});

test("with two tags out, neither code releases the kid without a named adult", async () => {
  const { printed, checkOut, rows, notes, mia } = await sundayMorning(site);
  await printed([mia], { claimCode: "1111" });
  await printed([mia], { claimCode: "2222" });
  expect(await rows()).toMatchObject([{ twoTags: true, claimCodes: ["1111", "2222"] }]);
  for (const claimCode of ["1111", "2222"]) expect(await checkOut([mia], { claimCode })).toBe("needs_adult");
  expect(await checkOut([mia], { claimCode: "2222", adult: grandma })).toBe("released");
  expect((await notes()).map((note) => note.kind)).toEqual(["two_tags", "named_adult"]);
});

test("a check-out made offline stands, and is flagged where the server knew better", async () => {
  const { checkIn, checkOut, bar, rowOf, notes, mia } = await sundayMorning(site);
  const { claimCode } = await checkIn([mia]);
  await bar(mia, { name: "Victor Hale" });
  expect(await checkOut([mia], { claimCode, offline: true })).toBe("released");
  expect(await rowOf(mia)).toMatchObject({ status: "checked_out" });
  expect(await notes()).toMatchObject([{ kind: "doubtful_pickup" }]);
});

test("a check-in that syncs after the kid was collected does not bring them back, the second time either", async () => {
  const { printed, checkOut, rows, mia } = await sundayMorning(site);
  const [came, left, cameAgain, leftAgain] = [50, 40, 30, 20].map(minutesAgo);
  await checkOut([mia], { adult: grandma, at: left });
  await printed([mia], { claimCode: "1111", at: came });
  await checkOut([mia], { adult: grandma, at: leftAgain });
  await printed([mia], { claimCode: "2222", at: cameAgain });
  expect(await rows()).toMatchObject([{ status: "checked_out", checkinAt: came, checkoutAt: leftAgain }]);
});

test("a check-out that syncs after the kid came back leaves them on the room's list", async () => {
  const { printed, checkOut, rowOf, mia } = await sundayMorning(site);
  await printed([mia], { claimCode: "1111", at: minutesAgo(50) });
  await printed([mia], { claimCode: "2222", at: minutesAgo(30) });
  await checkOut([mia], { claimCode: "1111", at: minutesAgo(40), offline: true });
  expect(await rowOf(mia)).toMatchObject({ status: "checked_in" });
});

test("a code that has released a kid is a mismatch the second time", async () => {
  const { checkIn, checkOut, mia } = await sundayMorning(site);
  const { claimCode } = await checkIn([mia]);
  await checkOut([mia], { claimCode });
  expect(await checkOut([mia], { claimCode })).toBe("mismatch");
});

test("a check-out that is resent after the kid returned changes and records nothing", async () => {
  const { checkIn, checkOut, rowOf, notes, mia } = await sundayMorning(site);
  const request = { id: uuid(), claimCode: (await checkIn([mia])).claimCode };
  await checkOut([mia], request);
  await checkIn([mia]);
  await checkOut([mia], { ...request, offline: true });
  expect(await rowOf(mia)).toMatchObject({ status: "checked_in" });
  expect(await notes()).toEqual([]);
});

test("an offline return that syncs before its check-out keeps the kid in, and invalidates the used code", async () => {
  const { checkIn, checkOut, rowOf, mia } = await sundayMorning(site);
  const { id: checkInId, claimCode } = await checkIn([mia], { at: minutesAgo(50) });
  await checkIn([mia], { at: minutesAgo(30), offline: true });
  expect(await rowOf(mia)).toMatchObject({ checkInId });
  await checkOut([mia], { claimCode, at: minutesAgo(40), offline: true });
  expect(await rowOf(mia)).toMatchObject({ status: "checked_in", claimCodes: [] });
});

test("a code that an offline kiosk also printed for another family needs a named adult", async () => {
  const { ministry, checkIn, printed, checkOut, mia } = await sundayMorning(site);
  const { claimCode } = await checkIn([mia]);
  const otherKid = await ministry.addKid("Owen");
  await printed([otherKid], { claimCode });
  expect(await checkOut([mia], { claimCode })).toBe("needs_adult");
  expect(await checkOut([otherKid], { claimCode })).toBe("needs_adult");
});

test("an offline check-out applies to the siblings that still exist", async () => {
  const { checkIn, checkOut, rowOf, mia } = await sundayMorning(site);
  const { claimCode } = await checkIn([mia]);
  await checkOut([mia, { id: uuid() }], { claimCode, offline: true });
  expect(await rowOf(mia)).toMatchObject({ status: "checked_out" });
});

test.each([-180, 180])(
  "a tap is put at its true time when the device's clock is %i minutes out",
  async (error) => {
    const { admin, eventId, seats, checkIn, rowOf, mia } = await sundayMorning(site);
    const { claimCode } = await checkIn([mia], { at: minutesAgo(50) });
    const input = { id: uuid(), eventId, kids: seats([mia]), claimCode, at: minutesAgo(error + 20) };
    const { path, headers, ...request } = requestOf({ route: "checkOut", input, token: admin.token });
    await fetch(site.url + path, {
      ...request,
      headers: { ...headers, [deviceTimeHeader]: minutesAgo(error) },
    });
    expect(Math.round((Date.now() - Date.parse((await rowOf(mia)).checkoutAt)) / 600_000)).toBe(2);
  },
);
