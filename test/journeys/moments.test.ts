import { shiftDate } from "@lambkin/domain";
import { button, choose, expect, field, heading, shown, test } from "../support/fixtures";
import { blockApi } from "../support/network";

const cards = (page) => page.getByRole("article");
const addMoment = (ministry, kid, body, fields) =>
  ministry.add("addMoment", { kidId: kid.id, type: "other", happenedOn: "2024-03-03", body, ...fields });

async function addDailyMoments(ministry, kid, count) {
  for (let days = 0; days < count; days++)
    await addMoment(ministry, kid, `Note ${days}`, { happenedOn: shiftDate("2024-01-01", { days }) });
}

async function scrollUntilVisible(page, locator) {
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(locator).toBeInViewport({ timeout: 500 });
  }).toPass();
}

test("acceptance 09: a moment is found by its text, however old it is", async ({ open, ministry }) => {
  const [mia, eli] = [await ministry.addKid("Mia"), await ministry.addKid("Eli")];
  await addMoment(ministry, mia, "Asked about being baptized.", {
    type: "decision",
    happenedOn: "2023-01-01",
  });
  await addDailyMoments(ministry, eli, 52);
  const page = await open((await ministry.addStaff()).email, "/moments");
  await expect(shown(page, "53 moments")).toBeVisible();

  await field(page, "Search moments").pressSequentially("bapt");
  await expect(cards(page)).toHaveText([/Mia Alvarez.*Decision.*Asked about being baptized.*Hannah Reed/]);
  await expect(cards(page).getByText("bapt", { exact: true })).toBeVisible();
  await expect(button(page, "Edit moment")).toHaveCount(0);

  await field(page, "Search moments").fill("eli bapt");
  await button(page, "Show all moments").click();
  await button(page, "Filter").click();
  await choose(page, "Kid", "Eli Alvarez");
  await expect(button(page, "Show 52 moments")).toBeVisible();
  await field(page, "To").fill("2024-01-02");
  await button(page, "Show 2 moments").click();
  await expect(cards(page)).toHaveCount(2);
});

test("after a search, the list keeps its rows while an older page loads", async ({ open, ministry }) => {
  await addDailyMoments(ministry, await ministry.addKid(), 52);
  const page = await open(ministry.adminEmail, "/moments");
  await field(page, "Search moments").fill("absent");
  await button(page, "Show all moments").click();

  let releaseResponse;
  const responseReleased = new Promise((resolve) => (releaseResponse = resolve));
  await page.route("**/moments?cursor=*", (route) => responseReleased.then(() => route.continue()));
  await shown(page, "Note 51").hover();
  await scrollUntilVisible(page, page.getByRole("progressbar"));
  await expect(shown(page, /^Note 2$/)).toBeInViewport();

  releaseResponse();
  await scrollUntilVisible(page, shown(page, "Note 0"));
});

test("a moment written offline shows at once, and is kept from other volunteers while sensitive", async ({
  open,
  ministry,
}) => {
  await addMoment(ministry, await ministry.addKid("Mia"), "Loves horses.");
  const [sam, priya] = [await ministry.addStaff(), await ministry.addStaff({ name: "Priya Raman" })];
  const page = await open(sam.email, "/moments");
  await expect(cards(page)).toHaveCount(1);

  await blockApi(page);
  await button(page, "Add moment").click();
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toHaveText([/Choose one/, /Write down what happened/]);
  await choose(page, "Kid", "Mia Alvarez");
  await field(page, "What happened").fill("Her dad moved out.");
  await page.getByRole("radio", { name: "Prayer" }).click();
  await page.getByRole("switch", { name: "Sensitive" }).click();
  await button(page, "Save").click();
  await expect(shown(page, "Saved when back online")).toBeVisible();
  await field(page, "Search moments").fill("moved");
  await expect(cards(page)).toHaveText([/Prayer.*Her dad moved out.*Sam Lee.*Sensitive/]);

  await page.unrouteAll();
  await expect.poll(async () => (await ministry.admin.latestMoments()).items).toHaveLength(2);
  const other = await open(priya.email, "/moments");
  await expect(cards(other)).toHaveText([/Loves horses/]);

  await button(page, "Edit moment").click();
  await page.getByRole("switch", { name: "Sensitive" }).click();
  await button(page, "Save").click();
  await expect(cards(other)).toHaveCount(2);

  await button(page, "Edit moment").click();
  await button(page, "Delete moment").click();
  await button(page, "Delete").click();
  await expect(cards(other)).toHaveText([/Loves horses/]);
});

