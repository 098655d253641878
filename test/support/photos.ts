import { button } from "./fixtures";

/** In an open photo sheet, picks a file from the library. */
export async function choosePhoto(page, buffer) {
  const chooser = page.waitForEvent("filechooser");
  await button(page, "Choose from library").click();
  await (await chooser).setFiles({ name: "photo.jpg", mimeType: "image/jpeg", buffer });
}
