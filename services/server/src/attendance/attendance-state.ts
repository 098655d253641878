import { stageOf, tapTime, type Instant } from "@lambkin/domain";
import { Injectable } from "@nestjs/common";
import type { MinistryCaller } from "../auth/caller";
import { Database } from "../database/database";
import { prepareLockQuery, prepareStateQuery } from "./attendance-state-queries";

type StateRow = Awaited<ReturnType<ReturnType<typeof prepareStateQuery>["execute"]>>[number];

export type Stay = NonNullable<StateRow["stay"]> & { personId: string };

interface StateRequest {
  eventId: string;
  at?: Instant;
  checkInId?: string;
  kids: readonly { personId: string; roomId?: string }[];
}

/** The current state of some kids and rooms at one event. Ids that the ministry does not own are omitted. */
export interface AttendanceState {
  /** The time of the tap, by the server's clock. */
  at: Instant;
  /** `entryAt` is the check-in time to show: attendance entered on a later day is put at the event's start. */
  event?: { cancelled: boolean; past: boolean; entryAt: Instant };
  /** Keyed by the requested id, which after a merge differs from `id`. */
  kids: Map<string, { id: string; familyId: string; stay?: Stay }>;
  /** `kidsIn` is counted only where `capacity` is set. */
  rooms: Map<string, { capacity: number | null; kidsIn: number }>;
  /** The row for `checkInId`, if that check-in was received before. */
  storedCheckIn?: StateRow["storedCheckIn"];
}

@Injectable()
export class AttendanceStateLoader {
  private readonly lockQuery;
  private readonly stateQuery;

  constructor(db: Database) {
    this.lockQuery = db.prepared(prepareLockQuery);
    this.stateQuery = db.prepared(prepareStateQuery);
  }

  /** Every attendance write starts here, which serializes the writes to one kid or one room. */
  async loadForUpdate(caller: MinistryCaller, request: StateRequest): Promise<AttendanceState> {
    const parameters = {
      ministryId: caller.ministry.id,
      eventId: request.eventId,
      checkInId: request.checkInId ?? null,
      personIds: request.kids.map((kid) => kid.personId),
      roomIds: request.kids.map((kid) => kid.roomId ?? null),
    };
    // A statement's snapshot predates its lock waits, so the read is a second statement. The transaction's
    // connection pipelines both and runs them in this order.
    const [, rows] = await Promise.all([
      this.lockQuery().execute(parameters),
      this.stateQuery().execute(parameters),
    ]);

    const at = tapTime(request.at, new Date(), caller.deviceAheadMs);
    const state: AttendanceState = { at, kids: new Map(), rooms: new Map() };
    if (!rows[0]) return state;

    for (const { requestedId, kid, stay, room } of rows) {
      if (room) state.rooms.set(room.id, room);
      if (kid)
        state.kids.set(requestedId, { ...kid, stay: stay ? { ...stay, personId: kid.id } : undefined });
    }
    const { event, storedCheckIn } = rows[0];
    const past = stageOf(event, at, caller.ministry.timezone) === "past";
    const entryAt = past ? event.startsAt : at;
    return { ...state, storedCheckIn, event: { cancelled: event.cancelled, past, entryAt } };
  }
}
