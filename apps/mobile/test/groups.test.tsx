import { randomUUID as uuid } from "node:crypto";
import { screen } from "@testing-library/react-native";
import { range } from "es-toolkit";
import { launch, newMinistry, tap, type } from "./support/app";

const buildKid = (first, grade) => ({ id: uuid(), kind: "kid", first, last: "Alvarez", grade });

async function createMinistry(kids = [buildKid("Mia", 3), buildKid("Eli", 1)]) {
  const { server, admin } = await newMinistry();
  await admin.addFamily({ id: uuid(), people: kids });
  await admin.addEventType({ id: uuid(), name: "Sunday" });
  return { server, admin, kids };
}

async function createChecklistGroup({ admin, kids }, name = "Camp") {
  const groupId = uuid();
  await admin.addGroup({ id: groupId, name, kind: "managed", audience: "kids" });
  await admin.changeGroupMembers({ groupId, add: kids.map(({ id }) => id) });
  await admin.addChecklistItem({ id: uuid(), groupId, title: "Form" });
  return groupId;
}

describe("groups", () => {
  test("the preview follows an edited rule, and the saved group has the same members", async () => {
    const { server, admin } = await createMinistry();
    await launch(server, { as: admin, path: "groups/new?starter=Regulars" });
    expect(await screen.findByText("0 kids right now")).toBeOnTheScreen();

    await tap(/^At least or at most/);
    await tap("at most", "radio");
    expect(await screen.findByText("2 kids right now")).toBeOnTheScreen();
    await tap("Save group");
    expect(await screen.findByText("Smart · 2 kids")).toBeOnTheScreen();
  });

  test("a group with an attendance rule, saved offline, shows no member count", async () => {
    const { server, admin } = await createMinistry();
    await launch(server, { as: admin, path: "groups" });
    await tap("New group");
    server.offline = true;
    await tap(/Regulars/);
    await tap("Save group");
    expect(await screen.findByText("Smart · Not counted yet")).toBeOnTheScreen();
  });

  test("a numeric search matches a group's name", async () => {
    const ministry = await createMinistry();
    await createChecklistGroup(ministry, "Grades 3-5");
    await launch(ministry.server, { as: ministry.admin, path: "groups" });
    await type("Search groups", "3-5");
    expect(screen.getByText("Grades 3-5")).toBeOnTheScreen();
  });

  test("a long checklist is filtered by name", async () => {
    const ministry = await createMinistry([
      ...range(15).map((index) => buildKid(`Ann ${index}`)),
      buildKid("Zoë"),
    ]);
    const groupId = await createChecklistGroup(ministry);
    await launch(ministry.server, { as: ministry.admin, path: `groups/${groupId}` });
    await tap("Checklist", "tab");
    await type("Search members", "zoe");
    expect(screen.getByRole("checkbox", { name: /Alvarez/ })).toHaveTextContent(/Zoë/);
  });

  test("a tick can be undone while its request is still pending", async () => {
    const ministry = await createMinistry();
    const { transport } = ministry.server;
    const send = (call) => (call.route === "setTick" ? new Promise(() => {}) : transport.send(call));
    const groupId = await createChecklistGroup(ministry);
    await launch({ transport: { ...transport, send } }, { as: ministry.admin, path: `groups/${groupId}` });
    await tap("Checklist", "tab");

    await tap(/Eli Alvarez/, "checkbox");
    expect(screen.getByText("1 of 2")).toBeOnTheScreen();
    await tap(/Eli Alvarez/, "checkbox");
    expect(screen.getByText("0 of 2")).toBeOnTheScreen();
  });

  test("the shared report includes a tick made offline", async () => {
    const ministry = await createMinistry();
    const groupId = await createChecklistGroup(ministry);
    const device = await launch(ministry.server, { as: ministry.admin, path: `groups/${groupId}` });
    await tap("Checklist", "tab");
    ministry.server.offline = true;
    await tap(/Eli Alvarez/, "checkbox");
    await tap("More");
    await tap("Export report");
    await tap("Share 2 rows as CSV");
    expect(device.files.share.mock.calls[0][0].contents).toContain("Eli,Alvarez,,Grade 1,,,,Yes");
  });
});

describe("moments", () => {
  async function launchWithMoment(body) {
    const { server, admin, kids } = await createMinistry();
    await admin.addMoment({
      id: uuid(),
      kidId: kids[0].id,
      type: "decision",
      happenedOn: "2024-03-03",
      body,
    });
    await launch(server, { as: admin, path: "moments" });
  }

  test("a moment added offline becomes the kid's last moment on My kids", async () => {
    const { server, admin } = await createMinistry();
    await launch(server, { as: admin, path: "moments/my-kids" });
    await tap("Connect a kid");
    await tap(/Mia Alvarez/);
    server.offline = true;
    await tap("Add moment with Mia");
    await type("What happened", "Asked about being baptized.");
    await tap("Decision", "radio");
    await tap("Save");
    expect(await screen.findByText(/^Decision · /)).toBeOnTheScreen();
  });

  test("a search marks the matching text", async () => {
    await launchWithMoment("Recited John 3.16 by heart.");
    await type("Search moments", "3.16");
    expect(await screen.findByText("3.16")).toBeOnTheScreen();
  });

  test("the filter sheet shows the result count", async () => {
    await launchWithMoment("Asked about being baptized.");
    await tap("Filter");
    await tap("Prayer", "radio");
    await tap("Show 0 moments");
    expect(await screen.findByText("No matches")).toBeOnTheScreen();
  });

  test("a long moment is truncated until Read more is pressed", async () => {
    await launchWithMoment("We talked about her week. ".repeat(40));
    expect(await screen.findByText(/^We talked/)).toHaveProp("numberOfLines", 6);
    await tap("Read more");
    expect(screen.getByText(/^We talked/).props.numberOfLines).toBeUndefined();
  });
});
