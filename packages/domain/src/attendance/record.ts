/** What is put on record about an event and a kid. */
export const attendanceNoteKinds = [
  "mismatch",
  "named_adult",
  "barred_adult",
  /** A check-out made offline that the server's newer facts would have stopped. */
  "doubtful_pickup",
  /** The pickup of a kid who had no person record on the device, and is identified by a typed name. */
  "unlisted_pickup",
  "override",
  "over_capacity",
  "two_tags",
  "undo",
  "move",
  "reprint",
] as const;
export type AttendanceNoteKind = (typeof attendanceNoteKinds)[number];
