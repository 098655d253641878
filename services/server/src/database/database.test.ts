import { sql } from "drizzle-orm";
import pg from "pg";
import { expect, onTestFinished, test, vi } from "vitest";
import { useSite } from "../../test/site";
import { Database } from "./database";

const site = useSite();

async function collectNotifications(channel) {
  const client = new pg.Client(site.databaseUrl);
  const payloads = [];
  client.on("notification", ({ payload }) => payloads.push(payload));
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`listen ${channel}`);
  return payloads;
}

test("a failed transaction rolls back its first statement", async () => {
  const db = site.server.get(Database);
  const transaction = db.transaction(async () => {
    await db.orm.execute(sql`create table rolled_back ()`);
    throw new Error("abort");
  });
  await expect(transaction).rejects.toThrow("abort");
  expect(await site.query("select from pg_tables where tablename = 'rolled_back'")).toEqual([]);
});

test("a notification is sent only if its transaction commits", async () => {
  const db = site.server.get(Database);
  const payloads = await collectNotifications("commits");
  const transaction = db.transaction(async () => {
    await db.sendNotification("commits", "rolled back");
    throw new Error("abort");
  });
  await expect(transaction).rejects.toThrow("abort");
  await db.transaction(() => db.sendNotification("commits", "committed"));
  await vi.waitUntil(() => payloads.length > 0, 10_000);
  expect(payloads).toEqual(["committed"]);
});

test("a notification's payload keeps its quotes and backslashes", async () => {
  const payloads = await collectNotifications("quoting");
  const expected = String.raw`O'Brien said "hi"; \n`;
  await site.server.get(Database).sendNotification("quoting", expected);
  await vi.waitUntil(() => payloads.length > 0, 10_000);
  expect(payloads).toEqual([expected]);
});
