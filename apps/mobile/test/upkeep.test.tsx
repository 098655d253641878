import { randomUUID as uuid } from "node:crypto";
import { screen } from "@testing-library/react-native";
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

test("an import is refused when too large, keeps its draft while offline, and ends in a summary", async () => {
  const { server, files } = await openWith("settings/import");
  const bytes = new Uint8Array(8);
  const blanks = { specialNeeds: null, phone: null, email: null, archived: false, pickups: [] };
  server.db.importReports.set(bytes, {
    added: { families: 1, kids: 1, parents: 0, archived: 0 },
    filled: { families: 0, people: 0 },
    ...{
      unchangedPeople: 0,
      rowsLeftOut: 0,
      familiesInFile: 1,
      sheets: [],
      doubtfulDate: null,
      questions: [],
    },
    columns: [{ index: 0, header: "Name", samples: ["Mia Chen"], field: "fullName" }],
    warnings: [{ row: 2, message: "Check this phone." }],
    preview: [
      {
        isNew: true,
        address: null,
        people: [mia({ ...blanks, allergies: "Eggs", row: 2, outcome: "added" })],
      },
    ],
  });

  files.pick.mockResolvedValueOnce({ name: "everyone.csv", size: 11 * 2 ** 20 });
  await tap("Choose a file");
  expect(await screen.findByText(/over 10 MB/)).toBeOnTheScreen();

  files.pick.mockResolvedValueOnce({ name: "kids.csv", size: 8, read: async () => bytes });
  await tap("Choose a file");
  await tap("Preview families");
  server.offline = true;
  await tap("Import 1 person");
  expect(await screen.findByText(/never adds anyone twice/)).toBeOnTheScreen();

  server.offline = false;
  await tap("Import 1 person");
  expect(await screen.findByText("All moved in")).toBeOnTheScreen();
  expect(screen.getByText("Check this phone.")).toBeOnTheScreen();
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
