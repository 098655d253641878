import type { Instant } from "../time";

export const attendanceStatuses = ["checked_in", "checked_out"] as const;
export const checkInWays = ["kiosk", "manual"] as const;

/** What a check-in answers for each kid. */
export const checkInOutcomes = ["admitted", "already_checked_in", "room_full", "not_found"] as const;
export type CheckInOutcome = (typeof checkInOutcomes)[number];

/** What it does to the kid's record. */
export type Admission =
  | { outcome: "admitted"; as: "in"; overCapacity: boolean }
  | { outcome: "admitted"; as: "two_tags" | "already_in" | "already_collected" }
  | { outcome: Exclude<CheckInOutcome, "admitted"> };

export interface Arrival {
  /** The time of the tap, which may be long before the server hears of it. */
  at: Instant;
  /** The tags are out and the child is on the way, so it is too late to say no. */
  printed?: boolean;
  /** A leader with no connection has already let the child in. */
  offline?: boolean;
  overrideCapacity?: boolean;
}

export function admissionFor(
  { at, printed, offline, overrideCapacity }: Arrival,
  room: { capacity: number | null; kidsIn: number },
  record?: { checkoutAt: Instant | null },
): Admission {
  if (record?.checkoutAt === null) {
    if (printed) return { outcome: "admitted", as: "two_tags" };
    // An offline check-in is stored, since it may follow a check-out that another device has yet to sync.
    return offline ? { outcome: "admitted", as: "already_in" } : { outcome: "already_checked_in" };
  }
  // A check-in that syncs late must never bring a collected child back.
  if (record && at < record.checkoutAt) return { outcome: "admitted", as: "already_collected" };

  const full = room.capacity !== null && room.kidsIn >= room.capacity;
  if (full && !printed && !offline && !overrideCapacity) return { outcome: "room_full" };
  return { outcome: "admitted", as: "in", overCapacity: full };
}
