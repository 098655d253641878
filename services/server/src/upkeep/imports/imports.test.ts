import { randomUUID as uuid } from "node:crypto";
import { limits } from "@lambkin/domain";
import { keyBy, range } from "es-toolkit";
import { expect, test, vi } from "vitest";
import { sampleNames, sampleText } from "../../../test/imports";
import { kid, newMinistry, parent } from "../../../test/ministry";
import { useSite } from "../../../test/site";

// From source, a thread takes seconds to start. The route walk and the browser tests go through the real one.
vi.mock("./read-off-thread", async () => ({ readOffThread: (await import("./reading/read-file")).readFile }));

const site = useSite();
const nobody = { families: 0, kids: 0, parents: 0, archived: 0 };

async function setUp() {
  const ministry = await newMinistry(site);
  const families = async () => (await ministry.admin.syncDirectory()).items;
  return {
    ...ministry,
    families,
    people: async () =>
      keyBy(
        (await families()).flatMap((it) => it.people),
        (it) => it.first,
      ),
    send: (file, options) =>
      ministry.admin.importPeople({ bytes: Buffer.from(file), commit: true, ...options }),
  };
}

test("a preview saves nothing, and the commit saves what it showed without inviting anyone", async () => {
  const { send, families, people } = await setUp();
  const added = { families: 2, kids: 3, parents: 3, archived: 2 };
  expect(await send(sampleText("planning-center"), { commit: false })).toMatchObject({
    committed: false,
    added,
    preview: [{}, {}],
  });
  expect(await families()).toEqual([]);

  expect(await send(sampleText("planning-center"))).toMatchObject({ committed: true, added, warnings: [] });
  expect(await people()).toMatchObject({
    Rosa: { phone: "+16155550142", email: "rosa@example.org", portal: "off", archived: false },
    Sofia: { birthdate: "2018-03-14", grade: 3, allergies: "Peanuts, sesame" },
    Zoë: { archived: true },
  });
  expect((await families()).map((it) => it.archived).sort()).toEqual([false, true]);
});

test("the same people add nobody, from the same file or from any other system's", async () => {
  const { send, families } = await setUp();
  await send(sampleText("hand-made"));
  for (const name of sampleNames) expect((await send(sampleText(name))).added, name).toEqual(nobody);
  expect(await families()).toHaveLength(2);
});

test("two imports at once of a file with nothing but names add each person once", async () => {
  const { send, families } = await setUp();
  await Promise.all([1, 2].map(() => send("Name\nEmma Smith\nEmma Smith\nEli Park")));
  expect(await families()).toHaveLength(3);
});

test("fills blanks and adds a sibling, but changes nothing that a record holds", async () => {
  const { send, addFamily, admin, people } = await setUp();
  const { id } = await addFamily([
    parent("Rosa", { phone: "615-555-0142" }),
    kid("Mia", { allergies: "Peanuts", grade: 3 }),
    kid("Eli", { allergies: "Eggs" }),
    kid("Leo"),
  ]);
  const report = await send(`Name,Grade,Allergies,Tags,Mom,Mom Phone,Address
    Mia Alvarez,4,,"Choir, choir",Rosa,6155550142,48 Orchard Lane
    Eli Alvarez,1,Milk,,Rosa,6155550142,
    Leo Alvarez,,Soy,,Rosa,6155550142,
    Ana Alvarez,K,None,,Rosa,6155550142,`);

  expect(report).toMatchObject({
    added: { ...nobody, kids: 1 },
    filled: { families: 1, people: 3 },
    unchangedPeople: 1,
  });
  expect(report.warnings).toEqual([{ row: 3, message: expect.stringMatching(/Eggs.*Milk/) }]);
  const { tags } = await admin.getSetup();
  const { Mia, Eli, Leo, Ana } = await people();
  expect([Mia, Eli, Leo, Ana]).toMatchObject([
    { grade: 3, allergies: "Peanuts", tagIds: tags.map((it) => it.id) },
    { grade: 1, allergies: "Eggs" },
    { grade: null, allergies: "Soy" },
    { grade: 0, allergies: null, familyId: id },
  ]);
  expect(tags).toMatchObject([{ name: "Choir" }]);
  expect((await admin.listCareChanges({ id: Leo.id })).items).toMatchObject([{ before: null, after: "Soy" }]);
});

test("a namesake with other parents is another kid", async () => {
  const { send, addFamily } = await setUp();
  await addFamily([parent("Rosa", { phone: "615-555-0142" }), kid("Mia")]);
  const { added } = await send("Name,Mom,Phone\nMia Alvarez,Carmen,629-555-0101");
  expect(added).toEqual({ families: 1, kids: 1, parents: 1, archived: 0 });
});

test("the same file adds nobody after a rename, a move or a merge", async () => {
  const { send, admin, addKid, people } = await setUp();
  await send(sampleText("hand-made"));
  const { Sofia, Daniel, Mateo } = await people();
  await admin.updatePerson({ id: Sofia.id, first: "Sofía-Elena", birthdate: "2018-03-15" });
  await admin.movePerson({ id: Daniel.id, familyId: uuid(), isNew: true });
  await admin.mergePeople({ id: (await addKid("Teo")).id, otherId: Mateo.id });
  expect((await send(sampleText("hand-made"))).added).toEqual(nobody);
  expect((await send("Name,DOB\nMateo Alvarez,2022-05-02")).added).toEqual(nobody);
});

test("a parent who must not collect is barred, and an old file can't let them back in", async () => {
  const { send, people } = await setUp();
  await send(
    "Name,Dad,Phone,Must not collect\nMia Chen,Rick Chen,6155550101,Rick Chen (court order; on file)",
  );
  await send("Name,Dad,Phone,Authorized pickup\nMia Chen,Rick Chen,6155550101,Rick Chen");
  const { Mia, Rick } = await people();
  expect(Mia.pickups).toMatchObject([{ kind: "barred", note: "court order; on file", parentId: Rick.id }]);
});

test("a commit that needs a choice is a 422 that names it, and goes through once it is made", async () => {
  const { send, families, people } = await setUp();
  const file = "Name,DOB,Custody\nMia Chen,3/4/2018,Mom only";
  await expect(send(file)).rejects.toMatchObject({
    status: 422,
    code: "choice_needed",
    detail: expect.stringMatching(/“Custody”.*3\/4\/2018/),
  });
  expect(await families()).toEqual([]);
  await send(file, { dateOrder: "day-first", columns: "2:custodyNote" });
  expect((await people()).Mia).toMatchObject({ birthdate: "2018-04-03", pickups: [{ note: "Mom only" }] });
});

test("a failure near the end of a long file saves none of it", async () => {
  const { send, families } = await setUp();
  await site.query("alter table people add constraint no_such_name check (first <> 'Unsaveable')");
  const rows = range(600).map((number) => `Kid${number},Chen`);
  await expect(send(["First,Last", ...rows, "Unsaveable,Chen"].join("\n"))).rejects.toMatchObject({
    status: 500,
  });
  expect(await families()).toEqual([]);
  expect(site.logLines.join()).not.toContain("Chen");
});

test("a file over the limit is refused with what to do", async () => {
  const { admin } = await setUp();
  const answer = await site.server.inject({
    method: "POST",
    url: "/api/v1/imports?commit=true",
    headers: { authorization: `Bearer ${admin.token}`, "content-type": "application/octet-stream" },
    payload: Buffer.alloc(limits.importBytes + 1, "a"),
  });
  expect(answer.json()).toMatchObject({ status: 413, detail: expect.stringMatching(/over 10 MB.*split/) });
});
