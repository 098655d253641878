import { randomUUID as uuid } from "node:crypto";
import { act, screen } from "@testing-library/react-native";
import { launch, newMinistry, tap, type } from "./support/app";
import { testDevice } from "./support/device";

async function withRosa() {
  const { server, admin } = await newMinistry();
  const rosa = { id: uuid(), kind: "parent", first: "Rosa", last: "Alvarez", email: "rosa@example.org" };
  await admin.addFamily({
    id: uuid(),
    people: [rosa, { id: uuid(), kind: "kid", first: "Mia", last: "Alvarez" }],
  });
  return { server, admin, rosa };
}

async function withPortal() {
  const { server, admin, rosa } = await withRosa();
  const picnic = { id: uuid(), title: "Picnic", body: "Sign up at https://example.org/picnic." };
  await admin.setPortalAccess({ id: rosa.id, on: true });
  await admin.sendAnnouncement(picnic);
  return { server, admin, rosa, picnic, parent: server.signIn(rosa.email) };
}

test("a parent's phone registers its push token at launch", async () => {
  const { server, parent } = await withPortal();
  const device = testDevice();
  const address = { platform: "android", token: "abc" };
  device.push.register.mockResolvedValue(address);
  await launch(server, { as: parent, device });
  await screen.findByText("1 new announcement");
  expect(server.db.sessions.get(parent.token).pushAddress).toEqual(address);
});

test("a tapped push opens its announcement", async () => {
  const { server, admin, parent, picnic } = await withPortal();
  const device = await launch(server, { as: parent });
  const [handlePush] = device.push.onReceive.mock.lastCall;
  await act(() => handlePush({ path: `/announcements/${picnic.id}`, tapped: true }));
  expect(await screen.findByRole("link", { name: "https://example.org/picnic" })).toBeOnTheScreen();
  expect(await admin.getAnnouncement(picnic)).toMatchObject({ readCount: 1 });
});

test("an offline sign-out unregisters the phone from push", async () => {
  const { server, parent } = await withPortal();
  const device = await launch(server, { as: parent, path: "account" });
  await screen.findByText("Email me");
  expect(device.push.unregister).not.toHaveBeenCalled();
  server.offline = true;
  await tap(/^Sign out$/);
  await screen.findByLabelText("Email");
  expect(device.push.unregister).toHaveBeenCalledTimes(1);
});

test("announcements still show when push registration fails", async () => {
  const { server, parent } = await withPortal();
  const device = testDevice();
  device.push.register.mockRejectedValue(new Error("No Google services"));
  await launch(server, { as: parent, device });
  expect(await screen.findByText("Picnic")).toBeOnTheScreen();
});

test("a parent turns notice mails off", async () => {
  const { server, parent } = await withPortal();
  await launch(server, { as: parent, path: "account" });
  await tap("Email me", "switch");
  expect((await parent.getNoticeSettings()).mail.parent).toBe(false);
});

test("inviting a parent from the composer adds them to the announcement's reach", async () => {
  const { server, admin } = await withRosa();
  await launch(server, { as: admin, path: "messages/announcements/new" });
  expect(await screen.findByText("Reaches 0 of 1 parent")).toBeOnTheScreen();
  await tap("Invite Rosa");
  expect(await screen.findByText("Reaches 1 of 1 parent")).toBeOnTheScreen();
});

test("an admin withdraws an announcement", async () => {
  const { server, admin, parent, picnic } = await withPortal();
  await launch(server, { as: admin, path: `messages/announcements/${picnic.id}` });
  await tap("Withdraw");
  await tap("Withdraw it");
  expect(await screen.findByText(/Parents can no longer see it/)).toBeOnTheScreen();
  expect((await parent.listMyAnnouncements()).items).toEqual([]);
});

test("an admin starts a conversation", async () => {
  const { server, admin, parent } = await withPortal();
  await launch(server, { as: admin, path: "messages?tab=portal" });
  await tap("Conversations", "radio");
  await tap("New message");
  await tap(/Rosa Alvarez/);
  await type("Message", "Club is on after all.");
  await tap("Send");
  expect((await parent.getMyThread()).items).toMatchObject([{ body: "Club is on after all." }]);
});