test("a regular whom nobody knows is connected, and shows among that volunteer's kids", async ({
  open,
  ministry,
}) => {
  const [mia, eli, sam] = [
    await ministry.addKid("Mia"),
    await ministry.addKid("Eli"),
    await ministry.addStaff(),
  ];
  const { id: eventTypeId } = await ministry.addEventType();
  for (const days of [21, 14, 7]) {
    const event = await ministry.addEvent({
      eventTypeId,
      startsAt: new Date(Date.now() - days * 86_400_000).toISOString(),
    });
    await ministry.checkIn(event, days === 7 ? [mia, eli] : [mia]);
  }
  await ministry.add("addGroup", { name: "Everyone", kind: "smart", audience: "kids" });

  const admin = await open(ministry.adminEmail, "/moments");
  await button(admin, "My kids").click();
  await admin.getByRole("tab", { name: "Nobody yet" }).click();
  await expect(shown(admin, "Nobody is connected to 1 regular.")).toBeVisible();
  await button(admin, "Connect staff to Mia").click();
  await choose(admin, "Staff member", "Sam Lee");
  await field(admin, "Note").fill("Ask about soccer");
  await button(admin, "Save").click();
  await expect(heading(admin, "Every regular has someone")).toBeVisible();
  await admin.getByRole("tab", { name: "Team" }).click();
  await expect(admin.getByRole("button", { name: "Sam Lee" })).toContainText("Mia");

  const page = await open(sam.email, "/moments/my-kids");
  const card = page.getByRole("group", { name: "Mia Alvarez" });
  await expect(card).toHaveText(/Last seen .*Ask about soccer.*No moments yet/);
  await expect(card.getByRole("img", { name: "Sunday streak: 3" })).toBeVisible();

  await card.getByRole("button", { name: "Mia Alvarez" }).click();
  await expect(button(page, "Everyone")).toBeVisible();
  await button(page, "Add moment").click();
  await field(page, "What happened").fill("Scored a goal.");
  await button(page, "Save").click();
  await expect(cards(page)).toHaveText([/Scored a goal/]);
  await page.getByRole("button", { name: "Ask about soccer" }).click();
  await button(page, "Remove connection").click();
  await button(page, "Remove").click();
  await expect(shown(page, "Nobody on staff is connected to Mia yet.")).toBeVisible();
  await button(page, "Connect staff").click();
  await button(page, "Save").click();
  await button(page, "Back").click();
  await expect(card).toContainText("Conversation");
});

test("a connection's note is edited from My kids", async ({ open, ministry }) => {
  const [mia, sam] = [await ministry.addKid("Mia"), await ministry.addStaff()];
  await sam.client.saveConnection({ kidId: mia.id, memberId: sam.id, note: "Choir" });
  const page = await open(sam.email, "/moments/my-kids");
  await button(page, "Edit connection to Mia").click();
  await field(page, "Note").fill("Soccer");
  await button(page, "Save").click();
  await expect
    .poll(async () => (await sam.client.listConnections()).items)
    .toMatchObject([{ note: "Soccer" }]);
});

test("a moment that is marked sensitive leaves another volunteer's cache of the kid's page", async ({
  open,
  ministry,
}) => {
  const mia = await ministry.addKid("Mia");
  const { id } = await addMoment(ministry, mia, "Her dad moved out.");
  await addMoment(ministry, mia, "Loves horses.", { happenedOn: "2024-01-01" });
  const page = await open((await ministry.addStaff()).email, `/families/people/${mia.id}`);
  const kidUrl = new URL(`/families/people/${mia.id}`, page.url()).href;
  await expect(shown(page, "Her dad moved out.")).toBeVisible();
  await button(page, "Back").click();
  await page.getByRole("link", { name: "Home" }).click();
  await expect(shown(page, "Her dad moved out.")).toBeVisible();

  await ministry.admin.updateMoment({ id, sensitive: true });
  await expect(shown(page, "Her dad moved out.")).toHaveCount(0);
  await blockApi(page);
  await page.goto(kidUrl);
  await expect(shown(page, "Loves horses.")).toBeVisible();
  await expect(shown(page, "Her dad moved out.")).toHaveCount(0);
});
