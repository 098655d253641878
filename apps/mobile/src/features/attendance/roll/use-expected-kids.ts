import { useSetup } from "@lambkin/api";
import type { Person, Room } from "@lambkin/contract";
import { isOffered, suggestRoom } from "@lambkin/domain";
import { useMemo } from "react";
import type { Roster } from "../roster";

/** The kids whom a kiosk would offer this event, and could send to this room. */
export function useExpectedKids({ event, directory }: Roster, room?: Room): ReadonlySet<Person> {
  const { rooms } = useSetup().all;
  return useMemo(() => {
    const open = rooms.filter(({ id }) => event.roomIds.includes(id));
    function matchesRoom(kid: Person): boolean {
      if (!room) return true;
      // Most kids don't fit this room at all, which is much cheaper to test than comparing every room.
      if (!suggestRoom(kid, [room], event.date)) return false;
      // Calling this room the emptiest makes it win wherever it suits a kid as well as another does.
      return suggestRoom(kid, open, event.date, (each) => (each === room ? -1 : 0)) === room;
    }
    return new Set(directory.kids.filter((kid) => isOffered(kid, event) && matchesRoom(kid)));
  }, [directory, event, rooms, room]);
}
