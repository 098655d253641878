import { limits } from "@lambkin/domain";
import { strToU8, zipSync } from "fflate";
import { expect, test } from "vitest";
import { readTestFile } from "../../../../test/imports/read-test-file";

test.each([
  ["Windows text", Buffer.from("Name,Grade\nZoë Dubois,3", "latin1"), /save it as “CSV UTF-8”/],
  ["UTF-16", Buffer.from("Name,Grade\nMia Chen,3", "utf16le"), /save it as “CSV UTF-8”/],
  ["another zip", zipSync({ "a.txt": strToU8("hello") }), /isn't an .xlsx workbook/],
  [
    "a workbook that unpacks too far",
    zipSync({ "a.xml": new Uint8Array(limits.importUnpackedBytes + 1) }),
    /30 MB/,
  ],
  ["nothing", "", /lists nobody/],
  ["too many rows", `Name,Grade\n${"Mia Chen,3\n".repeat(limits.importRows + 1)}`, /25,000 rows/],
  ["an unclosed quote", 'Name,Allergies\nMia Chen,"Eggs\nEli Park,Milk', /Row 2 has a stray quot/],
  ["a comma that shifts a row", "Name,Allergies,Grade\nMia Chen,Eggs, milk,3", /Row 2 has more cells/],
  [
    "a comma that shifts a row into its blanks",
    "Name,Allergies,School\nMia Chen,Eggs, milk,\nEli Park,,Oak",
    /Row 2 has more cells/,
  ],
  [
    "a note that is too long",
    `Name,Allergies\nMia Chen,${"x".repeat(limits.note + 1)}`,
    /Row 2, “Allergies”/,
  ],
])("refuses %s, and says what to do", async (_name, file, message) => {
  await expect(readTestFile(file)).rejects.toThrow(message);
});
