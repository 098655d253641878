import type { Person, Room } from "@lambkin/contract";
import { ageInMonths, type LocalDate } from "@lambkin/domain";
import type { Demo } from "./demo";

export interface Seat {
  kid: Person;
  roomId: string;
}

const within = (value: number, low: number | null, high: number | null): boolean =>
  low !== null && high !== null && low <= value && value <= high;

/** The kids of the families who came, each in their room. */
export function turnout(
  { families, setup }: Demo,
  date: LocalDate,
  came: (surname: string) => boolean,
): Seat[] {
  const suits = (kid: Person, room: Room): boolean =>
    kid.grade === null
      ? within(ageInMonths(kid.birthdate ?? date, date), room.minAgeMonths, room.maxAgeMonths)
      : within(kid.grade, room.minGrade, room.maxGrade);

  return families
    .flatMap((family) => family.people)
    .filter((person) => person.kind === "kid" && !person.archived && came(person.last))
    .flatMap((kid) => {
      const room = setup.rooms.find((it) => !it.archived && suits(kid, it));
      return room ? { kid, roomId: room.id } : [];
    });
}

/** The volunteers, spread over the rooms. */
export function rota({ setup }: Demo): { memberId: string; roomId: string }[] {
  const rooms = setup.rooms.filter((room) => !room.archived);
  return setup.staff
    .filter((member) => member.role === "staff" && member.status === "active")
    .map((member, index) => ({ memberId: member.id, roomId: rooms[(index + 3) % rooms.length]?.id ?? "" }));
}
