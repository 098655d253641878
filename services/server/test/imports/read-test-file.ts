import { readFile } from "../../src/upkeep/imports/reading/read-file";

/** Reads `contents` for a US ministry on 2027-01-10. */
export function readTestFile(contents, answers = {}) {
  return readFile({ bytes: Buffer.from(contents), country: "US", today: "2027-01-10", ...answers });
}
