import { lookAt, plainPhoto, sidewaysPhoto } from "@lambkin/server/test/pictures";
import { launchOptions } from "../support/chromium";
import { clickButtons, fillFields, getRow, listFamilies } from "../support/families";
import { button, expect, shown, test } from "../support/fixtures";
import { waitForIdle } from "../support/idle";
import { blockApi } from "../support/network";
import { choosePhoto } from "../support/photos";

const fakeCameraArgs = ["--use-fake-device-for-media-stream", "--use-fake-ui-for-media-stream"];
test.use({
  launchOptions: { ...launchOptions, args: [...launchOptions.args, ...fakeCameraArgs] },
});

async function expectHeroPhoto(page, title, width) {
  await expect(page.getByRole("img", { name: `Photo of ${title}` })).toHaveJSProperty("naturalWidth", width);
}

/** The only family's photo on the server. A photo replaced between the two requests gives its error text. */
async function inspectStoredPhoto(ministry) {
  const [{ photoKey }] = await listFamilies(ministry);
  return photoKey && ministry.admin.getPhoto({ photoKey }).then(({ bytes }) => lookAt(bytes), String);
}

async function openPhotoSheet(open, ministry, savedPhoto) {
  const { id } = await ministry.addFamily();
  if (savedPhoto)
    await ministry.admin.setPhoto({
      photoKey: crypto.randomUUID(),
      of: "family",
      ownerId: id,
      bytes: savedPhoto,
    });
  const page = await open(ministry.adminEmail, `/families/${id}`);
  await button(page, savedPhoto ? "View photo" : "Add a photo").click();
  return page;
}

test("a sideways 12-megapixel photo is stored upright at 800 px with no location", async ({
  open,
  ministry,
}) => {
  const page = await openPhotoSheet(open, ministry);
  await choosePhoto(page, await sidewaysPhoto());
  await button(page, "Use photo").click();
  await expectHeroPhoto(page, "Alvarez family", 600);
  await expect
    .poll(() => inspectStoredPhoto(ministry))
    .toEqual({ format: "jpeg", width: 600, height: 800, top: "red", bottom: "blue", exif: undefined });
});

test("a photo is replaced by the cropped part of another", async ({ open, ministry }) => {
  const page = await openPhotoSheet(open, ministry, await plainPhoto());
  await choosePhoto(page, await sidewaysPhoto());
  await page.getByRole("tab", { name: "Square" }).click();
  await button(page, "Zoom in").click({ clickCount: 3 });
  await page.getByRole("img", { name: "The part of the photo to keep" }).hover();
  await page.mouse.down();
  await page.mouse.move(195, 100, { steps: 20 });
  await page.mouse.up();
  await button(page, "Use photo").click();
  await expect
    .poll(() => inspectStoredPhoto(ministry))
    .toMatchObject({ width: 800, height: 800, top: "blue", bottom: "blue" });
});

test("a photo from the camera is stored, and can be removed", async ({ open, ministry }) => {
  const page = await openPhotoSheet(open, ministry);
  await button(page, "Take a photo").click();
  // In a browser, expo-camera reports ready before the first frame. 4 is HAVE_ENOUGH_DATA.
  await expect(page.locator("video")).toHaveJSProperty("readyState", 4);
  await clickButtons(page, "Take it", "Use photo");
  await expect.poll(() => inspectStoredPhoto(ministry)).toMatchObject({ format: "jpeg" });

  await button(page, "View photo").click();
  // The buttons move when the photo has loaded.
  await expect(page.getByRole("dialog").getByRole("img", { name: /^Photo:/ })).toHaveJSProperty(
    "complete",
    true,
  );
  await waitForIdle(page);
  await clickButtons(page, "Remove photo", "Remove");
  await expect.poll(() => inspectStoredPhoto(ministry)).toBeNull();
});

test("a PDF named .jpg is refused with a message", async ({ open, ministry }) => {
  const page = await openPhotoSheet(open, ministry);
  await choosePhoto(page, Buffer.from("%PDF-1.7\n"));
  await expect(page.getByRole("alert")).toContainText("isn't a photo");
});

test("a family with a photo added offline shows at once, survives a reload, and arrives once", async ({
  open,
  ministry,
}) => {
  const page = await open(ministry.adminEmail, "/families");
  await button(page, "Add family").click();
  await blockApi(page);
  await button(page, "Remove Parent 1").click();
  await fillFields(page, { "First name": "Micah", "Last name": "Okafor" });
  await getRow(page, "Family photo").click();
  await choosePhoto(page, await plainPhoto(1600, 1200));
  await clickButtons(page, "Use photo", "Save family");
  await expect(shown(page, "Saved when back online")).toBeVisible();
  await expectHeroPhoto(page, "Okafor family", 800);

  await page.reload();
  await expectHeroPhoto(page, "Okafor family", 800);
  expect(await listFamilies(ministry)).toEqual([]);
  await page.unrouteAll();
  await expect
    .poll(() => listFamilies(ministry))
    .toMatchObject([{ photoKey: expect.any(String), people: [{ first: "Micah" }] }]);
});
