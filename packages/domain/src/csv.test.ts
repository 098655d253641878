import { parse } from "csv-parse/sync";
import { expect, test } from "vitest";
import { writeCsv } from "./csv";

const readBack = (cells) => parse(writeCsv(cells.map(String), [cells]), { bom: true })[1];

test("another parser reads back accents, commas, quotes, line breaks and numbers", () => {
  expect(readBack(["Zoë, Núñez", 'says "hi"\nagain', -1, null])).toEqual([
    "Zoë, Núñez",
    'says "hi"\nagain',
    "-1",
    "",
  ]);
});

test("text that a spreadsheet would run stays text", () => {
  expect(readBack(["=1+1\n", "+44 20", "-x", "@SUM(A1)"])).toEqual([
    "'=1+1\n",
    "'+44 20",
    "'-x",
    "'@SUM(A1)",
  ]);
});
