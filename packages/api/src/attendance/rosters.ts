import type { AttendanceNote, Output } from "@lambkin/contract";
import { defineRead, partOf, Unreachable, useRead, type Read } from "../core";
import { pendingAttendance, type AttendanceList } from "./pending-attendance";

const attendanceRead = defineRead<"listAttendance", AttendanceList>("listAttendance", {
  live: true,
  pending: pendingAttendance,
  // A room that has never had the list must still be able to take attendance.
  load: (line, input, previous) =>
    line.call("listAttendance", input).catch((error: unknown) => {
      if (previous || !(error instanceof Unreachable)) throw error;
      return { items: [], neverLoaded: true };
    }),
});
const notesRead = defineRead("listAttendanceNotes");
const historyRead = defineRead("getKidHistory");

export function useAttendanceQuery(eventId: string): Read<AttendanceList> {
  return useRead(attendanceRead, { eventId });
}

/** Newest first. */
export function useAttendanceNotesQuery(eventId: string): Read<AttendanceNote[]> {
  return partOf(useRead(notesRead, { eventId }), ({ items }) => items);
}

export function useKidHistoryQuery(personId: string): Read<Output<"getKidHistory">> {
  return useRead(historyRead, { personId });
}
