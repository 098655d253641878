import { formatTime } from "@lambkin/domain";
import { screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import { launch, newMinistry, settle, tap, type } from "./support/app";
import {
  enterDigits,
  launchLockedKiosk,
  lockFromSetupScreen,
  openLeaderMenu,
  seedMinistry,
} from "./support/kiosk";

const listAttendance = (server) => [...server.db.attendance.values()];
const listPrintedTags = (device) => device.printer.print.mock.calls.flatMap(([tags]) => tags);

async function checkInMia() {
  await enterDigits("0142");
  await tap(/^Check in Mia/);
}

async function fillGuestForm() {
  await tap("We're new");
  await type("Your first name", "Jo");
  await type("Your last name", "Lund");
  await type("Kid's first name", "Ivy");
  await tap("No", "radio");
}

test("a kiosk that restarts offline prints, and sends the check-in on reconnecting", async () => {
  const ministry = await seedMinistry();
  const { server } = ministry;
  const device = await launchLockedKiosk(ministry);
  screen.unmount();
  server.offline = true;
  await launch(server, { device });
  await checkInMia();
  const [nameTag, claimTag] = listPrintedTags(device);
  expect(nameTag).toMatchObject({ first: "Mia", allergies: "Peanuts" });
  expect(screen.getByText("1 waiting")).toBeOnTheScreen();

  server.offline = false;
  await settle(5_000);
  expect(listAttendance(server)).toMatchObject([{ claimCodes: [claimTag.code] }]);
});

test("a locked kiosk consumes Android's Back", async () => {
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  await launchLockedKiosk(await seedMinistry());
  expect(addListener.mock.calls.some(([, listener]) => listener())).toBe(true);
});

test("with two services open, the family's choice gets the check-in", async () => {
  const ministry = await seedMinistry();
  const laterEvent = await ministry.addEvent(50);
  await launchLockedKiosk(ministry);
  await enterDigits("0142");
  await tap(new RegExp(formatTime(laterEvent.startsAt, "America/Chicago")));
  await tap("Check in Mia and print tags");
  expect(listAttendance(ministry.server)).toMatchObject([{ eventId: laterEvent.id }]);
});

test("Done waits for a slow print job, so that its failure still shows the code", async () => {
  const ministry = await seedMinistry();
  const device = await launchLockedKiosk(ministry);
  device.printer.print.mockImplementation(
    () => new Promise((_resolve, reject) => setTimeout(reject, 15_000)),
  );
  await checkInMia();
  expect(screen.getByRole("button", { name: "Printing your tags" })).toBeDisabled();

  await settle(15_000);
  expect(screen.getByText(listAttendance(ministry.server)[0].claimCodes[0])).toBeOnTheScreen();
});

test("a double tap doesn't clear a claim code that is only on the screen", async () => {
  await launchLockedKiosk(await seedMinistry());
  await checkInMia();
  await tap("Tags didn't print?");
  await tap("Done");
  expect(screen.getByText("Your claim code")).toBeOnTheScreen();

  await settle(1_000);
  await tap("Done");
  expect(screen.queryByText("Your claim code")).toBeNull();
});

test("an offline kiosk that has used all its codes prints no claim tag instead of repeating one", async () => {
  const ministry = await seedMinistry();
  const device = await launchLockedKiosk(ministry, { codes: ["4827"] });
  ministry.server.offline = true;
  await checkInMia();
  await tap("Done");
  await fillGuestForm();
  await tap("Next");
  await tap("Check in Ivy and print tags");
  expect(listPrintedTags(device)).toMatchObject([{ first: "Mia" }, { code: "4827" }, { first: "Ivy" }]);
});

test("a guest can go back to correct a name before checking in", async () => {
  const device = await launchLockedKiosk(await seedMinistry());
  await fillGuestForm();
  await tap("Next");
  await tap("Back");
  await type("Kid's first name", "Evie");
  await tap("Next");
  await tap("Check in Evie and print tags");
  expect(listPrintedTags(device)).toMatchObject([{ first: "Evie", last: "Lund" }, { kind: "claim" }]);
});

test("Start over asks before clearing a guest's form", async () => {
  await launchLockedKiosk(await seedMinistry());
  await fillGuestForm();
  await tap("Start over");
  await tap("Keep editing");
  expect(screen.getByLabelText("Your last name")).toHaveDisplayValue("Lund");
});

test("an unanswered discard dialog closes with the leaders' menu", async () => {
  const ministry = await seedMinistry();
  await lockFromSetupScreen(ministry);
  await screen.findByText(/Let's check in/);
  ministry.server.offline = true;
  await checkInMia();
  await openLeaderMenu();
  await tap(/Leave kiosk mode/);
  expect(screen.getByRole("button", { name: "Discard" })).toBeOnTheScreen();

  await settle(60_000);
  expect(screen.queryByRole("button", { name: "Discard" })).toBeNull();
  expect(screen.getByText("1 waiting")).toBeOnTheScreen();
});

test("the event that a leader switches to opens at once", async () => {
  const ministry = await seedMinistry();
  const laterEvent = await ministry.addEvent(190);
  await lockFromSetupScreen(ministry);
  await enterDigits("0142");
  await openLeaderMenu();
  await tap(/Switch event/);
  await tap(new RegExp(formatTime(laterEvent.startsAt, "America/Chicago")), "radio");
  await checkInMia();
  expect(listAttendance(ministry.server)).toMatchObject([{ eventId: laterEvent.id }]);
});

test("a revoked kiosk erases its roster", async () => {
  const ministry = await seedMinistry();
  const device = await launchLockedKiosk(ministry);
  const readStorage = () => [...device.storage.values.values()].join();
  expect(readStorage()).toContain("Mia");

  await ministry.admin.revokeKiosk((await ministry.admin.listKiosks()).items[0]);
  expect(await screen.findByText(/This kiosk was switched off/)).toBeOnTheScreen();
  expect(readStorage()).not.toContain("Mia");
});

test("a test tag goes through the printer service at the chosen label size", async () => {
  const { server, admin } = await newMinistry();
  const device = await launch(server, { as: admin, path: "settings/printer" });
  await tap("Pair a printer");
  await tap("Dymo 30256", "radio");
  await tap("Print a test tag");
  expect(device.printer.print.mock.calls).toMatchObject([
    [[{ kind: "name" }, { code: "TEST" }], { size: "dymo30256" }],
  ]);
});
