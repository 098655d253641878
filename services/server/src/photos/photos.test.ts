import { randomUUID as uuid } from "node:crypto";
import { beforeEach, expect, test } from "vitest";
import { newMinistry } from "../../test/ministry";
import { lookAt, plainPhoto, sidewaysPhoto } from "../../test/pictures";
import { useSite } from "../../test/site";

const site = useSite();
let admin, mia;

beforeEach(async () => {
  const ministry = await newMinistry(site);
  [admin, mia] = [ministry.admin, await ministry.addKid()];
});

const upload = (bytes) => admin.setPhoto({ photoKey: uuid(), of: "person", ownerId: mia.id, bytes });
const keyOnRecord = async () => (await admin.getFamily({ id: mia.familyId })).people[0].photoKey;

test("a sideways photo with a location is stored upright at 800 px without it, beside a thumbnail", async () => {
  const original = await sidewaysPhoto();
  const gpsTag = Buffer.from([0x25, 0x88]);
  expect((await lookAt(original)).exif.includes(gpsTag)).toBe(true);

  const photo = await upload(original);
  const look = async (size) => lookAt((await admin.getPhoto({ ...photo, size })).bytes);
  expect(await look("full")).toEqual({ format: "jpeg", width: 600, height: 800, top: "red", bottom: "blue" });
  expect(await look("thumbnail")).toMatchObject({ width: 192, height: 192, exif: undefined });
});

test("a replaced photo is deleted, and removing it late leaves the new one", async () => {
  const [old, current] = [await upload(await plainPhoto()), await upload(await plainPhoto())];
  await expect(admin.getPhoto(old)).rejects.toMatchObject({ status: 404 });
  await admin.removePhoto(old);
  expect(await keyOnRecord()).toBe(current.photoKey);
  await admin.removePhoto(current);
  expect(await keyOnRecord()).toBeNull();
});

test("another ministry's admin can't fetch it, even with the key", async () => {
  const photo = await upload(await plainPhoto());
  await expect((await newMinistry(site)).admin.getPhoto(photo)).rejects.toMatchObject({ status: 404 });
});

test.each([
  ["a PDF", 422, async () => Buffer.from("%PDF-1.7\n")],
  ["an empty file", 422, async () => Buffer.alloc(0)],
  ["an SVG", 422, async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ["half a JPEG", 422, async () => (await plainPhoto(900, 900)).subarray(0, 2000)],
  ["over 40 megapixels", 413, () => plainPhoto(7000, 6000)],
])("%s is refused, and the photo on record stays", async (_what, status, bytes) => {
  const { photoKey } = await upload(await plainPhoto());
  await expect(upload(await bytes())).rejects.toMatchObject({ status });
  expect(await keyOnRecord()).toBe(photoKey);
});
