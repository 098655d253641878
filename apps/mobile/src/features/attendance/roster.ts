import {
  allOf,
  partOf,
  useAttendanceQuery,
  useDirectoryQuery,
  useEventQuery,
  useSetup,
  type Directory,
  type Read,
} from "@lambkin/api";
import type { Attendee, MinistryEvent, Person, Room } from "@lambkin/contract";
import {
  alphabetical,
  fullName,
  quickStatsOf,
  stageOf,
  type EventStage,
  type QuickStats,
} from "@lambkin/domain";
import { useClock } from "../../components/use-clock";
import { useEventName } from "../../components/use-event-name";

/** `id` is the kid's or the staff member's. */
export type Stay = Attendee & { id: string; name: string; kid?: Person };
export type KidStay = Stay & { kid: Person };

/** One event's attendance, joined to the names that the device holds. */
export interface Roster {
  event: MinistryEvent;
  name: string;
  stage: EventStage;
  now: Date;
  rooms: Room[];
  attendees: Attendee[];
  /** Each A to Z. */
  kids: KidStay[];
  staff: Stay[];
  /** Kids whose attendance row reached this device before their person record did. */
  unsyncedKids: Stay[];
  directory: Directory;
  /** When the server last confirmed the list. Empty where it never has. */
  confirmedAt?: Date;
}

export function useRoster(eventId: string): Read<Roster> {
  const { all, nameOf } = useSetup();
  const { now, timezone } = useClock();
  const nameOfEvent = useEventName();
  const reads = {
    event: useEventQuery(eventId),
    list: useAttendanceQuery(eventId),
    directory: useDirectoryQuery(),
  };

  return partOf(allOf(reads), ({ event, list, directory }) => {
    const kids = list.items.flatMap((row) => {
      const kid = directory.personById.get(row.personId ?? "");
      return kid ? { ...row, id: kid.id, name: fullName(kid), kid } : [];
    });
    const unsyncedKids = list.items.flatMap((row) =>
      row.personId && !directory.personById.has(row.personId)
        ? { ...row, id: row.personId, name: "New kid (name not loaded yet)" }
        : [],
    );
    const staff = list.items.flatMap((row) =>
      row.memberId ? { ...row, id: row.memberId, name: nameOf(row.memberId) } : [],
    );
    return {
      ...{ event, directory, now, unsyncedKids, name: nameOfEvent(event), attendees: list.items },
      stage: stageOf(event, now.toISOString(), timezone),
      rooms: all.rooms.filter((room) => event.roomIds.includes(room.id)),
      kids: alphabetical(kids, (stay) => stay.name),
      staff: alphabetical(staff, (stay) => stay.name),
      confirmedAt: list.neverLoaded ? undefined : new Date(reads.list.updatedAt),
    };
  });
}

export const isIn = (attendee: Attendee): boolean => attendee.status === "checked_in";

/** Without a room, all of them. */
export function inRoom<Row extends Attendee>(rows: readonly Row[], room?: Room): Row[] {
  return rows.filter((row) => !room || row.roomId === room.id);
}

export function stayOf({ kids }: Roster, kidId: string): KidStay | undefined {
  return kids.find((stay) => stay.id === kidId);
}

/** What capacity counts, whatever stage the event is at. */
export function kidsIn({ attendees }: Roster, room?: Room): number {
  return inRoom(attendees, room).filter((row) => row.personId && isIn(row)).length;
}

export function statsOf({ attendees, stage, directory }: Roster, room?: Room): QuickStats {
  return quickStatsOf(inRoom(attendees, room), stage, (id) => directory.personById.get(id)?.gender);
}
