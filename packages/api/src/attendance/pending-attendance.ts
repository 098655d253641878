import type { Attendee } from "@lambkin/contract";
import type { Instant } from "@lambkin/domain";
import type { PendingRules } from "../core";

export interface AttendanceList {
  items: Attendee[];
  /** The server's list has not reached this device, so these are only the device's own changes. */
  neverLoaded?: boolean;
}

type Who = { personId: string } | { memberId: string };
type RowChange = (row: Attendee | undefined) => Attendee | undefined;

function entered(who: Who, roomId: string, at: Instant): Attendee {
  return {
    ...{ personId: null, memberId: null, roomId, status: "checked_in", via: "manual", checkInId: null },
    ...{ checkinAt: at, arrivedAt: at, checkoutAt: null, claimCodes: [] },
    ...{ overCapacity: false, twoTags: false, firstTime: false, ...who },
  };
}

const left = (row: Attendee, at: Instant): Attendee => ({ ...row, status: "checked_out", checkoutAt: at });

function withRow(items: Attendee[], [id, change]: [string, RowChange]): Attendee[] {
  const before = items.find((row) => (row.personId ?? row.memberId) === id);
  const after = change(before);
  return after === before ? items : items.filter((row) => row !== before).concat(after ?? []);
}

/** A rule that says, for each kid or staff member whom a tap names, what becomes of their row. */
function rowByRow<Tap extends { eventId: string; at?: Instant }>(
  changes: (tap: Tap, at: Instant) => [id: string, change: RowChange][],
): (
  list: AttendanceList,
  tap: Tap,
  context: { read: { eventId: string }; queuedAt: string },
) => AttendanceList {
  return (list, tap, { read, queuedAt }) =>
    tap.eventId === read.eventId
      ? { ...list, items: changes(tap, tap.at ?? queuedAt).reduce(withRow, list.items) }
      : list;
}

export const pendingAttendance: PendingRules<"listAttendance", AttendanceList> = {
  checkIn: rowByRow(({ id: checkInId, kids }, at) =>
    kids.map(({ personId, roomId }) => [
      personId,
      (row) =>
        row?.checkoutAt === null || row?.checkInId === checkInId
          ? row
          : { ...entered({ personId }, roomId, at), checkInId },
    ]),
  ),

  undoCheckIn: rowByRow(({ personId, checkInId }) => [
    [personId, (row) => (checkInId && row?.checkInId !== checkInId ? row : undefined)],
  ]),

  markArrived: rowByRow(({ personId }, at) => [
    [personId, (row) => row && { ...row, arrivedAt: row.arrivedAt ?? at }],
  ]),

  moveKid: rowByRow(({ personId, roomId }) => [[personId, (row) => row && { ...row, roomId }]]),

  // While the server may still say no, nobody is shown as collected.
  checkOut: rowByRow(({ kids, offline }, at) =>
    (offline ? kids : []).map(({ personId, roomId, checkInId }) => [
      personId,
      (row = entered({ personId }, roomId, at)) =>
        row.checkInId !== checkInId && row.checkinAt > at ? row : left(row, at),
    ]),
  ),

  startServing: rowByRow(({ memberId, roomId }, at) => [
    [memberId, (row) => entered({ memberId }, roomId, row?.checkinAt ?? at)],
  ]),

  stopServing: rowByRow(({ memberId, undo }, at) => [
    [memberId, (row) => (row && !undo ? left(row, at) : undefined)],
  ]),
};
