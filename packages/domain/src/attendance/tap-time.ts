import type { Instant } from "../time";

/** A smaller gap may be the request's own time on the way. */
const wrongClockFromMs = 30_000;

/**
 * When a tap happened by the server's clock. Check-ins and check-outs are ordered by their taps, so a tablet
 * that runs an hour fast would otherwise bring collected kids back.
 */
export function tapTime(claimed: Instant | undefined, now: Date, deviceAheadMs = 0): Instant {
  const error = Math.abs(deviceAheadMs) >= wrongClockFromMs ? deviceAheadMs : 0;
  const corrected = claimed ? Math.max(0, Date.parse(claimed) - error) : Infinity;
  return new Date(Math.min(corrected, now.getTime())).toISOString();
}
