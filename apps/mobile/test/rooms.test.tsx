import { randomUUID as uuid } from "node:crypto";
import { fireEvent, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { launch, newMinistry, settle, tap, type } from "./support/app";

const mockCamera = { granted: true };
jest.mock("expo-camera", () => ({
  CameraView: "CameraView",
  useCameraPermissions: () => [mockCamera, async () => mockCamera],
}));

async function kidInRoom() {
  const { server, admin } = await newMinistry();
  const [eventId, eventTypeId, roomId, personId] = [uuid(), uuid(), uuid(), uuid()];
  const [startsAt, endsAt] = [0, 3_600_000].map((ms) => new Date(Date.now() + ms).toISOString());
  await admin.addRoom({ id: roomId, name: "Loft" });
  await admin.addEventType({ id: eventTypeId, name: "Sunday" });
  await admin.addEvent({ id: eventId, eventTypeId, roomIds: [roomId], startsAt, endsAt });
  await admin.addFamily({
    id: uuid(),
    people: [
      { id: uuid(), kind: "parent", first: "Rosa", last: "Alvarez", phone: "615 555 0142" },
      { id: personId, kind: "kid", first: "Mia", last: "Alvarez", allergies: "Peanuts" },
    ],
  });
  const { claimCode } = await admin.checkIn({ id: uuid(), eventId, kids: [{ personId, roomId }] });
  const open = (path = `events/${eventId}/rooms/${roomId}`) => launch(server, { as: admin, path });
  return { db: server.db, eventId, claimCode, open };
}

async function holdUp(data) {
  const camera = await screen.findByLabelText("Camera");
  for (let frame = 0; frame < 3; frame++)
    if (screen.queryByLabelText("Camera")) fireEvent(camera, "barcodeScanned", { data });
  await settle();
}

test("the camera ignores other QR codes, records a wrong tag once, and finds the kid by the right one", async () => {
  const { db, claimCode, open } = await kidInRoom();
  mockCamera.granted = true;
  await open();
  await tap("Scan or enter claim code");
  await tap("Scan the tag");
  for (const data of ["https://example.org/1234", "9999", claimCode]) await holdUp(data);
  await tap("Release Mia");
  await holdUp(claimCode);

  expect([...db.attendance.values()]).toMatchObject([{ status: "checked_out" }]);
  expect([...db.attendanceNotes.values()]).toMatchObject([{ kind: "mismatch" }]);
});

test("a refused camera leads to Settings, and the code can still be typed", async () => {
  mockCamera.granted = false;
  await (await kidInRoom()).open();
  await tap("Check out: Mia Alvarez");
  await tap("Scan the tag");
  expect(await screen.findByRole("button", { name: "Open Settings" })).toBeOnTheScreen();
  expect(screen.getByLabelText("Claim code")).toBeOnTheScreen();
});

test("a leader goes from today's event to its roll and its roll call, and phones a parent", async () => {
  const dial = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await (await kidInRoom()).open("my-room");
  await tap(/^Sunday · /);
  await tap("I'm serving here");
  expect(await screen.findByLabelText("Ratio")).toHaveTextContent(/1 : 1/);
  await tap("Check in");
  expect(await screen.findByRole("checkbox", { name: /Mia Alvarez/ })).toBeChecked();
  await tap("Done");

  await tap("Roll call");
  await tap(/Mia Alvarez/, "checkbox");
  expect(await screen.findByText(/1 of 2 accounted for/)).toBeOnTheScreen();
  await tap(/^Call Rosa Alvarez/);
  expect(dial).toHaveBeenCalledWith("tel:+16155550142");
});

test("a roll call counts a kid whose person record has not reached the device", async () => {
  const { db, eventId, open } = await kidInRoom();
  const [row] = db.attendance.values();
  db.attendance.set("unsynced", { ...row, personId: uuid() });
  await open(`events/${eventId}/roll-call`);
  await tap(/Mia Alvarez/, "checkbox");
  expect(await screen.findByText("1 to find")).toBeOnTheScreen();
});

// iOS freezes if the check-out sheet is dismissed together with the picker inside it.
test("the check-out sheet stays mounted under the unlisted pickup form", async () => {
  const { claimCode, open } = await kidInRoom();
  await open();
  await tap("Scan or enter claim code");
  await type("Claim code", claimCode === "4827" ? "4828" : "4827");
  await tap("Find the kid by name");
  await tap("The kid isn't listed");
  await screen.findByRole("heading", { name: "Kid not listed" });
  expect(screen.getByRole("heading", { name: "Check out" })).toBeOnTheScreen();
});
