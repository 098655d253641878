import { randomUUID as uuid } from "node:crypto";
import { parse } from "csv-parse/sync";
import { omit, sortBy } from "es-toolkit";
import fc from "fast-check";
import { unzipSync } from "fflate";
import { expect, test, vi } from "vitest";
import { send } from "../../../test/client";
import { kid, newMinistry, parent } from "../../../test/ministry";
import { plainPhoto } from "../../../test/pictures";
import { useSite } from "../../../test/site";

vi.mock("../imports/read-off-thread", async () => ({
  readOffThread: (await import("../imports/reading/read-file")).readFile,
}));

const site = useSite();

const zipOf = async ({ admin }, input) => unzipSync((await admin.exportEverything(input)).bytes);
const rowsOf = (file) => parse(Buffer.from(file), { bom: true, columns: true });

test("holds this ministry's records in its own time, with photos, and nothing of another's", async () => {
  await (await newMinistry(site)).addKid("Stranger");
  const ministry = await newMinistry(site);
  const { admin, add } = ministry;
  const [, mia] = (
    await ministry.addFamily([parent("Rosa", { phone: "6155550142" }), kid("Mia", { grade: -1 })])
  ).people;
  const { photoKey } = await admin.setPhoto({
    photoKey: uuid(),
    of: "person",
    ownerId: mia.id,
    bytes: await plainPhoto(),
  });
  await ministry.checkIn(await ministry.addEvent({ startsAt: "2024-03-07T01:00:00Z" }), [mia]);
  await add("addMoment", { kidId: mia.id, type: "prayer", body: "=1+1", happenedOn: "2024-03-06" });
  const group = await add("addGroup", { name: "Camp", kind: "managed", audience: "kids" });
  const item = await add("addChecklistItem", { groupId: group.id, title: "Form" });
  await admin.setTick({ itemId: item.id, personId: mia.id, done: true });

  const zip = await zipOf(ministry);
  const photo = `photos/${photoKey}.jpg`;
  expect(rowsOf(zip["people.csv"])).toMatchObject([
    { Phone: "(615) 555-0142" },
    { Grade: "Pre-K", Photo: photo },
  ]);
  expect(rowsOf(zip["attendance.csv"])).toMatchObject([
    { "Event type": "Sunday", Starts: "2024-03-06 19:00", Room: "Room A", Kid: "Mia Alvarez" },
  ]);
  expect(rowsOf(zip["moments.csv"])).toMatchObject([
    { Date: "2024-03-06", Text: "'=1+1", By: "Hannah Reed" },
  ]);
  expect(rowsOf(zip["checklists.csv"])).toMatchObject([{ Group: "Camp", Item: "Form", Done: "Yes" }]);
  expect(Buffer.from(zip[photo])).toEqual((await admin.getPhoto({ photoKey })).bytes);
  expect(Object.keys(await zipOf(ministry, { photos: false }))).toEqual(
    Object.keys(zip).filter((it) => it !== photo),
  );
});

/** The first photo fills the socket's buffers, so the export waits at the second until it is read or cancelled. */
async function createAdminWithLargeExport() {
  const { admin, addKid, id } = await newMinistry(site);
  for (const kid of [await addKid("Mia"), await addKid("Eli")]) {
    await site.query(
      `insert into photos (ministry_id, person_id, "full", thumbnail) values ($1, $2, repeat('x', 20000000)::bytea, '')`,
      [id, kid.id],
    );
  }
  return admin;
}

test("a third concurrent download is rejected until one ends", async () => {
  const admin = await createAdminWithLargeExport();
  const startDownload = () => send(site.url, { route: "exportEverything", token: admin.token });
  const downloads = [await startDownload(), await startDownload()];
  await expect(admin.exportEverything({ photos: false })).rejects.toMatchObject({ status: 429 });

  for (const { body } of downloads) await body.cancel();
  await vi.waitFor(() => admin.exportEverything({ photos: false }), { timeout: 20_000 });
});

