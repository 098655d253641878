import { randomUUID as uuid } from "node:crypto";
import { range } from "es-toolkit";
import { beforeEach, describe, expect, test } from "vitest";
import { kid, newMinistry, parent } from "../../test/ministry";
import { plainPhoto } from "../../test/pictures";
import { addPortalParent, announce } from "../../test/portal";
import { useSite } from "../../test/site";

const site = useSite();
let ministry, admin;

beforeEach(async () => {
  ministry = await newMinistry(site);
  admin = ministry.admin;
});

const peopleOf = async (id) => (await admin.getFamily({ id })).people;
const bar = (child, adult) => ministry.add("addPickupAdult", { kidId: child.id, kind: "barred", ...adult });

/** The tables in which some row holds this text. */
async function tablesHolding(text) {
  const tables = await site.query("select tablename from pg_tables where schemaname = 'public'");
  const selects = tables.map(
    ({ tablename: it }) => `select '${it}' as name from ${it} t where t::text like $1`,
  );
  return (await site.query(`${selects.join(" union ")} order by name`, [`%${text}%`])).map((row) => row.name);
}

describe("editing", () => {
  test("every mistake is explained by its own field, and nothing is saved", async () => {
    const people = [
      parent(" ", { phone: "555-0142", email: "rosa@" }),
      kid("Mia", { grade: 13, birthdate: "2199-01-01" }),
    ];
    const { fields } = await ministry.addFamily(people).catch((refusal) => refusal);
    expect(fields).toEqual({
      "people.0.first": "Enter a first name.",
      "people.0.phone": "Enter the whole phone number, with its area code.",
      "people.0.email": "Enter an email like name@example.org.",
      "people.1.grade": "Choose a grade from Pre-K to 12.",
      "people.1.birthdate": "A birthdate can't be in the future.",
    });
    expect((await admin.syncDirectory()).items).toEqual([]);
  });

  test("edits to different fields both stand", async () => {
    const { id } = await ministry.addFamily(undefined, { emergencyName: "Elena Ruiz" });
    await Promise.all([
      admin.updateFamily({ id, address: "48 Orchard Lane" }),
      admin.updateFamily({ id, emergencyPhone: "615.555.0109" }),
    ]);
    expect(await admin.getFamily({ id })).toMatchObject({
      address: "48 Orchard Lane",
      emergencyName: "Elena Ruiz",
      emergencyPhone: "+16155550109",
    });
  });

  test("of two edits to one allergy note, one is refused whole, and the history names who made the other", async () => {
    const { id, familyId } = await ministry.addKid("Mia", { allergies: "Eggs" });
    const edits = ["Dairy", "Soy"].map((to) =>
      admin.updatePerson({ id, school: to, allergies: { from: "Eggs", to } }),
    );
    const refusals = (await Promise.allSettled(edits)).flatMap((it) => it.reason?.code ?? []);
    expect(refusals).toEqual(["care_conflict"]);

    const [{ allergies, school }] = await peopleOf(familyId);
    const memberId = (await admin.getAccount()).current.member.id;
    expect(school).toBe(allergies);
    expect((await admin.listCareChanges({ id })).items).toMatchObject([
      { before: "Eggs", after: allergies, memberId },
      { before: null, after: "Eggs", memberId },
    ]);
  });

  test("search pages through every match once, in order", async () => {
    const names = range(52).map((n) => `Núñez ${String(n).padStart(2, "0")}`);
    await Promise.all([...names, "O’Brien"].map((last) => ministry.addKid("Mia", { last })));
    const first = await admin.searchFamilies({ search: "nunez" });
    const second = await admin.searchFamilies({ search: "nunez", cursor: first.nextCursor });
    expect([...first.items, ...second.items].map((it) => it.name)).toEqual(names);
    expect(second.nextCursor).toBeNull();
  });
});

