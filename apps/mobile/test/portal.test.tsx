import { randomUUID as uuid } from "node:crypto";
import { act, screen } from "@testing-library/react-native";
import { launch, newMinistry, settle, tap, type } from "./support/app";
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

test("a parent's phone registers at launch, opens a tapped push, and unregisters at an offline sign-out", async () => {
  const { server, admin, parent, picnic } = await withPortal();
  const [device, address] = [testDevice(), { platform: "android", token: "abc" }];
  device.push.register.mockResolvedValue(address);
  await launch(server, { as: parent, device });
  expect(await screen.findByText("1 new announcement")).toBeOnTheScreen();
  expect(server.db.sessions.get(parent.token).pushAddress).toEqual(address);

  await act(() =>
    device.push.onReceive.mock.lastCall[0]({ path: `/announcements/${picnic.id}`, tapped: true }),
  );
  expect(await screen.findByRole("link", { name: "https://example.org/picnic" })).toBeOnTheScreen();
  expect(await admin.getAnnouncement(picnic)).toMatchObject({ readCount: 1 });

  await tap("Back");
  await tap("Account", "link");
  expect(device.push.unregister).not.toHaveBeenCalled();
  server.offline = true;
  await tap(/^Sign out$/);
  await screen.findByLabelText("Email");
  expect(device.push.unregister).toHaveBeenCalledTimes(1);
});

test("where push can't be had the portal still shows everything, back to the first message", async () => {
  const { server, admin, parent, rosa } = await withPortal();
  for (let number = 1; number <= 41; number++)
    await admin.messageParent({ id: uuid(), parentId: rosa.id, body: `Note ${number}` });
  const device = testDevice();
  device.push.register.mockRejectedValue(new Error("No Google services"));
  await launch(server, { as: parent, device });
  expect(await screen.findByText("Picnic")).toBeOnTheScreen();

  await tap("Messages", "link");
  expect(await screen.findByText("Note 41")).toBeOnTheScreen();
  expect(screen.queryByText("Note 1")).toBeNull();
  await tap("Show earlier messages");
  expect(await screen.findByText("Note 1")).toBeOnTheScreen();

  server.offline = true;
  await type("Message", "Thank you");
  await tap("Send");
  expect(await screen.findByText("Waiting to send")).toBeOnTheScreen();
  server.offline = false;
  await screen.findByText("Sent");
  expect((await admin.listThreads()).items).toMatchObject([{ unread: 1, last: { body: "Thank you" } }]);

  await tap("Account", "link");
  expect(await screen.findByText("Turn them on in your phone's settings")).toBeOnTheScreen();
});

test("an admin invites a parent while writing an announcement, withdraws it, and starts a conversation", async () => {
  const { server, admin, rosa } = await withRosa();
  await launch(server, { as: admin, path: "messages?tab=portal" });
  await tap("New announcement");
  await tap("Invite Rosa");
  expect(await screen.findByText("Reaches 1 of 1 parent")).toBeOnTheScreen();
  await type("Title", "Snow day");
  await type("Announcement", "No club tonight.");
  await tap("Send announcement");
  await tap("Send now");
  await tap("Withdraw");
  await tap("Withdraw it");
  expect(await screen.findByText(/Parents can no longer see it/)).toBeOnTheScreen();

  await tap("Back");
  await tap("Conversations", "radio");
  await tap("New message");
  await tap(/Rosa Alvarez/);
  await type("Message", "Club is on after all.");
  await tap("Send");
  expect((await server.signIn(rosa.email).getMyThread()).items).toMatchObject([
    { body: "Club is on after all." },
  ]);
});
