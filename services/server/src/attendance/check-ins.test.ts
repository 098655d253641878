import { randomUUID as uuid } from "node:crypto";
import { allClaimCodes } from "@lambkin/domain";
import { expect, test } from "vitest";
import { useSite } from "../../test/site";
import { minutesAgo, sundayMorning } from "../../test/sunday";

const site = useSite();

test("siblings share one code, a replay gets it again, and a second check-in never sees it", async () => {
  const { checkIn, rows, mia, eli } = await sundayMorning(site);
  const { id, claimCode } = await checkIn([mia, eli]);
  expect(claimCode).toMatch(/^\d{4}$/);
  expect(await checkIn([mia, eli], { id })).toMatchObject({ claimCode });
  await expect(checkIn([mia])).rejects.toMatchObject({ status: 409, code: "already_checked_in" });
  expect(await rows()).toMatchObject([{ claimCodes: [claimCode] }, { claimCodes: [claimCode] }]);
});

test("a full room answers for each kid, and a leader's override is recorded", async () => {
  const { checkIn, rowOf, notes, mia, eli, nook, admin } = await sundayMorning(site);
  const { kids } = await checkIn([mia, eli], { roomId: nook.id });
  expect(kids.map((kid) => kid.outcome)).toEqual(["admitted", "room_full"]);
  await expect(checkIn([eli], { roomId: nook.id })).rejects.toMatchObject({ status: 409, code: "room_full" });

  await checkIn([eli], { roomId: nook.id, overrideCapacity: true });
  expect(await rowOf(eli)).toMatchObject({ overCapacity: true });
  const memberId = (await admin.getAccount()).current.member.id;
  expect(await notes()).toMatchObject([{ kind: "override", personId: eli.id, roomId: nook.id, memberId }]);
});

test("staff take no place in a room, and a kid who left frees theirs and is counted once on return", async () => {
  const { ministry, admin, eventId, checkIn, checkOut, rows, mia, nook } = await sundayMorning(site);
  const helper = await ministry.addStaff({ email: null });
  await admin.startServing({ eventId, memberId: helper.id, roomId: nook.id });
  const first = await checkIn([mia], { roomId: nook.id });
  await checkOut([mia], { claimCode: first.claimCode });
  const second = await checkIn([mia], { roomId: nook.id });

  expect(await rows()).toMatchObject([
    { memberId: helper.id, claimCodes: [], firstTime: false },
    { personId: mia.id, status: "checked_in", claimCodes: [second.claimCode], firstTime: true },
  ]);
  expect(await checkOut([mia], { claimCode: first.claimCode })).toBe("mismatch");
});

test("a staff member serves in one room at a time, and can leave or be taken off", async () => {
  const { ministry, admin, eventId, rows, hall, nook } = await sundayMorning(site);
  const duty = { eventId, memberId: (await ministry.addStaff()).id };
  await admin.startServing({ ...duty, roomId: hall.id });
  await admin.startServing({ ...duty, roomId: nook.id });
  await admin.stopServing(duty);
  expect(await rows()).toMatchObject([{ roomId: nook.id, status: "checked_out" }]);
  await admin.stopServing({ ...duty, undo: true });
  expect(await rows()).toEqual([]);
});

test("a printed check-in is kept over capacity at the time of its tap, and is incoming until it arrives", async () => {
  const { admin, eventId, checkIn, printed, rowOf, notes, mia, eli, nook } = await sundayMorning(site);
  await checkIn([mia], { roomId: nook.id });
  const at = minutesAgo(20);
  await printed([eli], { roomId: nook.id, claimCode: "6660", at });
  expect(await rowOf(eli)).toMatchObject({
    via: "kiosk",
    checkinAt: at,
    arrivedAt: null,
    overCapacity: true,
  });
  expect(await notes()).toMatchObject([{ kind: "over_capacity", memberId: null, at }]);

  await admin.markArrived({ eventId, personId: eli.id });
  expect((await rowOf(eli)).arrivedAt).not.toBeNull();
});

test("a check-in made offline has no code, and is not refused for a full room or a kid already in", async () => {
  const { checkIn, rowOf, mia, eli, nook } = await sundayMorning(site);
  const { claimCode } = await checkIn([mia], { roomId: nook.id });
  await checkIn([mia], { offline: true });
  await checkIn([eli], { roomId: nook.id, offline: true });
  expect(await rowOf(mia)).toMatchObject({ roomId: nook.id, claimCodes: [claimCode], twoTags: false });
  expect(await rowOf(eli)).toMatchObject({ claimCodes: [], overCapacity: true });
});

