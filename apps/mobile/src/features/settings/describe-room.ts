import type { Room } from "@lambkin/contract";
import { formatGrade } from "@lambkin/domain";

function span(
  low: number | null,
  high: number | null,
  say: (end: number) => string,
  unit = "",
): string | undefined {
  if (low === null) return high === null ? undefined : `Up to ${say(high)}${unit}`;
  if (high === null) return `${say(low)}${unit} and up`;
  return `${low === high ? "" : `${say(low)} to `}${say(high)}${unit}`;
}

/** "Pre-K to K · Holds 16". */
export function describeRoom(room: Room, nameOf: (tagId: string) => string): string {
  const who = [
    span(room.minGrade, room.maxGrade, formatGrade),
    span(room.minAgeMonths, room.maxAgeMonths, String, " months"),
    ...room.tagIds.map(nameOf),
  ].filter(Boolean);
  return [...(who.length > 0 ? who : ["Any kid"]), room.capacity && `Holds\u00A0${room.capacity}`]
    .filter(Boolean)
    .join(" · ");
}
