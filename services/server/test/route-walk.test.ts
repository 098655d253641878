import { routes } from "@lambkin/contract";
import { memoize } from "es-toolkit";
import { expect, test } from "vitest";
import { send } from "./client";
import { newMinistry } from "./ministry";
import { callerAs, everyone } from "./roles";
import { samples } from "./samples";
import { useSite } from "./site";

const site = useSite();

const idsIn = (text) => text.match(/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g) ?? [];

const ministryTables = memoize(() =>
  site.query("select table_name from information_schema.columns where column_name = 'ministry_id'"),
);

/** Every row that a ministry owns, as text. */
async function rowsOf({ id }) {
  const selects = (await ministryTables()).map(
    (it) => `select t::text from ${it.table_name} t where ministry_id = $1`,
  );
  const all = `${selects.join(" union all ")} union all select t::text from ministries t where id = $1 order by 1`;
  return JSON.stringify(await site.query(all, [id]));
}

async function livedIn() {
  const ministry = await newMinistry(site);
  await ministry.checkIn(await ministry.addEvent(), [await ministry.addKid()]);
  return ministry;
}

test("every route has a sample call", () => {
  expect(Object.keys(samples).sort()).toEqual(Object.keys(routes).sort());
});

test("every table but the account's own carries its ministry, and every foreign key includes it", async () => {
  const unscoped =
    await site.query(`select table_name from information_schema.columns where table_schema = 'public'
    group by 1 having not bool_or(column_name = 'ministry_id') order by 1`);
  expect(unscoped.map((it) => it.table_name)).toEqual(["ministries", "sessions", "sign_in_codes"]);

  const loose = await site.query(`select conname from pg_constraint where contype = 'f'
    and connamespace = 'public'::regnamespace and 'sessions'::regclass not in (conrelid, confrelid)
    and pg_get_constraintdef(oid) not like '%ministry_id%'`);
  expect(loose).toEqual([]);
});

test.each(Object.keys(samples))(
  "%s lets in only its callers, and only to their own ministry",
  async (route) => {
    const { by, input: makeInput = () => ({}) } = samples[route];
    const ours = await livedIn();
    const ourCaller = memoize((role) => callerAs[role](site, ours));
    const call = async ({ token }, input) => {
      const response = await send(site.url, { route, input, token });
      return { status: response.status, body: await response.text() };
    };

    const strongest = by.at(-1);
    const input = await makeInput(ours, await ourCaller(strongest), site);
    for (const role of everyone.filter((role) => !by.includes(role))) {
      expect((await call(await ourCaller(role), input)).status, role).toBe(role === "nobody" ? 401 : 403);
    }

    const before = await rowsOf(ours);
    const outsider = await callerAs[strongest](site, await newMinistry(site));
    const answer = await call(outsider, input);
    const sent = JSON.stringify(input);
    expect(answer.status, answer.body).toBeLessThan(500);
    expect(idsIn(answer.body).filter((id) => before.includes(id) && !sent.includes(id))).toEqual([]);
    expect(answer.body).not.toContain("Alvarez");
    expect(await rowsOf(ours)).toBe(before);

    for (const role of by) {
      const caller = await ourCaller(role);
      const { status, body } = await call(caller, await makeInput(ours, caller, site));
      expect(status, `${role}: ${body}`).toBeLessThan(300);
    }
  },
);
