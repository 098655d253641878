import { minutesAgo, sundayMorning } from "@lambkin/server/test/sunday";
import { button, expect, field, shown, test } from "../support/fixtures";
import { waitForIdle } from "../support/idle";
import { disconnectNetwork } from "../support/network";
import { group, openRoom, radio, tick } from "../support/rooms";
import { site } from "../support/site";

const kindsOf = async (notes) => (await notes()).map((note) => note.kind);

/** As a keyboard-style scanner does: into whatever has the focus, and then Enter. */
async function scan(page, code) {
  await expect(field(page, "Claim code")).toBeFocused();
  // react-native-web resets the caret in a mount effect, which would reorder digits typed before it has run.
  await waitForIdle(page);
  await page.keyboard.type(`${code}\n`);
}

test("at the door, a wrong code frees nobody, siblings may leave apart, and a tag works once", async ({
  open,
}) => {
  const sunday = await sundayMorning(site);
  const { checkIn, notes, mia, eli } = sunday;
  const { claimCode } = await checkIn([mia, eli]);
  const page = await openRoom(open, sunday);
  await button(page, "Scan or enter claim code").click();
  await scan(page, "6660");
  await expect(page.getByRole("alert")).toContainText("Nobody was released");

  await scan(page, claimCode);
  await expect(group(page, "May collect")).toContainText("Rosa Alvarez");
  await tick(page, "Eli Alvarez").click();
  await button(page, "Release Mia").click();
  await expect(shown(page, "In the room · 1")).toBeVisible();
  await scan(page, claimCode);
  await button(page, "Release Eli").click();
  await expect(shown(page, "Checked out · 2")).toBeVisible();

  await scan(page, claimCode);
  await expect(page.getByRole("alert")).toContainText("That tag was already used");
  await expect.poll(() => kindsOf(notes)).toEqual(["mismatch", "mismatch", "mismatch"]);
});

test("offline, a room still checks codes, refuses a barred adult, and leaves a record on the kid", async ({
  open,
}) => {
  const sunday = await sundayMorning(site);
  const { checkIn, bar, notes, rowOf, mia, marc } = sunday;
  await bar(mia, { name: "Marc Alvarez", parentId: marc.id });
  const { claimCode } = await checkIn([mia]);
  const page = await openRoom(open, sunday);
  await expect(shown(page, "Must not collect: Marc Alvarez")).toBeVisible();
  await disconnectNetwork(page);
  await expect(shown(page, "This list is from")).toBeVisible();

  await button(page, "Check out: Mia Alvarez").click();
  await scan(page, "6660");
  await expect(page.getByRole("alert")).toContainText("doesn't match Mia's");
  await scan(page, claimCode);
  await button(page, "Release Mia").click();
  await expect(page.getByRole("alert")).toContainText("Say who is collecting");
  await radio(page, "Marc Alvarez").click();
  await button(page, "Turn away and record").click();
  await expect(page.getByRole("alert")).toContainText("Do not release");
  await radio(page, "Rosa Alvarez").click();
  await button(page, "Release Mia").click();
  await expect(group(page, "Checked out · 1")).toBeVisible();
  expect(await rowOf(mia)).toMatchObject({ status: "checked_in" });

  await page.context().setOffline(false);
  await expect.poll(() => kindsOf(notes)).toEqual(["mismatch", "barred_adult", "named_adult"]);
  await page.goto(`${site.url}/families/people/${mia.id}`);
  await expect(group(page, "Check-in log")).toContainText(
    "Marc Alvarez came for Mia Alvarez and was refused",
  );
  await expect(group(page, /^Attendance$/)).toContainText(/Room A · In .* · Out /);
});

test("a tag that the room has not heard of needs a named adult, and its late check-in brings nobody back", async ({
  open,
}) => {
  const sunday = await sundayMorning(site);
  const { printed, rows, notes, mia } = sunday;
  const page = await openRoom(open, sunday);
  await button(page, "Scan or enter claim code").click();
  await scan(page, "4827");
  await button(page, "Find the kid by name").click();
  await page.getByRole("button", { name: /^Mia Alvarez/ }).click();
  await expect(shown(page, "Can't verify: match the letters and name the adult")).toBeVisible();
  await radio(page, "Someone else").click();
  await field(page, "Adult's full name").fill("Elena Ruiz");
  await button(page, "Release Mia").click();
  await expect(shown(page, "Mia checked out.")).toBeVisible();
  await expect.poll(rows).toMatchObject([{ status: "checked_out" }]);

  await printed([mia], { claimCode: "4827", at: minutesAgo(45) });
  expect(await rows()).toMatchObject([{ status: "checked_out", claimCodes: ["4827"] }]);
  expect(await notes()).toMatchObject([
    { kind: "mismatch", personId: null },
    { kind: "named_adult", adultName: "Elena Ruiz" },
  ]);
});

test("a code for a kid in another room is not shown as a match", async ({ open }) => {
  const sunday = await sundayMorning(site);
  const { claimCode } = await sunday.checkIn([sunday.mia], { roomId: sunday.nook.id });
  const page = await openRoom(open, sunday);
  await button(page, "Scan or enter claim code").click();
  await scan(page, claimCode);

  await expect(shown(page, "Not for this room.")).toBeVisible();
  await expect(shown(page, "The code matches.")).toHaveCount(0);
  await expect(button(page, "Tick who is leaving")).toBeDisabled();
});

test("the pickup of a guest who is known only to an offline kiosk is recorded by name", async ({ open }) => {
  const sunday = await sundayMorning(site);
  const page = await openRoom(open, sunday);
  await button(page, "Scan or enter claim code").click();
  await scan(page, "4827");
  await button(page, "Find the kid by name").click();
  await button(page, "The kid isn't listed").click();
  await field(page, "Kid's full name").fill("Noor Haddad");
  await field(page, "Adult's full name").fill("Lina Haddad");
  await button(page, "Record pickup").click();
  await expect(shown(page, "Noor Haddad checked out.")).toBeVisible();

  await page.goto(`${site.url}/events/${sunday.eventId}`);
  await button(page, "Event log · 2").click();
  await expect(shown(page, "Lina Haddad collected Noor Haddad, who wasn't listed")).toBeVisible();
});

test("a check-out whose response is lost is applied once, with nothing on the record", async ({ open }) => {
  const sunday = await sundayMorning(site);
  const { claimCode } = await sunday.checkIn([sunday.mia]);
  const page = await openRoom(open, sunday);
  await page.route("**/check-outs", (route) => route.fetch().then(() => route.abort()), { times: 1 });
  const resend = page.waitForResponse((response) =>
    response.request().postData()?.includes('"offline":true'),
  );
  await button(page, "Check out: Mia Alvarez").click();
  await scan(page, claimCode);
  await button(page, "Release Mia").click();
  await resend;

  await expect(group(page, "Checked out · 1")).toBeVisible();
  expect(await sunday.notes()).toEqual([]);
});
