import { expect, test } from "vitest";
import { readTestFile } from "../../../../test/imports/read-test-file";

const readKid = (headers, cells) =>
  readTestFile(`Child,Parent,${headers}\nJuniper Marlow,Tessa Marlow,${cells}`);

test.each([
  ["Birth Month,Birth Day,Birth Year", "3,4,2018", "2018-03-04"],
  ["Day of birth,Month of birth,Year of birth", "4,March,2018", "2018-03-04"],
  ["birthYear,birthMonth,birthDay", "2018,03,04", "2018-03-04"],
  ["Birth Month,Birth Day,Birth Year", "3,14,18", "2018-03-14"],
  ["Birth Month,Birthday,Birth Year", "3,3/14/2018,2018", "2018-03-14"],
  ["Birth Month,Birth Day,Birth Year", "3.0,4.0,2018.0", "2018-03-04"],
  ["Birth Month,Birth Day,Birth Year", "3,4,", null],
  ["Birth Month,Birth Day,Birth Year", ",,", null],
])("the columns %s with %s give the birthdate %s", async (headers, cells, birthdate) => {
  expect(await readKid(headers, cells)).toMatchObject({
    households: [{ people: [{ first: "Tessa" }, { first: "Juniper", birthdate }] }],
    questions: [],
    warnings: [],
  });
});

test("parts that make no date give a warning, and the kid is kept", async () => {
  expect(await readKid("Birth Month,Birth Day,Birth Year", "2,31,2018")).toMatchObject({
    households: [{ people: [{ first: "Tessa" }, { first: "Juniper", birthdate: null }] }],
    warnings: [{ row: 2 }],
  });
});

test("a month above 12 in one row does not swap the day and month of the others", async () => {
  const { households } = await readTestFile(
    "Child,Birth Month,Birth Day,Birth Year\nJuniper Marlow,3,4,2018\nWren Hale,25,4,2018",
  );
  expect(households[0].people).toMatchObject([{ birthdate: "2018-03-04" }]);
});
