// The server and phones share these bundled rules. Node's own can be a year old, and Hermes's vary by device.
import moment from "moment-timezone";

/** In minutes east of UTC, or NaN for an unknown `timezone`. */
export function getUtcOffset(timezone: string, date: Date): number {
  return -(moment.tz.zone(timezone)?.utcOffset(date.getTime()) ?? NaN);
}

/** Milliseconds since 1970 for a local `YYYY-MM-DDTHH:mm` in `timezone`. */
export function parseLocalDateTime(timezone: string, dateTime: string): number {
  return moment.tz(dateTime, "YYYY-MM-DDTHH:mm", timezone).valueOf();
}
