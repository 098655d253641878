import { randomUUID as uuid } from "node:crypto";
import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { launch, newMinistry, settle, tap, type } from "./support/app";
import { testDevice } from "./support/device";
import { nativeSms, texting } from "./support/sms";

const nativeResult = Platform.select({ ios: "sent", android: "unknown" });
const expectedOutcome = Platform.select({ ios: "sent", android: "opened" });

beforeEach(() => {
  nativeSms.isAvailableAsync.mockResolvedValue(true);
  nativeSms.sendSMSAsync.mockReset().mockResolvedValue({ result: nativeResult });
});

const getComposedTexts = () => nativeSms.sendSMSAsync.mock.calls.map(([phones, body]) => `${phones} ${body}`);
const getLoggedTexts = (server) => [...server.db.texts.values()].map(({ body, outcome }) => [body, outcome]);

/** Returns the parent's id. */
async function addFamily(admin, { parentName, kidName, last, phone }) {
  const parent = { id: uuid(), kind: "parent", first: parentName, last, phone };
  await admin.addFamily({ id: uuid(), people: [parent, { id: uuid(), kind: "kid", first: kidName, last }] });
  return parent.id;
}

/** Launches the app and drafts `body` to Rosa Alvarez and Claire Bennett. */
async function draftText(body = "Hi {kid_first}!") {
  const { server, admin } = await newMinistry();
  await addFamily(admin, { parentName: "Rosa", kidName: "Mia", last: "Alvarez", phone: "6155550142" });
  const bennetts = { parentName: "Claire", kidName: "Owen", last: "Bennett", phone: "6155550143" };
  const claireId = await addFamily(admin, bennetts);
  const device = await launch(server, { as: admin, path: "messages", device: testDevice({ texting }) });
  await tap("New text");
  await tap(/Choose who to text/);
  await tap(/Every family/);
  await type("Text", body);
  return { server, admin, device, claireId };
}

test("each text is logged with the outcome that the platform reports", async () => {
  const { server } = await draftText();
  await tap("Text 2 parents, one by one");
  await tap("Next");
  expect(getComposedTexts()).toEqual(["+16155550142 Hi Mia!", "+16155550143 Hi Owen!"]);
  expect(getLoggedTexts(server)).toEqual([
    ["Hi Mia!", expectedOutcome],
    ["Hi Owen!", expectedOutcome],
  ]);
});

test("a chip inserts its field at the native cursor", async () => {
  await draftText("Hi !");
  const selection = { start: 3, end: 3 };
  fireEvent(screen.getByLabelText("Text"), "selectionChange", { nativeEvent: { selection } });
  await tap("Kid's name");
  expect(screen.getByText("Hi Mia!")).toBeOnTheScreen();
});

test("choosing the same list again keeps its deselected parents", async () => {
  await draftText();
  await tap(/2 to text/);
  await tap(/Rosa Alvarez/, "checkbox");
  await tap("Choose others");
  await tap(/The parents of 2 kids/);
  expect(screen.getByRole("button", { name: "Text Claire" })).toBeOnTheScreen();
});

test("a rejected text shows an error and can be retried", async () => {
  await draftText();
  nativeSms.sendSMSAsync.mockRejectedValueOnce(new Error("No SIM"));
  await tap("Text 2 parents, one by one");
  expect(await screen.findByText(/That text didn't go/)).toBeOnTheScreen();
  await tap("Try again");
  expect(getComposedTexts()).toEqual(["+16155550142 Hi Mia!", "+16155550142 Hi Mia!"]);
});

test("Stop works while the composer's promise never settles", async () => {
  const { server } = await draftText();
  nativeSms.sendSMSAsync.mockReturnValue(new Promise(() => {}));
  await tap("Text 2 parents, one by one");
  await tap("Stop");
  await tap("Not yet");
  expect(screen.getByText("0 of 2 texted")).toBeOnTheScreen();
  expect(getLoggedTexts(server)).toEqual([]);
});

test("after a restart the run asks about the text that was open", async () => {
  const { server, device } = await draftText();
  nativeSms.sendSMSAsync.mockReturnValue(new Promise(() => {}));
  await tap("Text 2 parents, one by one");
  screen.unmount();

  await launch(server, { device, path: "messages" });
  await tap("Resume");
  expect(await screen.findByText("Did the text to Rosa Alvarez go?")).toBeOnTheScreen();
  await tap("Yes, it went");
  expect(getLoggedTexts(server)).toEqual([["Hi Mia!", "opened"]]);
});

test("a parent who opts out during a run can only be skipped", async () => {
  const { admin, claireId } = await draftText();
  await tap("Text 2 parents, one by one");
  await admin.updatePerson({ id: claireId, noTexts: true });
  await settle(1_000);
  expect(await screen.findByText(/The record has changed/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Next" })).toBeNull();
});

test("a device without SMS says that it can't send texts", async () => {
  nativeSms.isAvailableAsync.mockResolvedValue(false);
  await draftText();
  expect(await screen.findByText("This device can't send texts.")).toBeOnTheScreen();
});
