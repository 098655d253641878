import { stageOf, tapTime, type Instant } from "@lambkin/domain";
import { Injectable } from "@nestjs/common";
import { eq, sql } from "drizzle-orm";
import type { MinistryCaller } from "../auth/caller";
import { Database } from "../database/database";
import { anyId, givenMinistry, ownRows } from "../database/scope";
import { eventRooms, events } from "../events/events.tables";
import { mergedPeople, people } from "../families/families.tables";
import { rooms } from "../setup/setup.tables";
import { attendance, checkIns } from "./attendance.tables";
import { claimCodesOfStay } from "./rosters";

export type Stay = typeof attendance.$inferSelect & { claimCodes: string[] };

interface Knock {
  eventId: string;
  at?: Instant;
  /** Of a check-in, which may have been heard before. */
  id?: string;
  kids: readonly { personId: string; roomId?: string }[];
}

/** How things stand for some kids and rooms. Whatever is not in this ministry's event is left out. */
export interface DoorView {
  /** The time of the tap, by the server's clock. */
  at: Instant;
  /** `entryAt` is the check-in time to show: attendance entered on a later day is put at the event's start. */
  event?: { cancelled: boolean; past: boolean; entryAt: Instant };
  /** By the id that was asked for, which after a merge is not the kid's own. */
  kids: Map<string, { id: string; familyId: string; stay?: Stay }>;
  rooms: Map<string, { capacity: number | null; kidsIn: number }>;
  earlier?: { eventId: string; claimCode: string | null; personIds: string[] };
}

const { placeholder } = sql;

const lockedKids = sql<{ askedId: string; id: string; familyId: string }[]>`array(${sql`
  select json_build_object('askedId', asked, 'id', ${people.id}, 'familyId', ${people.familyId})
  from unnest(${placeholder("personIds")}::uuid[]) asked
  left join ${mergedPeople} on ${ownRows(givenMinistry, mergedPeople, sql`${mergedPeople.oldId} = asked`)}
  join ${people} on ${people.id} = coalesce(${mergedPeople.keptId}, asked)
  where ${ownRows(givenMinistry, people, sql`${people.kind} = 'kid'`)}
  order by ${people.id} for no key update of ${people}`})`;

const lockedRooms = sql<{ id: string; capacity: number | null }[]>`array(${sql`
  select json_build_object('id', ${rooms.id}, 'capacity', ${rooms.capacity})
  from ${eventRooms} join ${rooms} on ${rooms.id} = ${eventRooms.roomId}
  where ${eventRooms.eventId} = ${events.id} and ${anyId(eventRooms.roomId, placeholder("roomIds"))}
  order by ${rooms.id} for no key update of ${eventRooms}`})`;

const kidsInRooms = sql<Record<string, number> | null>`(select json_object_agg(room_id, kids) from (
  select room_id, count(person_id) as kids from ${attendance}
  where event_id = ${events.id} and room_id = any(${placeholder("roomIds")}::uuid[]) and checkout_at is null
    and cardinality(${placeholder("roomIds")}::uuid[]) > 0
  group by room_id) counts)`;

/** Every change to a kid's attendance starts here, so that changes to one kid or one room take turns. */
@Injectable()
export class Door {
  private readonly locks;
  private readonly facts;

  constructor(db: Database) {
    const thisEvent = ownRows(givenMinistry, events, eq(events.id, placeholder("eventId")));
    const { startsAt, endsAt, cancelled } = events;
    // Kids, then rooms, each in id order, so that no two writes can wait for each other.
    this.locks = db.prepared((orm) =>
      orm
        .select({ startsAt, endsAt, cancelled, kids: lockedKids, rooms: lockedRooms })
        .from(events)
        .where(thisEvent)
        .prepare("door_locks"),
    );
    const { eventId, claimCode, personIds } = checkIns;
    const theirStays = sql`${attendance.eventId} = ${events.id} and ${anyId(attendance.personId, placeholder("kidIds"))}`;
    this.facts = db.prepared((orm) =>
      orm
        .select({
          stay: attendance,
          claimCodes: claimCodesOfStay,
          earlier: { eventId, claimCode, personIds },
          kidsInRooms,
        })
        .from(events)
        .leftJoin(attendance, theirStays)
        .leftJoin(checkIns, ownRows(givenMinistry, checkIns, eq(checkIns.id, placeholder("checkInId"))))
        .where(thisEvent)
        .prepare("door_facts"),
    );
  }

  async open(caller: MinistryCaller, { eventId, id, kids, ...knock }: Knock): Promise<DoorView> {
    const { id: ministryId, timezone } = caller.ministry;
    const [held] = await this.locks().execute({
      ...{ ministryId, eventId },
      personIds: kids.map((kid) => kid.personId),
      roomIds: kids.flatMap((kid) => kid.roomId ?? []),
    });
    const at = tapTime(knock.at, new Date(), caller.deviceAheadMs);
    if (!held) return { at, kids: new Map(), rooms: new Map() };

    // A statement sees only what was committed when it began, so the facts are read in one after the locks.
    const facts = await this.facts().execute({
      ...{ ministryId, eventId, checkInId: id ?? null },
      kidIds: held.kids.map((kid) => kid.id),
      roomIds: held.rooms.flatMap((room) => (room.capacity === null ? [] : room.id)),
    });
    const stays = facts.flatMap(({ stay, claimCodes }) => (stay ? { ...stay, claimCodes } : []));
    const stayOf = (kidId: string): Stay | undefined => stays.find((stay) => stay.personId === kidId);
    const kidsIn = (roomId: string): number => facts[0]?.kidsInRooms?.[roomId] ?? 0;
    const past = stageOf(held, at, timezone) === "past";
    return {
      at,
      event: {
        cancelled: held.cancelled,
        past,
        entryAt: past ? held.startsAt : at,
      },
      kids: new Map(held.kids.map((kid) => [kid.askedId, { ...kid, stay: stayOf(kid.id) }])),
      rooms: new Map(held.rooms.map((room) => [room.id, { ...room, kidsIn: kidsIn(room.id) }])),
      earlier: facts[0]?.earlier ?? undefined,
    };
  }
}
