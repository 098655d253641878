import { addHistory } from "@lambkin/server/test/history";
import { kid, parent } from "@lambkin/server/test/ministry";
import { button, expect, field, test } from "../support/fixtures";
import { answerComposer } from "../support/texting";

const phone = "615 555 0142";

/** Sends `body` from the open draft to Rosa, and returns the body that the composer received. */
async function sendToRosa(page, body) {
  await field(page, "Text").fill(body);
  await button(page, "Text Rosa").click();
  const [, composedBody] = await answerComposer(page);
  return composedBody;
}

test("a text from a family names all of its kids", async ({ open, ministry }) => {
  const family = await ministry.addFamily([parent("Rosa", { phone }), kid("Mia"), kid("Eli")]);
  const page = await open(ministry.adminEmail, `/families/${family.id}`);
  await button(page, "Text the parents").click();
  expect(await sendToRosa(page, "{kid_first} {kid_last}")).toBe("Mia and Eli Alvarez");
});

test("a text from a group names only the kids in it", async ({ open, ministry }) => {
  await ministry.addFamily([parent("Rosa", { phone }), kid("Mia", { grade: 3 }), kid("Eli", { grade: 1 })]);
  const rules = [{ kind: "grade", from: 3, to: 3 }];
  const group = await ministry.add("addGroup", { name: "Grade 3", kind: "smart", audience: "kids", rules });
  const page = await open(ministry.adminEmail, `/groups/${group.id}`);
  await button(page, "Message parents").click();
  expect(await sendToRosa(page, "{kid_first} at {ministry}")).toBe("Mia at Grace Kids");
});

test("a text from a room fills {room} for the kids checked in to it", async ({ open, ministry }) => {
  const mia = kid("Mia");
  await ministry.addFamily([parent("Rosa", { phone }), mia, kid("Eli")]);
  const event = await ministry.addEvent();
  await ministry.checkIn(event, [mia]);
  const page = await open(ministry.adminEmail, `/events/${event.id}/rooms/${event.roomIds[0]}`);
  await button(page, "Text parents").click();
  expect(await sendToRosa(page, "{kid_first} is in {room}")).toBe("Mia is in Room A");
});

test("a text from Streaks fills {streak} with the current streak", async ({ open, ministry }) => {
  const { kids } = await addHistory(ministry, { Mia: "10111" });
  await ministry.admin.addPerson(parent("Rosa", { familyId: kids.Mia.familyId, phone }));
  const page = await open(ministry.adminEmail, "/stats");
  await page.getByRole("tab", { name: "Streaks" }).click();
  await page.getByRole("button", { name: /^Text (the )?parents/ }).click();
  expect(await sendToRosa(page, "{streak} in a row for {kid_first}")).toBe("3 in a row for Mia");
});
