import { execFileSync, spawnSync } from "node:child_process";
import { randomUUID as uuid } from "node:crypto";
import { clientFor } from "@lambkin/server/test/client";
import { queryOnce } from "@lambkin/server/test/databases";
import { newMinistry } from "@lambkin/server/test/ministry";
import sharp from "sharp";
import { expect, test } from "../support/hosting";
import { productionEntry } from "../support/production";

test("a bad setting stops the boot, and is named", () => {
  const env = {
    DATABASE_URL: "mysql://localhost/lambkin",
    MAIL_FROM: "kids@example.org",
    PUBLIC_URL: "https://kids.example.org",
    TRUST_PROXY: "yes",
  };
  const { status, stderr } = spawnSync(process.execPath, [productionEntry], { env, encoding: "utf8" });
  expect(status).toBe(1);
  expect(stderr.match(/^[A-Z_]+/gm)).toEqual(["DATABASE_URL", "SMTP_URL", "TRUST_PROXY"]);
});

test("pages carry security headers, assets are compressed and kept, and a stop is clean", async ({
  hosting,
}) => {
  const server = await hosting.start(await hosting.database());
  const page = await fetch(`${server.url}/families`);
  expect(page.headers.get("content-security-policy")).toContain("default-src 'self'");
  expect(page.headers.get("cache-control")).toBe("no-cache");

  const script = await fetch(server.url + /<script src="([^"]+)"/.exec(await page.text())[1]);
  expect(script.headers.get("cache-control")).toContain("immutable");
  expect(script.headers.get("content-encoding")).toMatch(/gzip|br/);
  await script.arrayBuffer();

  const missing = await fetch(`${server.url}/api/v1/nothing`);
  expect([missing.headers.get("cache-control"), (await missing.json()).code]).toEqual([
    "no-store",
    "not_found",
  ]);
  expect(await server.stop()).toBe(0);
});

test("the sign-in limit follows a forwarded address only behind a trusted proxy", async ({ hosting }) => {
  const database = await hosting.database();
  async function callsLeft({ url }) {
    const call = (address) =>
      fetch(`${url}/api/v1/auth/verify`, { method: "POST", headers: { "x-forwarded-for": address } });
    await call("127.0.0.2");
    return (await call("127.0.0.3")).headers.get("x-ratelimit-remaining");
  }
  const servers = await Promise.all([
    hosting.start(database),
    hosting.start(database, { TRUST_PROXY: "loopback" }),
  ]);
  expect(await Promise.all(servers.map(callsLeft))).toEqual(["298", "299"]);
});

async function contentsOf(database) {
  const tables = await queryOnce(database, "select tablename from pg_tables where schemaname = 'public'");
  return queryOnce(
    database,
    `${tables.map(({ tablename }) => `select t::text from ${tablename} t`).join(" union all ")} order by 1`,
  );
}

function dumpAndRestore(sourceUrl, targetUrl) {
  const dump = execFileSync("pg_dump", ["--format=custom", sourceUrl]);
  execFileSync("pg_restore", ["--no-owner", "--single-transaction", "--dbname", targetUrl], { input: dump });
}

test("a restored database reports a new directory epoch, so that devices download every family again", async ({
  hosting,
}) => {
  const [original, restored] = [await hosting.database(), await hosting.database()];
  const { admin } = await newMinistry(await hosting.start(original));
  dumpAndRestore(original, restored);

  const restoredAdmin = clientFor((await hosting.start(restored)).url, admin.token);
  expect((await restoredAdmin.syncDirectory()).epoch).not.toBe((await admin.syncDirectory()).epoch);
});

test("a dump restores to the very same rows, and a server on it shows the photo", async ({ hosting }) => {
  const [original, restored] = [await hosting.database(), await hosting.database()];
  const ministry = await newMinistry(await hosting.start(original));
  const [kid, photoKey] = [await ministry.addKid("Zoë", { allergies: "Peanuts" }), uuid()];
  await ministry.checkIn(await ministry.addEvent(), [kid]);
  const bytes = await sharp({ create: { width: 400, height: 400, channels: 3, background: "teal" } })
    .jpeg()
    .toBuffer();
  await ministry.admin.setPhoto({ of: "person", ownerId: kid.id, photoKey, bytes });

  dumpAndRestore(original, restored);

  expect(await contentsOf(restored)).toEqual(await contentsOf(original));
  const onRestored = clientFor((await hosting.start(restored)).url, ministry.admin.token);
  expect(await onRestored.getPhoto({ photoKey })).toEqual(await ministry.admin.getPhoto({ photoKey }));
});
