import { randomUUID as uuid } from "node:crypto";
import { fireEvent, screen } from "@testing-library/react-native";
import { requireNativeModule } from "expo-modules-core";
import { Platform } from "react-native";
import { texting } from "../../../packages/device/src/drivers/texting";
import { launch, newMinistry, settle, tap, type } from "./support/app";
import { testDevice } from "./support/device";

// These go through the real driver and expo-sms, down to a native module that answers as this platform's does.
const native = requireNativeModule("ExpoSMS");
const [result, logged] = Platform.select({ ios: ["sent", "sent"], android: ["unknown", "opened"] });

beforeEach(() => {
  native.isAvailableAsync = jest.fn(async () => true);
  native.sendSMSAsync = jest.fn(async () => ({ result }));
});

const composed = () => native.sendSMSAsync.mock.calls.map(([phones, body]) => `${phones} ${body}`);

/** A text to Rosa Alvarez and Claire Bennett, written and ready to send. */
async function writeToEveryone() {
  const { server, admin } = await newMinistry();
  const claireId = uuid();
  for (const [id, first, last, phone, kid] of [
    [uuid(), "Rosa", "Alvarez", "6155550142", "Mia"],
    [claireId, "Claire", "Bennett", "6155550143", "Owen"],
  ]) {
    const people = [
      { id, kind: "parent", first, last, phone },
      { id: uuid(), kind: "kid", first: kid, last },
    ];
    await admin.addFamily({ id: uuid(), people });
  }
  const device = await launch(server, { as: admin, path: "messages", device: testDevice({ texting }) });
  await tap("New text");
  await tap(/Choose who to text/);
  await tap(/Every family/);
  await type("Text", "Hi !");
  fireEvent(screen.getByLabelText("Text"), "selectionChange", {
    nativeEvent: { selection: { start: 3, end: 3 } },
  });
  await tap("Kid's name");
  const log = () => [...server.db.texts.values()].map((it) => `${it.body} ${it.outcome}`);
  return { server, admin, device, claireId, log };
}

test("a rejected text stays next, and each one is logged as this phone reports it", async () => {
  const { log } = await writeToEveryone();
  await tap("Text 2 parents, one by one");
  native.sendSMSAsync.mockRejectedValueOnce(new Error("No SIM"));
  await tap("Next");
  expect(await screen.findByText(/That text didn't go/)).toBeOnTheScreen();
  await tap("Try again");

  expect(await screen.findByText("2 of 2 texted")).toBeOnTheScreen();
  expect(composed()).toEqual(["+16155550142 Hi Mia!", "+16155550143 Hi Owen!", "+16155550143 Hi Owen!"]);
  expect(log()).toEqual([`Hi Mia! ${logged}`, `Hi Owen! ${logged}`]);
});

test("a composer that never answers can be stopped, given up on, and outlived", async () => {
  const { server, device, log } = await writeToEveryone();
  native.sendSMSAsync.mockReturnValue(new Promise(() => {}));
  await tap("Text 2 parents, one by one");
  await tap("Nothing is happening");
  await tap("Yes, it went");
  await tap("Next");
  await tap("Stop");
  expect(await screen.findByText("Not sure")).toBeOnTheScreen();

  screen.unmount();
  await launch(server, { device, path: "messages" });
  await tap("Resume");
  await tap("Carry on");
  expect(await screen.findByText("Did the text to Claire Bennett go?")).toBeOnTheScreen();
  await tap("Not yet");
  expect(await screen.findByRole("button", { name: "Next" })).toBeOnTheScreen();
  expect([composed().length, log()]).toEqual([2, ["Hi Mia! opened"]]);
});

test("a parent who asks for no texts halfway through a run can only be skipped", async () => {
  const { admin, claireId } = await writeToEveryone();
  await tap("Text 2 parents, one by one");
  await admin.updatePerson({ id: claireId, noTexts: true });
  await settle(1_000);
  expect(await screen.findByText(/The record has changed/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Next" })).toBeNull();
  await tap("Skip");
  await tap("Done");
  expect(composed()).toEqual(["+16155550142 Hi Mia!"]);
});

test("a tablet with no radio says so, and can still keep a template", async () => {
  native.isAvailableAsync.mockResolvedValue(false);
  const { server } = await writeToEveryone();
  expect(await screen.findByText("This device can't send texts.")).toBeOnTheScreen();
  await tap("Templates");
  await tap("Save mine as a template");
  await type("Name", "Hello");
  await tap("Save");
  expect([...server.db.textTemplates.values()]).toMatchObject([{ name: "Hello", body: "Hi {kid_first}!" }]);
});
