import { randomUUID as uuid } from "node:crypto";
import { countBy, range, uniq } from "es-toolkit";
import { afterAll, beforeAll, expect, test } from "vitest";
import { createServer } from "..";
import { clientFor } from "../../test/client";
import { kid, newMinistry } from "../../test/ministry";
import { useSite } from "../../test/site";

const site = useSite();
let second;

beforeAll(async () => {
  const { databaseUrl, mailer } = site;
  second = await createServer({ databaseUrl, mailer, publicUrl: site.url, log: { level: "silent" } });
  await second.listen(0, "127.0.0.1");
});
afterAll(() => second.close());

/** Fifty kids, two rooms, and a way to send fifty check-ins at once, half to each server. */
async function lobby(capacity) {
  const ministry = await newMinistry(site);
  const rooms = [await ministry.addRoom({ capacity }), await ministry.addRoom({ name: "Room B", capacity })];
  const { id: eventId } = await ministry.addEvent({ roomIds: rooms.map((room) => room.id) });
  const kids = range(50).map((number) => kid(`Kid ${number}`));
  for (const half of [kids.slice(0, 25), kids.slice(25)]) await ministry.addFamily(half);
  const servers = [site.url, await second.getUrl()].map((url) => clientFor(url, ministry.admin.token));
  return {
    seat: (number, room = 0) => ({ personId: kids[number].id, roomId: rooms[room].id }),
    rows: async () => (await ministry.admin.listAttendance({ eventId })).items,
    atOnce: (buildInput, route = "checkIn") =>
      Promise.all(
        range(50).map((index) => {
          const sendRequest = servers[index % 2][route];
          return sendRequest({ id: uuid(), eventId, ...buildInput(index) }).catch((refusal) => refusal);
        }),
      ),
  };
}

const tally = (answers) => countBy(answers, (answer) => answer.code ?? "admitted");

test("a room of 20 holds exactly 20, each with a code of their own", async () => {
  const { atOnce, seat, rows } = await lobby(20);
  expect(tally(await atOnce((number) => ({ kids: [seat(number)] })))).toEqual({
    admitted: 20,
    room_full: 30,
  });
  const codes = (await rows()).flatMap((row) => row.claimCodes);
  expect([codes.length, uniq(codes).length]).toEqual([20, 20]);
});

test("one kid, sent to two rooms, gets one record", async () => {
  const { atOnce, seat, rows } = await lobby();
  const answers = await atOnce((number) => ({ kids: [seat(0, number % 2)] }));
  expect(tally(answers)).toEqual({ admitted: 1, already_checked_in: 49 });
  expect(await rows()).toHaveLength(1);
});

test("one uuid gets one check-in and 50 like answers", async () => {
  const { atOnce, seat, rows } = await lobby(2);
  const id = uuid();
  const answers = await atOnce(() => ({ id, kids: [seat(0), seat(1)] }));
  expect(answers[0].claimCode).toMatch(/^\d{4}$/);
  expect(answers).toEqual(range(50).map(() => answers[0]));
  expect(await rows()).toMatchObject([{ checkInId: id }, { checkInId: id }]);
});

test("families that name the same kids and rooms in opposite orders never deadlock", async () => {
  const { atOnce, seat, rows } = await lobby();
  const answers = await atOnce((number) => ({
    kids: [seat(number, number % 2), seat(49 - number, 1 - (number % 2))],
  }));
  expect(tally(answers)).toEqual({ admitted: 25, already_checked_in: 25 });
  expect(await rows()).toHaveLength(50);
});

test("one code, presented 50 times at once, releases the kid once", async () => {
  const { atOnce, seat } = await lobby();
  const id = uuid();
  const [{ claimCode }] = await atOnce(() => ({ id, kids: [seat(0)] }));
  const answers = await atOnce(() => ({ claimCode, kids: [seat(0)] }), "checkOut");
  expect(countBy(answers, (answer) => answer.verdict)).toEqual({ released: 1, mismatch: 49 });
});

test("50 concurrent moves fill a room of 20 exactly", async () => {
  const { atOnce, seat, rows } = await lobby(20);
  await atOnce((index) => ({ kids: [seat(index)], overrideCapacity: true }));
  await atOnce((index) => seat(index, 1), "moveKid");
  expect((await rows()).filter((row) => row.roomId === seat(0, 1).roomId)).toHaveLength(20);
});

test("50 concurrent check-ins to a room without a capacity get 50 distinct codes", async () => {
  const { atOnce, seat } = await lobby();
  const answers = await atOnce((index) => ({ kids: [seat(index)] }));
  expect(uniq(answers.map((answer) => answer.claimCode))).toHaveLength(50);
});
