import { randomUUID as uuid } from "node:crypto";
import { expect, test } from "vitest";
import { kid, newMinistry, parent } from "../../test/ministry";
import { useSite } from "../../test/site";

const site = useSite();

const to = ({ id }, ...kids) => ({ id: uuid(), parentId: id, kidIds: kids.map((it) => it.id) });
const textOn = (day, recipients, fields = {}) => ({
  ...{ runId: uuid(), label: "Choir", body: `Day ${day}`, outcome: "sent" },
  ...{ at: `2025-03-0${day}T12:00:00.000Z`, recipients, ...fields },
});

async function withFamily() {
  const ministry = await newMinistry(site);
  const family = await ministry.addFamily([parent(), parent("Daniel"), kid(), kid("Eli")]);
  const [rosa, daniel, mia, eli] = family.people;
  const bodies = async (filter) => (await ministry.admin.listTexts(filter)).items.map((it) => it.body);
  return { ministry, admin: ministry.admin, familyId: family.id, rosa, daniel, mia, eli, bodies };
}

test("a text shows, word for word, on its parent and on the kids it was about", async () => {
  const { admin, rosa, daniel, mia, eli, bodies } = await withFamily();
  const body = "🎉 Pizza & games\n<b>{kid_first}</b>";
  await admin.logText(textOn(1, [to(rosa, mia)], { body }));
  const shown = await Promise.all([rosa, mia, daniel, eli].map(({ id }) => bodies({ personId: id })));
  expect(shown).toEqual([[body], [body], [], []]);
});

test("deleting a kid deletes the texts about them, and no others", async () => {
  const { admin, rosa, mia, eli, bodies } = await withFamily();
  await admin.logText(textOn(1, [to(rosa, mia, eli)], { body: "We missed Mia and Eli" }));
  await admin.logText(textOn(2, [to(rosa, eli)], { body: "Happy birthday, Eli" }));
  await admin.deletePerson({ id: mia.id });
  expect(await bodies()).toEqual(["Happy birthday, Eli"]);
});

test("the preview of a kid's deletion counts the texts about them", async () => {
  const { admin, familyId, rosa, mia } = await withFamily();
  await admin.logText(textOn(1, [to(rosa, mia)]));
  expect(await admin.previewDeletion({ familyId, personId: mia.id })).toMatchObject({ messages: 1 });
});

test("the log comes newest first, in whole runs", async () => {
  const { admin, rosa, daniel, bodies } = await withFamily();
  const runId = uuid();
  await admin.logText(textOn(1, [to(rosa)], { runId }));
  await admin.logText(textOn(2, [to(rosa)]));
  await admin.logText(textOn(3, [to(daniel)], { runId }));
  expect(await bodies({ runs: 1 })).toEqual(["Day 3", "Day 1"]);
  expect(await bodies({ runs: 2 })).toEqual(["Day 3", "Day 2", "Day 1"]);
  expect([(await admin.listTexts({ runs: 1 })).more, (await admin.listTexts({ runs: 2 })).more]).toEqual([
    true,
    false,
  ]);
});

test("runs logged at the same instant are all listed", async () => {
  const { admin, rosa, daniel, bodies } = await withFamily();
  await admin.logText(textOn(1, [to(rosa)]));
  await admin.logText(textOn(1, [to(daniel)]));
  expect(await bodies({ runs: 2 })).toEqual(["Day 1", "Day 1"]);
});

test("the last text to a parent names who sent it, and a cancelled one doesn't count", async () => {
  const { ministry, admin, rosa } = await withFamily();
  const sam = await ministry.addStaff({ canText: true });
  await sam.client.logText(textOn(2, [to(rosa)], { outcome: "opened" }));
  await admin.logText(textOn(1, [to(rosa)]));
  await admin.logText(textOn(3, [to(rosa)], { outcome: "cancelled" }));
  expect((await admin.listLastTexts()).items).toEqual([
    { parentId: rosa.id, senderId: sam.id, at: "2025-03-02T12:00:00.000Z" },
  ]);
});

test("logging a text twice keeps the first entry", async () => {
  const { admin, rosa, mia } = await withFamily();
  const text = textOn(1, [to(rosa, mia)]);
  await admin.logText(text);
  await admin.logText({ ...text, outcome: "opened" });
  expect((await admin.listTexts()).items).toMatchObject([{ outcome: "sent", kidIds: [mia.id] }]);
});

test("a late entry follows merges, and passes over people who are gone or not ours", async () => {
  const { ministry, admin, rosa, mia } = await withFamily();
  const [oldRosa, oldMia, deleted] = [{ id: uuid() }, { id: uuid() }, { id: uuid() }];
  await site.query(
    "insert into merged_people (ministry_id, old_id, kept_id) values ($1, $2, $3), ($1, $4, $5)",
    [...[ministry.id, oldRosa.id, rosa.id, oldMia.id, mia.id]],
  );
  const others = await withFamily();
  await admin.logText(
    textOn(1, [to(oldRosa, oldMia, mia, deleted, others.mia), to(deleted), to(others.rosa)]),
  );
  expect((await admin.listTexts()).items).toMatchObject([{ parentId: rosa.id, kidIds: [mia.id] }]);
  expect(await others.bodies()).toEqual([]);
});

test("a phone whose clock runs ahead can't date a text in the future", async () => {
  const { admin, rosa } = await withFamily();
  await admin.logText(textOn(1, [to(rosa)], { at: "2150-01-01T00:00:00Z" }));
  const [{ at }] = (await admin.listTexts()).items;
  expect(Date.parse(at)).toBeLessThanOrEqual(Date.now());
});

test("templates are shared within a ministry, and a mistyped field is refused", async () => {
  const [{ ministry, admin }, others] = [await withFamily(), await withFamily()];
  const sam = await ministry.addStaff({ canText: true });
  const welcome = { id: "welcome", name: "Welcome", body: "Hello {parent_first}" };
  await admin.saveTextTemplate({ ...welcome, body: "First try" });
  await sam.client.saveTextTemplate(welcome);
  await others.admin.removeTextTemplate({ id: "welcome" });
  await expect(admin.saveTextTemplate({ ...welcome, body: "Hi {kid_frist}" })).rejects.toMatchObject({
    fields: { body: "{kid_frist} isn't a field. Did you mean {kid_first}?" },
  });
  expect([await admin.listTextTemplates(), await others.admin.listTextTemplates()]).toEqual([
    { items: [welcome] },
    { items: [] },
  ]);

  await admin.removeTextTemplate({ id: "welcome" });
  expect(await admin.listTextTemplates()).toEqual({ items: [] });
});
