import { randomInt, randomUUID as uuid } from "node:crypto";
import { specOf } from "@lambkin/contract";
import { cloneDeep, set } from "es-toolkit/compat";
import fc from "fast-check";
import { beforeAll, expect, test } from "vitest";
import { send } from "./client";
import { newMinistry } from "./ministry";
import { callerAs } from "./roles";
import { samples } from "./samples";
import { useSite } from "./site";

const site = useSite();

// A fixed seed keeps the suite steady. SEED=random tries others, and TRIES more of them.
const seed = process.env.SEED === "random" ? randomInt(2 ** 31) : Number(process.env.SEED ?? 2027);
const numRuns = Number(process.env.TRIES ?? 30);

// Each importPeople request starts a worker thread, which compiles its TypeScript under test.
const routeTimeoutMs = numRuns * 6_000;

const secret = "Wilhelmina";
const nested = JSON.parse(`${'{"a":['.repeat(300)}${"]}".repeat(300)}`);
const badValues = [
  ...[
    `${secret}\0`,
    secret.repeat(1_200),
    `${secret}'; --`,
    "%_\\",
    "",
    " ",
    "😀".repeat(45),
    "ﷺ".repeat(90),
  ],
  ...[
    "0000-00-00",
    "0000-01-01",
    "9999-12-31",
    "2027-02-30",
    "1900-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59Z",
  ],
  ...[null, undefined, true, -1, 0, 1.5, 2 ** 31, 1e308, [], [null], {}, nested],
];

beforeAll(async () => {
  const other = await newMinistry(site);
  const [event, kid] = [await other.addEvent(), await other.addKid()];
  badValues.push(uuid(), other.id, event.id, event.eventTypeId, event.roomIds[0], kid.id, kid.familyId, [
    kid.id,
  ]);
});

/** The path to every field of an input, however deep. */
function pathsIn(value, path = []) {
  const parts = value && typeof value === "object" && !ArrayBuffer.isView(value) ? Object.entries(value) : [];
  return parts.flatMap(([key, part]) => [[...path, key], ...pathsIn(part, [...path, key])]);
}

test.each(Object.keys(samples).filter((route) => samples[route].input))(
  "%s answers bad input without a fault",
  async (route) => {
    const ministry = await newMinistry(site);
    const caller = await callerAs[samples[route].by.at(-1)](site, ministry);
    const good = await samples[route].input(ministry, caller, site);
    const paths = [
      ...pathsIn(good),
      ...Object.keys(specOf(route).input(ministry).shape ?? {}).map((key) => [key]),
      ["extra"],
    ];

    for (const [path, value] of fc.sample(
      fc.noBias(fc.tuple(fc.constantFrom(...paths), fc.constantFrom(...badValues))),
      { seed, numRuns },
    )) {
      const response = await send(site.url, {
        route,
        token: caller.token,
        input: set(cloneDeep(good), path, value),
      });
      await response.arrayBuffer();
      expect(
        response.status,
        `seed ${seed}: ${path} = ${JSON.stringify(value)?.slice(0, 60)}\n${site.logLines.at(-1)}`,
      ).toBeLessThan(500);
    }
    expect(site.logLines.splice(0).join()).not.toMatch(
      new RegExp(`${secret}|Alvarez|example\\.org|${caller.token}`),
    );
  },
  routeTimeoutMs,
);
