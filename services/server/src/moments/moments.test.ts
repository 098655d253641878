import { randomUUID as uuid } from "node:crypto";
import { routes } from "@lambkin/contract";
import { range } from "es-toolkit";
import { expect, test } from "vitest";
import { send } from "../../test/client";
import { kid, newMinistry, parent } from "../../test/ministry";
import { useSite } from "../../test/site";

const site = useSite();

async function withKids() {
  const ministry = await newMinistry(site);
  const family = await ministry.addFamily([parent("Rosa"), kid("Zoë", { last: "O’Brien" }), kid("Eli")]);
  const [rosa, zoe, eli] = family.people;
  const sam = await ministry.addStaff();
  async function write(body, fields = {}, author = sam.client) {
    const moment = { id: uuid(), kidId: zoe.id, type: "other", happenedOn: "2024-03-03", body, ...fields };
    await author.addMoment(moment);
    return moment;
  }
  const find = async (filter, reader = ministry.admin) =>
    (await reader.searchMoments(filter)).items.map(({ body }) => body);
  return { ministry, rosa, zoe, eli, sam, write, find };
}

test("each word may be part of the text, the kid's name or the author's", async () => {
  const { ministry, zoe, eli, write, find } = await withKids();
  await write("Wants to be Baptized");
  await write("Saw a baptism", { kidId: eli.id, happenedOn: "2024-03-10" }, ministry.admin);

  expect(await find({ search: "bapt" })).toEqual(["Saw a baptism", "Wants to be Baptized"]);
  expect(await find({ search: "zoe obrien BAPT" })).toEqual(["Wants to be Baptized"]);
  expect(await find({ search: "hannah" })).toEqual(["Saw a baptism"]);
  expect(await find({ search: "rosa" })).toEqual([]);

  await ministry.admin.updatePerson({ id: zoe.id, first: "Zora" });
  expect(await find({ search: "zora" })).toEqual(["Wants to be Baptized"]);
  expect(await find({ search: "zoe" })).toEqual([]);
});

test("%, _, backslashes and quotes search as text", async () => {
  const { write, find } = await withKids();
  const bodies = {
    "%": "100% sure",
    _: "snake_case",
    "\\": "up\\down",
    '"yes"': 'Said "yes"',
    "can't": "Can’t swim",
  };
  for (const body of [...Object.values(bodies), "Said yes"]) await write(body);
  for (const [search, body] of Object.entries(bodies)) expect(await find({ search })).toEqual([body]);
});

test.each(["3.16", "555-0142", "12 25"])(
  "the numeric search %s is not normalized as a phone number",
  async (search) => {
    const { write, find } = await withKids();
    const { body } = await write("Recited John 3.16 on 12/25. Call 555-0142.");
    expect(await find({ search })).toEqual([body]);
  },
);

test("filters narrow by kid, author, type and dates, with both ends included", async () => {
  const { ministry, eli, sam, write, find } = await withKids();
  await write("first", { happenedOn: "2024-03-01" }, ministry.admin);
  await write("second", { happenedOn: "2024-03-02", type: "prayer" });
  await write("third", { happenedOn: "2024-03-03", kidId: eli.id });

  expect(await find({ kidId: eli.id })).toEqual(["third"]);
  expect(await find({ authorId: sam.id })).toEqual(["third", "second"]);
  expect(await find({ type: "prayer" })).toEqual(["second"]);
  expect(await find({ from: "2024-03-01", to: "2024-03-02" })).toEqual(["second", "first"]);
});

test("pages neither skip nor repeat moments written at the same instant", async () => {
  const { ministry, write } = await withKids();
  await Promise.all(range(57).map((number) => write(`Note ${number}`)));
  await site.query("update moments set created_at = '2024-03-03T15:00Z' where ministry_id = $1", [
    ministry.id,
  ]);

  const first = await ministry.admin.searchMoments({});
  const second = await ministry.admin.searchMoments({ cursor: first.nextCursor });
  expect([first.beyond, second.beyond, second.nextCursor]).toEqual([7, 0, null]);
  expect(new Set([...first.items, ...second.items].map(({ body }) => body)).size).toBe(57);
  await expect(ministry.admin.searchMoments({ cursor: "x_y" })).rejects.toMatchObject({ status: 422 });
});

