import { randomUUID as uuid } from "node:crypto";
import { routes } from "@lambkin/contract";
import { screen } from "@testing-library/react-native";
import { difference } from "es-toolkit";
import { parentScreens } from "../src/features/portal/screens";
import { staffScreens } from "../src/navigation/staff-screens";
import { memoryServer } from "./server";
import { launch, newMinistry, settle } from "./support/app";

// The sign-in screens and the locked kiosk are mounted by sign-in.test.tsx and kiosk.test.tsx.

/** A ministry with a record for each path parameter. */
async function createPopulatedMinistry() {
  const { server, admin } = await newMinistry();
  const [roomId, eventTypeId, eventId, familyId, parentId, personId, otherId, groupId, announcementId] =
    Array.from({ length: 9 }, () => uuid());
  const startsAt = new Date().toISOString();
  const endsAt = new Date(Date.now() + 3_600_000).toISOString();

  await admin.addRoom({ id: roomId, name: "Loft" });
  await admin.addEventType({ id: eventTypeId, name: "Sunday" });
  await admin.addEvent({ id: eventId, eventTypeId, roomIds: [roomId], startsAt, endsAt });
  await admin.addFamily({
    id: familyId,
    people: [
      { id: parentId, kind: "parent", first: "Rosa", last: "Alvarez", email: "rosa@example.org" },
      { id: personId, kind: "kid", first: "Mia", last: "Alvarez", grade: 3, allergies: "Peanuts" },
      { id: otherId, kind: "kid", first: "Eli", last: "Alvarez" },
    ],
  });
  await admin.checkIn({ id: uuid(), eventId, kids: [{ personId, roomId }] });
  await admin.addGroup({
    id: groupId,
    name: "Allergies",
    kind: "smart",
    audience: "kids",
    rules: [{ kind: "allergies", present: true }],
  });
  await admin.setPortalAccess({ id: parentId, on: true });
  await admin.sendAnnouncement({ id: announcementId, title: "Picnic", body: "Bring a blanket." });

  const memberId = (await admin.getAccount()).current.member.id;
  const pathParams = {
    roomId,
    eventId,
    familyId,
    parentId,
    personId,
    id: personId,
    otherId,
    groupId,
    announcementId,
    memberId,
  };
  return { server, pathParams, clients: { admin, parent: server.signIn("rosa@example.org") } };
}

// Drafts and runs are stored on the device. texting.test.tsx creates them and mounts their two screens.
const { NewText, SendTexts, ...linkableStaffScreens } = staffScreens;

test.each([
  ...Object.entries(linkableStaffScreens).map(([name, { path }]) => ({ name, path, role: "admin" })),
  ...Object.entries(parentScreens).map(([name, { path }]) => ({ name, path, role: "parent" })),
])("$name mounts and loads its data", async ({ path, role }) => {
  const { server, pathParams, clients } = await createPopulatedMinistry();
  const device = await launch(server, {
    as: clients[role],
    path: path.replace(/:(\w+)/g, (_match, name) => pathParams[name]),
  });
  await settle(1_000);

  expect(device.crashes.record).not.toHaveBeenCalled();
  expect(screen.getAllByRole("heading")).not.toHaveLength(0);
  expect(screen.queryByText(/That didn't load|Not available|Something went wrong/)).toBeNull();
  expect(screen.queryByLabelText("Loading")).toBeNull();
});

test("the in-memory server handles every route that the app sends through its transport", () => {
  const scriptOnlyRoutes = ["openApi", "searchFamilies"];
  const routesFetchedByUrl = ["getPhoto"];
  expect(
    difference(Object.keys(routes), [...memoryServer().answers, ...scriptOnlyRoutes, ...routesFetchedByUrl]),
  ).toEqual([]);
});
