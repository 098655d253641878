import { randomUUID as uuid } from "node:crypto";
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { Camera } from "expo-camera";
import { Image } from "expo-image";
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from "expo-image-picker";
import { Linking, Platform } from "react-native";
import { photos } from "../../../packages/device/src/drivers/photos";
import { launch, newMinistry, settle, tap, type } from "./support/app";
import { testDevice } from "./support/device";

jest.mock("expo-camera", () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: "CameraView",
}));
jest.mock("expo-image-picker", () => ({
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

async function typeFor(who, label, text) {
  fireEvent.changeText(within(screen.getByLabelText(who)).getByLabelText(label), text);
  await settle();
}

async function pickDate(label, date) {
  await tap(label);
  if (Platform.OS === "android")
    return act(async () => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date));
  await screen.findByRole("button", { name: "Done" });
  fireEvent(screen.UNSAFE_getByType("DateTimePicker"), "valueChange", {}, date);
  await tap("Done");
}

async function openKid(device = testDevice()) {
  const { server, admin } = await newMinistry();
  const sofia = { id: uuid(), kind: "kid", first: "Sofia", last: "Alvarez", allergies: "Peanuts" };
  await admin.addFamily({ id: uuid(), people: [sofia] });
  await launch(server, { as: admin, path: `families/people/${sofia.id}`, device });
  return { server, admin, device, saved: () => [...server.db.families.values()][0].people[0] };
}

test("a family is added in one flow, with a birthdate from the phone's own picker", async () => {
  const { server, admin } = await newMinistry();
  await launch(server, { as: admin, path: "families" });
  await tap("Add family");
  await typeFor("Parent 1", "First name", "Rosa");
  await typeFor("Parent 1", "Last name", "Alvarez");
  await type("Phone", "615.555.0142");
  await typeFor("Kid 1", "First name", "Sofia");
  await pickDate("Birthdate", new Date(2019, 2, 1, 23, 30));
  await tap("Peanuts", "checkbox");
  await tap("Save family");

  expect(await screen.findByRole("heading", { name: "Alvarez family" })).toBeOnTheScreen();
  expect([...server.db.families.values()][0].people).toMatchObject([
    { first: "Rosa", phone: "+16155550142" },
    { first: "Sofia", last: "Alvarez", birthdate: "2019-03-01", allergies: "Peanuts" },
  ]);

  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await tap("Call Rosa");
  expect(openUrl).toHaveBeenCalledWith("tel:+16155550142");
});

test("a denied camera or library leads to Settings, and the camera opens once it is allowed", async () => {
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
  await openKid(testDevice({ photos }));
  await tap("Add a photo");
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();

  await tap("Take a photo");
  expect(screen.getByText("Lambkin can't use the camera.")).toBeOnTheScreen();
  await tap("Open Settings");
  await tap("Choose from library");
  expect(screen.getByText("Lambkin can't use the photo library.")).toBeOnTheScreen();
  await tap("Open Settings");
  expect(openSettings).toHaveBeenCalledTimes(2);
  expect(launchImageLibraryAsync).not.toHaveBeenCalled();

  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  await tap("Take a photo");
  expect(screen.getByRole("button", { name: "Switch camera" })).toBeOnTheScreen();
});

test("a kid's photo is cropped square, and leaves the phone's image cache when the session ends", async () => {
  const clearCache = jest.spyOn(Image, "clearDiskCache").mockResolvedValue(true);
  const { server, device, saved } = await openKid();
  for (const name of ["Add a photo", "Choose from library", "Use photo"]) await tap(name);
  expect(device.photos.finish.mock.lastCall[1]).toEqual({
    originX: 0,
    originY: 500,
    width: 3000,
    height: 3000,
  });
  expect(saved().photoKey).toEqual(expect.any(String));
  expect(clearCache).not.toHaveBeenCalled();

  server.db.sessions.clear();
  await tap("Care note history");
  await screen.findByLabelText("Email");
  expect(clearCache).toHaveBeenCalledTimes(1);
});

test("closing the cropper asks first, then deletes the temporary file and saves nothing", async () => {
  const { device, saved } = await openKid();
  for (const name of ["Add a photo", "Choose from library", "Close"]) await tap(name);
  expect(device.photos.discardFile).not.toHaveBeenCalled();
  await tap("Discard");
  expect(device.photos.discardFile).toHaveBeenCalledWith("file:///cache/picked.jpg");
  expect(saved().photoKey).toBeNull();
});

test("a clash over an allergy is settled in the form, and an adult is barred", async () => {
  const { admin, saved } = await openKid();
  await tap("Edit care notes");
  await type("Allergies", "Eggs");
  await act(() => admin.updatePerson({ id: saved().id, allergies: { from: "Peanuts", to: "Soy" } }));
  for (const name of ["Keep both", "Save", "Add an adult"]) await tap(name);
  await tap("Must not collect", "tab");
  await type("Adult's full name", "Rick Dawson");
  await tap("Save");
  expect(saved()).toMatchObject({
    allergies: "Soy\nEggs",
    pickups: [{ kind: "barred", name: "Rick Dawson" }],
  });
});