test("a download that is dropped gives its connection back", async () => {
  const admin = await createAdminWithLargeExport();
  const exports = () =>
    site.query(
      "select from pg_stat_activity where datname = current_database() and query like 'fetch 10 from %'",
    );
  const response = await send(site.url, { route: "exportEverything", token: admin.token });
  await expect.poll(exports, { timeout: 20_000 }).toHaveLength(1);
  await response.body.cancel();
  await expect.poll(exports, { timeout: 20_000 }).toHaveLength(0);
});

const awkward = fc.constantFrom(
  ..."'\"=+-@,;|() \t\n",
  "None",
  "Total",
  "N/A",
  "Zoë",
  "李",
  "😀",
  "3/4",
  "0",
  "x",
);
const text = fc.string({ unit: fc.oneof(awkward, fc.string({ maxLength: 3 })), maxLength: 6 });
const name = text.filter((it) => it.trim() !== "");
const maybe = (arbitrary) => fc.option(arbitrary, { freq: 3 });
const phone = fc.constantFrom("615-555-0142", "629-555-0101", "+44 20 7946 0958", "+1 416 555 0199");

const person = fc.record({
  kind: fc.constantFrom("kid", "parent"),
  first: fc.oneof(name, fc.constant("Sam")),
  last: fc.oneof(name, fc.constant("Lee")),
  birthdate: maybe(
    fc
      .date({ min: new Date("1900-01-01"), max: new Date("2024-12-31"), noInvalidDate: true })
      .map((it) => it.toJSON().slice(0, 10)),
  ),
  gender: maybe(fc.constantFrom("m", "f")),
  grade: maybe(fc.integer({ min: -1, max: 12 })),
  ...{ school: maybe(text), allergies: maybe(text), specialNeeds: maybe(text), phone: maybe(phone) },
  email: maybe(fc.constantFrom("rosa@example.org", "o'brien+kids@example.org", "-x@example.org")),
  noTexts: fc.boolean(),
  tags: fc.subarray([0, 1, 2]),
});
const family = fc.record({
  ...{ address: maybe(text), emergencyName: maybe(text), emergencyPhone: maybe(phone) },
  archived: fc.constantFrom(false, false, true),
  people: fc.array(person, { minLength: 1, maxLength: 5 }),
});

/** Everything about the families but their ids. */
async function contentsOf({ admin }) {
  const { tags } = await admin.getSetup();
  const families = (await admin.syncDirectory()).items.map((it) => ({
    ...omit(it, ["id"]),
    people: it.people.map(({ id, familyId, tagIds, ...rest }) => ({
      ...rest,
      tags: tags.flatMap((tag) => (tagIds.includes(tag.id) ? tag.name : [])).sort(),
    })),
  }));
  return sortBy(families, [(it) => JSON.stringify(it)]);
}

test("random families come through export and import unchanged", async () => {
  const unchanged = fc.asyncProperty(
    fc.array(family, { minLength: 1, maxLength: 12, size: "max" }),
    fc.tuple(text, text, text),
    async (families, tagNames) => {
      const [from, to] = [await newMinistry(site), await newMinistry(site)];
      const tags = await Promise.all(tagNames.map((it, at) => from.addTag(`${it}${at}${it}`)));
      for (const { people, archived, ...home } of families) {
        const members = people.map((it) => ({ ...it, id: uuid(), tagIds: it.tags.map((at) => tags[at].id) }));
        await from.admin.archiveFamily({ id: (await from.addFamily(members, home)).id, archived });
      }

      const file = { bytes: (await zipOf(from))["people.csv"], commit: true };
      const before = await contentsOf(from);
      expect((await to.admin.importPeople(file)).warnings).toEqual([]);
      expect(await contentsOf(to)).toEqual(before);
      await from.admin.importPeople(file);
      expect(await contentsOf(from)).toEqual(before);
    },
  );
  await fc.assert(unchanged, { seed: 2027, numRuns: 15, endOnFailure: true });
}, 180_000);
