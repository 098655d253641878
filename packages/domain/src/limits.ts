const megabyte = 1024 * 1024;

/** Past any of these the answer is a quick refusal. docs/limits.md lists them for operators. */
export const limits = {
  jsonBytes: megabyte,
  photoBytes: 5 * megabyte,
  photoPixels: 40_000_000,
  importBytes: 10 * megabyte,
  importUnpackedBytes: 30 * megabyte,
  importRows: 25_000,
  name: 100,
  note: 2_000,
  longText: 10_000,
  peopleInFamily: 30,
  rulesInGroup: 20,
  kiosks: 30,
  rangeYears: 10,
  seriesYears: 2,
  codeMinutes: 10,
  codeTries: 5,
  codesPerHour: 5,
  sessionIdleDays: 90,
  signInCallsPerAddress: 300,
} as const;
