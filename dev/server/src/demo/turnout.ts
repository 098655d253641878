import type { Person } from "@lambkin/contract";
import { suggestRoom, type LocalDate } from "@lambkin/domain";
import type { Demo } from "./demo";

export interface Seat {
  kid: Person;
  roomId: string;
}

/** The kids of the families who came, each in their room. */
export function turnout(
  { families, setup }: Demo,
  date: LocalDate,
  came: (surname: string) => boolean,
): Seat[] {
  const rooms = setup.rooms.filter((room) => !room.archived);
  return families
    .flatMap((family) => family.people)
    .filter((person) => person.kind === "kid" && !person.archived && came(person.last))
    .flatMap((kid) => {
      const room = suggestRoom(kid, rooms, date);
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