test("another volunteer cannot reach a sensitive moment by any route", async () => {
  const { ministry, zoe, sam, write, find } = await withKids();
  const { client: other } = await ministry.addStaff({ name: "Priya Raman", canText: true });
  await write("Loves horses");
  const secret = await write("Parents are separating", {
    sensitive: true,
    type: "prayer",
    happenedOn: "2024-03-10",
  });
  await sam.client.saveConnection({ kidId: zoe.id, memberId: sam.id });

  for (const [route, { method }] of Object.entries(routes)) {
    for (const id of method === "GET" ? [secret.id, zoe.id] : []) {
      const input = { id, kidId: zoe.id, personId: zoe.id };
      const answer = await (await send(site.url, { route, input, token: other.token })).text();
      expect(answer, route).not.toMatch(new RegExp(`separating|2024-03-10|${secret.id}`));
    }
  }
  expect(await find({ search: "separating" }, other)).toEqual([]);
  await expect(other.updateMoment({ id: secret.id, sensitive: false })).rejects.toMatchObject({
    status: 404,
  });
  await other.deleteMoment({ id: secret.id });

  await Promise.all(range(50).map(() => write("Newer", { happenedOn: "2024-04-07" })));
  expect((await other.latestMoments()).beyond).toBe(1);
  for (const reader of [sam.client, ministry.admin]) {
    expect((await reader.latestMoments()).beyond).toBe(2);
    expect(await find({ search: "separating" }, reader)).toEqual([secret.body]);
  }
  expect(site.logLines.join()).not.toContain("separating");
});

test("only its author or an admin changes a moment, and search follows the change", async () => {
  const { ministry, sam, write, find } = await withKids();
  const { client: other } = await ministry.addStaff();
  const { id } = await write("Likes cats");

  await expect(other.updateMoment({ id, body: "Mine" })).rejects.toMatchObject({ status: 403 });
  await expect(other.deleteMoment({ id })).rejects.toMatchObject({ status: 403 });
  await sam.client.updateMoment({ id, body: "Likes dogs" });
  await ministry.admin.updateMoment({ id, type: "conversation" });
  expect([await find({ search: "cats" }), await find({ search: "dogs", authorId: sam.id })]).toEqual([
    [],
    ["Likes dogs"],
  ]);
  await ministry.admin.deleteMoment({ id });
  expect(await find({})).toEqual([]);
});

test("a moment needs a kid, some text and a day that has come", async () => {
  const { rosa, write } = await withKids();
  await expect(write("Hello", { kidId: rosa.id })).rejects.toThrow("Choose a kid");
  await expect(write("  ")).rejects.toThrow("Write down what happened");
  await expect(write("x".repeat(10_001))).rejects.toThrow("10,000 characters");
  await expect(write("Hello", { happenedOn: "2199-01-01" })).rejects.toThrow("in the future");
});

test("volunteers connect only themselves, and a connection holds one note and the kid's last moment", async () => {
  const { ministry, zoe, eli, sam, write } = await withKids();
  const priya = await ministry.addStaff({ name: "Priya Raman" });
  const [his, hers] = [
    { kidId: zoe.id, memberId: sam.id },
    { kidId: eli.id, memberId: priya.id },
  ];
  const listed = async () => (await sam.client.listConnections()).items;
  await write("Newest", { type: "prayer", happenedOn: "2024-03-10" });
  await write("Older");

  await sam.client.saveConnection({ ...his, note: "Choir" });
  await sam.client.saveConnection({ ...his, note: "Soccer" });
  await ministry.admin.saveConnection(hers);
  await expect(sam.client.saveConnection(hers)).rejects.toMatchObject({ status: 403 });
  await expect(sam.client.removeConnection(hers)).rejects.toMatchObject({ status: 403 });
  expect(await listed()).toEqual([
    {
      ...his,
      note: "Soccer",
      lastMoment: { type: "prayer", happenedOn: "2024-03-10", sensitive: false, body: "Newest" },
    },
    { ...hers, note: null, lastMoment: null },
  ]);

  await sam.client.removeConnection(his);
  await site.query("update members set status = 'disabled' where id = $1", [priya.id]);
  expect(await listed()).toEqual([]);
});

test("connecting an already connected pair without a note keeps the stored note", async () => {
  const { ministry, zoe, sam } = await withKids();
  const pair = { kidId: zoe.id, memberId: sam.id };
  await ministry.admin.saveConnection({ ...pair, note: "Ask about soccer" });
  await sam.client.saveConnection(pair);
  expect((await sam.client.listConnections()).items).toMatchObject([{ note: "Ask about soccer" }]);
});

test("saving a blank note clears the stored note", async () => {
  const { zoe, sam } = await withKids();
  const pair = { kidId: zoe.id, memberId: sam.id };
  await sam.client.saveConnection({ ...pair, note: "Ask about soccer" });
  await sam.client.saveConnection({ ...pair, note: "" });
  expect((await sam.client.listConnections()).items).toMatchObject([{ note: null }]);
});
