// A browser updates its own rules, so the web app bundles none.
import { TZDate, tzOffset } from "@date-fns/tz";

export const getUtcOffset = tzOffset;

export function parseLocalDateTime(timezone: string, dateTime: string): number {
  const [year = 0, month = 1, day = 1, hour = 0, minute = 0] = dateTime.split(/[-T:]/).map(Number);
  return new TZDate(year, month - 1, day, hour, minute, timezone).getTime();
}