describe("a bar", () => {
  test.each(["rosa  álvarez", "Rosa M. Alvarez (mom)"])(
    "typed as %j ends that parent's portal",
    async (name) => {
      const rosa = await addPortalParent(ministry);
      await bar(rosa.kid, { name });
      expect(await peopleOf(rosa.familyId)).toMatchObject([
        { portal: "off" },
        { pickups: [{ parentId: rosa.id }] },
      ]);
    },
  );

  test("outlives the parent's record by name, and holds again if they are added back", async () => {
    const {
      id: familyId,
      people: [rick, mia],
    } = await ministry.addFamily([parent("Rick"), kid()]);
    await bar(mia, { name: "Dad", parentId: rick.id });
    await admin.deletePerson({ id: rick.id });
    expect(await peopleOf(familyId)).toMatchObject([
      { pickups: [{ kind: "barred", name: "Rick Alvarez", parentId: null }] },
    ]);

    const again = await ministry.add("addPerson", parent("Rick", { familyId }));
    expect((await peopleOf(familyId))[1].pickups).toMatchObject([{ parentId: again.id }]);
  });
});

describe("archiving", () => {
  test("a family ends its portal, and restoring it leaves out whoever was archived before", async () => {
    const rosa = await addPortalParent(ministry);
    await admin.archivePerson({ id: rosa.kid.id, archived: true });
    await admin.archiveFamily({ id: rosa.familyId, archived: true });
    expect(await peopleOf(rosa.familyId)).toMatchObject([
      { archived: true, portal: "off" },
      { archived: true },
    ]);
    await expect(rosa.client.getAccount()).rejects.toMatchObject({ status: 401 });

    await admin.archiveFamily({ id: rosa.familyId, archived: false });
    expect(await peopleOf(rosa.familyId)).toMatchObject([{ archived: false }, { archived: true }]);
  });

  test("restoring one person brings the family back without the others", async () => {
    const { id, people } = await ministry.addFamily();
    await admin.archiveFamily({ id, archived: true });
    await admin.archivePerson({ id: people[1].id, archived: false });
    expect(await admin.getFamily({ id })).toMatchObject({
      archived: false,
      people: [{ archived: true }, { archived: false }],
    });
  });
});

describe("deleting", () => {
  test("a family leaves no row or photo behind, only the news that it went", async () => {
    const rosa = await addPortalParent(ministry, "Rosa", {
      allergies: "Kiwi",
      tagIds: [(await ministry.addTag()).id],
    });
    const { familyId, kid: mia } = rosa;
    await announce(ministry);
    await bar(mia, { name: "Rick Dawson" });
    await ministry.checkIn(await ministry.addEvent({ startsAt: "2026-01-04T15:00:00Z" }), [mia]);
    await admin.setPhoto({ photoKey: uuid(), of: "family", ownerId: familyId, bytes: await plainPhoto() });
    await admin.setPhoto({ photoKey: uuid(), of: "person", ownerId: mia.id, bytes: await plainPhoto() });
    expect(await admin.previewDeletion({ familyId })).toMatchObject({ attendance: 1, checkedInIds: [] });

    await admin.deleteFamily({ id: familyId });
    for (const trace of [rosa.id, rosa.email, mia.id, "Kiwi"])
      expect(await tablesHolding(trace), trace).toEqual([]);
    expect(await tablesHolding(familyId)).toEqual(["directory_entries", "directory_revisions"]);
    expect(await admin.syncDirectory()).toMatchObject({ items: [], removedIds: [familyId] });
  });

  test("is refused while a kid is checked in to a running event", async () => {
    const mia = await ministry.addKid();
    await ministry.checkIn(await ministry.addEvent(), [mia]);
    const refusal = { status: 409, detail: expect.stringContaining("Mia is checked in") };
    await expect(admin.deletePerson({ id: mia.id })).rejects.toMatchObject(refusal);
    await expect(admin.deleteFamily({ id: mia.familyId })).rejects.toMatchObject(refusal);
  });

  test("the last person takes the family along", async () => {
    await admin.deletePerson({ id: (await ministry.addKid()).id });
    expect((await admin.searchFamilies()).items).toEqual([]);
  });
});
