import { once, sortBy } from "es-toolkit";
import { ageInMonths } from "../people";
import type { LocalDate } from "../time";

export interface KidToPlace {
  birthdate: LocalDate | null;
  grade: number | null;
  tagIds: readonly string[];
}

export interface RoomLimits {
  minGrade: number | null;
  maxGrade: number | null;
  minAgeMonths: number | null;
  maxAgeMonths: number | null;
  capacity: number | null;
  tagIds: readonly string[];
}

/** A range with neither end says nothing about who belongs, so it matches nobody. */
function within(value: number | null, low: number | null, high: number | null): boolean {
  if (value === null || (low === null && high === null)) return false;
  return (low ?? value) <= value && value <= (high ?? value);
}

export function hasSpace({ capacity }: Pick<RoomLimits, "capacity">, kidsIn: number): boolean {
  return capacity === null || kidsIn < capacity;
}

/** By tag, else grade, else age, else a room with no limits. Nothing where the family has to choose. */
export function suggestRoom<Room extends RoomLimits>(
  kid: KidToPlace,
  rooms: readonly Room[],
  date: LocalDate,
  kidsIn: (room: Room) => number = () => 0,
): Room | undefined {
  // Lazy, because a roll calls this for every kid, and most match by grade first.
  const getMonths = once(() => (kid.birthdate === null ? null : ageInMonths(kid.birthdate, date)));
  const tests: ((room: Room) => boolean)[] = [
    (room) => room.tagIds.some((tagId) => kid.tagIds.includes(tagId)),
    (room) => within(kid.grade, room.minGrade, room.maxGrade),
    (room) =>
      (room.minAgeMonths ?? room.maxAgeMonths) !== null &&
      within(getMonths(), room.minAgeMonths, room.maxAgeMonths),
    (room) =>
      room.tagIds.length === 0 &&
      [room.minGrade, room.maxGrade, room.minAgeMonths, room.maxAgeMonths].every((end) => end === null),
  ];
  const equals = tests.map((test) => rooms.filter(test)).find((suited) => suited.length > 0) ?? [];
  // A small room can be both the emptiest and full.
  return sortBy(equals, [(room) => Number(!hasSpace(room, kidsIn(room))), kidsIn])[0];
}
