import { plainPhoto } from "@lambkin/server/test/pictures";
import { clickButtons, getRow, listFamilies } from "../support/families";
import { button, expect, heading, shown, test } from "../support/fixtures";

async function openRemovalSheet(open, ministry) {
  const page = await open(ministry.adminEmail, "/families");
  await getRow(page, "Alvarez").click();
  await button(page, "Archive or delete this family").click();
  return page;
}

test("a family with a checked-in kid can be archived and restored, but not deleted", async ({
  open,
  ministry,
}) => {
  await ministry.checkIn(await ministry.addEvent(), [await ministry.addKid("Eli")]);
  const page = await openRemovalSheet(open, ministry);
  await expect(shown(page, "Eli is checked in right now.")).toBeVisible();
  await expect(button(page, "Delete")).toHaveCount(0);

  await button(page, "Archive").click();
  await expect.poll(() => listFamilies(ministry)).toMatchObject([{ archived: true }]);
  await button(page, "Restore").click();
  await expect.poll(() => listFamilies(ministry)).toMatchObject([{ archived: false }]);
});

test("deleting a family counts what will go, and leaves no record or photo", async ({ open, ministry }) => {
  const mia = await ministry.addKid("Mia");
  const photo = await ministry.admin.setPhoto({
    photoKey: crypto.randomUUID(),
    of: "person",
    ownerId: mia.id,
    bytes: await plainPhoto(),
  });
  await ministry.checkIn(await ministry.addEvent({ startsAt: "2026-01-04T15:00:00Z" }), [mia]);
  const page = await openRemovalSheet(open, ministry);
  await expect(page.getByRole("dialog")).toContainText("1 photo and 1 check-in");

  await clickButtons(page, "Delete", "Delete for good");
  await expect(heading(page, "Add your first family")).toBeVisible();
  await expect.poll(() => listFamilies(ministry)).toEqual([]);
  await expect(ministry.admin.getPhoto(photo)).rejects.toMatchObject({ status: 404 });
});