test("the server never draws a code that a kiosk owns", async () => {
  const { ministry, checkIn, mia, eli } = await sundayMorning(site);
  await site.query(
    `insert into kiosk_codes (ministry_id, kiosk_id, code)
     select ministry_id, id, unnest($2::text[]) from kiosks where ministry_id = $1 on conflict do nothing`,
    [ministry.id, allClaimCodes().filter((code) => code >= "0200")],
  );
  for (const kid of [mia, eli]) expect((await checkIn([kid])).claimCode).toMatch(/^0[01]/);
});

test("an undo is recorded, outlasts a replay, and leaves another device's check-in alone", async () => {
  const { admin, eventId, checkIn, rows, notes, mia } = await sundayMorning(site);
  const { id } = await checkIn([mia]);
  await admin.undoCheckIn({ eventId, personId: mia.id, checkInId: uuid() });
  await admin.undoCheckIn({ eventId, personId: mia.id, at: minutesAgo(5) });
  expect(await rows()).toHaveLength(1);

  await admin.undoCheckIn({ eventId, personId: mia.id, checkInId: id });
  await checkIn([mia], { id });
  expect(await rows()).toEqual([]);
  expect(await notes()).toMatchObject([{ kind: "undo", personId: mia.id }]);
});

test("undoing a return restores the earlier stay and its check-out", async () => {
  const { admin, eventId, checkIn, checkOut, printed, rowOf, mia, nook } = await sundayMorning(site);
  await printed([mia], { claimCode: "1111", at: minutesAgo(50) });
  await checkOut([mia], { claimCode: "1111", at: minutesAgo(10) });
  const expected = await rowOf(mia);

  const { id: checkInId } = await checkIn([mia], { roomId: nook.id });
  await admin.undoCheckIn({ eventId, personId: mia.id, checkInId });
  expect(await rowOf(mia)).toEqual(expected);
});

test("a sibling sent later under the same id joins the check-in and its code", async () => {
  const { checkIn, rowOf, mia, eli } = await sundayMorning(site);
  const { id, claimCode } = await checkIn([mia]);
  await checkIn([eli], { id });
  expect(await rowOf(eli)).toMatchObject({ checkInId: id, claimCodes: [claimCode] });
});

test("a move keeps the code, respects the new room's capacity, and is recorded", async () => {
  const { admin, eventId, checkIn, rowOf, notes, mia, eli, nook } = await sundayMorning(site);
  const { claimCode } = await checkIn([mia, eli]);
  const move = (kid, fields) => admin.moveKid({ eventId, personId: kid.id, roomId: nook.id, ...fields });
  await move(mia);
  await expect(move(eli)).rejects.toMatchObject({ code: "room_full" });
  await move(eli, { overrideCapacity: true });

  expect(await rowOf(eli)).toMatchObject({ roomId: nook.id, claimCodes: [claimCode], overCapacity: true });
  expect((await notes()).map((note) => note.kind).sort()).toEqual(["move", "move", "override"]);
});

test("attendance entered days later ignores capacity, and shows in history at the event's start", async () => {
  const { ministry, admin, eventId, checkIn, rowOf, mia, eli, nook } = await sundayMorning(site);
  await checkIn([mia]);
  const past = await ministry.addEvent({ startsAt: minutesAgo(7 * 24 * 60), roomIds: [nook.id] });
  await ministry.checkIn(past, [eli, mia], { withoutCode: true });

  expect((await admin.getKidHistory({ personId: mia.id })).visits).toMatchObject([
    { eventId },
    { eventId: past.id, checkinAt: past.startsAt, checkoutAt: null },
  ]);
  expect(await rowOf(mia)).toMatchObject({ firstTime: false });
});

test("a parent, a room outside the event and a cancelled event admit nobody", async () => {
  const { ministry, admin, eventId, checkIn, rows, mia, rosa } = await sundayMorning(site);
  const elsewhere = await ministry.addRoom({ name: "Loft" });
  await expect(checkIn([mia, rosa])).rejects.toMatchObject({ status: 404 });
  await expect(checkIn([mia], { roomId: elsewhere.id })).rejects.toMatchObject({ status: 404 });
  await admin.updateEvent({ eventId, cancelled: true });
  await expect(checkIn([mia])).rejects.toMatchObject({ status: 409 });
  expect(await rows()).toEqual([]);
});
