import { randomUUID as uuid } from "node:crypto";
import { fireEvent, screen, within } from "@testing-library/react-native";
import { launch, newMinistry, settle, tap, type } from "./support/app";

const getOutboxKeys = ({ storage }) => [...storage.values.keys()].filter((key) => key.includes("/outbox/"));

/** Presses a confirmation button that has the same label as the control that opened the dialog. */
async function confirmDialog(name) {
  fireEvent.press(within(screen.getByLabelText(`${name}?`)).getByRole("button", { name }));
  await settle();
}

async function launchWithUnsentChange() {
  const { server, admin } = await newMinistry();
  const device = await launch(server, { as: admin, path: "settings" });
  server.offline = true;
  await tap(/Hannah Reed/);
  await type("Name", "Hannah Cole");
  await tap("Save");
  await settle(3_000);
  return device;
}

test("a volunteer's Settings has no admin rows", async () => {
  const { server, admin } = await newMinistry();
  await admin.addStaff({ id: uuid(), name: "Sam Lee", email: "sam@example.org", role: "staff" });
  await launch(server, { as: server.signIn("sam@example.org"), path: "settings" });
  expect(await screen.findByText("Printer")).toBeOnTheScreen();
  expect(screen.queryByText(/^(Rooms|Staff|Kiosk PIN|Export everything)$/)).toBeNull();
});

test("a helper is added without an email", async () => {
  const { server, admin } = await newMinistry();
  await launch(server, { as: admin, path: "settings/staff" });
  await tap("Add a helper with no email");
  await type("Name", "Noel Park");
  await tap("Save");
  expect(await screen.findByText("Helper with no sign-in")).toBeOnTheScreen();
});

test("an invitation requires an email", async () => {
  const { server, admin } = await newMinistry();
  await launch(server, { as: admin, path: "settings/staff" });
  await tap("Invite");
  await type("Name", "Sam Lee");
  await tap("Send invitation");
  expect(await screen.findByText(/Enter an email/)).toBeOnTheScreen();
  expect((await admin.listStaff()).items).toHaveLength(1);
});

test("signing out discards an unsent change after confirmation", async () => {
  const device = await launchWithUnsentChange();
  await tap(/^Sign out$/);
  expect(await screen.findByText("Discard 1 unsent change?")).toBeOnTheScreen();
  await tap("Discard");
  expect(await screen.findByLabelText("Email")).toBeOnTheScreen();
  expect(getOutboxKeys(device)).toEqual([]);
});

test("a failed sign-out everywhere keeps the unsent change", async () => {
  const device = await launchWithUnsentChange();
  await tap(/Sign out everywhere/);
  await confirmDialog("Sign out everywhere");
  await tap("Discard");
  expect(await screen.findByText(/this needs a connection/)).toBeOnTheScreen();
  expect(getOutboxKeys(device)).not.toEqual([]);
});
