import { setTimeout as sleep } from "node:timers/promises";
import pg from "pg";
import { afterEach, expect, onTestFinished, test, vi } from "vitest";
import { createDatabaseProxy } from "./database-proxy";
import { newEmail, newMinistry } from "./ministry";
import { useSite } from "./site";
import { listenAs } from "./socket";

const databaseProxy = createDatabaseProxy();
const site = useSite({ databaseProxy });

afterEach(async () => {
  databaseProxy.startOutage();
  databaseProxy.endOutage();
  await vi.waitFor(() => site.nobody.health(), 30_000);
});

const inviteStaff = (ministry) => ministry.add("addStaff", { name: "Sam", email: newEmail(), role: "staff" });

test("a request during an outage gets 503, which devices retry", async () => {
  const ministry = await newMinistry(site);
  databaseProxy.startOutage();
  await expect(ministry.addRoom()).rejects.toMatchObject({ status: 503, code: "unavailable" });
  await expect(site.nobody.requestCode({ email: newEmail() })).rejects.toMatchObject({ status: 503 });
  await expect(site.nobody.health()).rejects.toMatchObject({ status: 503 });
});

test("jobs run again after an outage that began during a job", async () => {
  const ministry = await newMinistry(site);
  const send = vi.spyOn(site.mailer, "send").mockImplementationOnce(async () => databaseProxy.startOutage());
  await inviteStaff(ministry).catch(() => {});
  await vi.waitUntil(() => send.mock.calls.length > 0, 30_000);
  // The worker's attempt to mark the job complete must fall inside the outage.
  await sleep(300);
  databaseProxy.endOutage();

  const { email } = await inviteStaff(ministry);
  await expect.poll(() => site.mails.map((mail) => mail.to), { timeout: 30_000 }).toContain(email);
});

test("a half-open LISTEN connection is replaced, and devices are told to refetch", async () => {
  const { admin } = await newMinistry(site);
  const listenerQuery = `select from pg_stat_activity where datname = current_database() and query = 'listen lambkin_changes'`;
  await expect.poll(() => site.query(listenerQuery), { timeout: 30_000 }).toHaveLength(1);
  const socket = await listenAs(site, admin);
  databaseProxy.dropPackets();
  await expect.poll(() => socket.readies, { timeout: 30_000 }).toBe(2);
});

test("writes that wait on a long import give their connections back", async () => {
  const ministry = await newMinistry(site);
  const importer = new pg.Client(site.databaseUrl);
  await importer.connect();
  onTestFinished(() => importer.end());
  await importer.query("select pg_advisory_lock(hashtextextended($1, 0))", [`directory ${ministry.id}`]);

  await expect(ministry.addFamily()).rejects.toMatchObject({ status: 503 });
});
