import type { Room } from "@lambkin/contract";
import { counted, formatGrade } from "@lambkin/domain";

function span(low: number | null, high: number | null, say: (end: number) => string): string | undefined {
  if (low === null) return high === null ? undefined : `Up to ${say(high)}`;
  if (high === null) return `${say(low)} and up`;
  return low === high ? say(low) : `${say(low)} to ${say(high)}`;
}

/** "Pre-K to K · Holds 16". */
export function describeRoom(room: Room, nameOf: (tagId: string) => string): string {
  const who = [
    span(room.minGrade, room.maxGrade, formatGrade),
    span(room.minAgeMonths, room.maxAgeMonths, (months) => counted(months, "month")),
    ...room.tagIds.map(nameOf),
  ].filter(Boolean);
  return [...(who.length > 0 ? who : ["Any kid"]), room.capacity && `Holds ${room.capacity}`]
    .filter(Boolean)
    .join(" · ");
}
