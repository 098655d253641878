import { randomUUID as uuid } from "node:crypto";
import { act, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import { launch, newMinistry, tap } from "./support/app";

const mia = (fields = {}) => ({
  id: uuid(),
  kind: "kid",
  first: "Mia",
  last: "Chen",
  birthdate: "2018-03-04",
  grade: 3,
  ...fields,
});

async function openWith(path, ...kids) {
  const { server, admin } = await newMinistry();
  for (const kid of kids) await admin.addFamily({ id: uuid(), people: [kid] });
  const { files } = await launch(server, { as: admin, path });
  return { server, files, people: () => [...server.db.families.values()].flatMap((family) => family.people) };
}

const emptyFields = { specialNeeds: null, phone: null, email: null, archived: false, pickups: [] };
const oneKidReport = {
  added: { families: 1, kids: 1, parents: 0, archived: 0 },
  filled: { families: 0, people: 0 },
  unchangedPeople: 0,
  rowsLeftOut: 0,
  familiesInFile: 1,
  sheets: [],
  doubtfulDate: null,
  questions: [],
  columns: [{ index: 0, header: "Name", samples: ["Mia Chen"], field: "fullName" }],
  warnings: [{ row: 2, message: "Check this phone." }],
  preview: [
    {
      isNew: true,
      address: null,
      people: [mia({ ...emptyFields, allergies: "Eggs", row: 2, outcome: "added" })],
    },
  ],
};

async function openImportPreview() {
  const { server, files } = await openWith("settings/import");
  const bytes = new Uint8Array(8);
  server.db.importReports.set(bytes, oneKidReport);
  files.pick.mockResolvedValueOnce({ name: "kids.csv", size: bytes.length, read: async () => bytes });
  await tap("Choose a file");
  await tap("Preview families");
  return server;
}

test("a file over the size limit is rejected before it is read", async () => {
  const { files } = await openWith("settings/import");
  files.pick.mockResolvedValueOnce({ name: "everyone.csv", size: 11 * 2 ** 20 });
  await tap("Choose a file");
  expect(await screen.findByText(/over 10 MB/)).toBeOnTheScreen();
});

test("an import that fails offline keeps its draft and can be retried", async () => {
  const server = await openImportPreview();
  server.offline = true;
  await tap("Import 1 person");
  expect(await screen.findByText(/never adds anyone twice/)).toBeOnTheScreen();

  server.offline = false;
  await tap("Import 1 person");
  expect(await screen.findByText("All moved in")).toBeOnTheScreen();
  expect(screen.getByText("Check this phone.")).toBeOnTheScreen();
});

test("the hardware Back button returns from the preview to the columns", async () => {
  const listeners = new Set();
  const addListener = jest.spyOn(BackHandler, "addEventListener").mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  await openImportPreview();
  // Android calls the newest listener first, and stops at the first that returns true.
  await act(async () => [...listeners].reverse().some((listener) => listener()));
  addListener.mockRestore();
  expect(await screen.findByRole("button", { name: "Preview families" })).toBeOnTheScreen();
});

test("a kid moves to another family", async () => {
  const kid = mia();
  const { server } = await openWith(`families/people/${kid.id}`, kid, mia({ first: "Eli", last: "Park" }));
  await tap("More");
  await tap("Move to another family");
  await tap(/Park/);
  await tap("Move");
  expect([...server.db.families.values()]).toMatchObject([{ people: [{ first: "Eli" }, { first: "Mia" }] }]);
});

test("two records of one kid are merged with both allergies", async () => {
  const { people } = await openWith(
    "settings/duplicates",
    mia({ allergies: "Eggs" }),
    mia({ allergies: "Soy", grade: 4 }),
  );
  await tap(/Mia Chen/);
  await tap("Grade 4", "radio");
  await tap("Merge");
  await tap("Merge them");
  expect(people()).toMatchObject([{ grade: 4, allergies: expect.stringMatching(/^(Eggs\nSoy|Soy\nEggs)$/) }]);
});

test("a second move up in one school year is confirmed as such", async () => {
  const { people } = await openWith("settings/school-year", mia());
  await tap("Move 1 kid up");
  await tap("Move up");
  await tap("Move up again");
  await tap("Move 1 kid up");
  expect(people()).toMatchObject([{ grade: 4 }]);
  await tap("Move up a second time");
  expect(people()).toMatchObject([{ grade: 5 }]);
});

test("the export goes from the server to the share sheet", async () => {
  const { files } = await openWith("settings/export", mia());
  await tap("Export everything");
  expect(files.shareFrom).toHaveBeenCalledWith(
    expect.objectContaining({ uri: expect.stringContaining("/export?photos=true") }),
    { name: expect.stringMatching(/^Grace Kids [\d-]+\.zip$/), contentType: "application/zip" },
  );
});
