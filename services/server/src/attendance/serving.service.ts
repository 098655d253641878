import type { Input } from "@lambkin/contract";
import { tapTime } from "@lambkin/domain";
import { Injectable } from "@nestjs/common";
import { eq, ne, sql } from "drizzle-orm";
import { compact } from "es-toolkit";
import type { MemberCaller } from "../auth/caller";
import { Database } from "../database/database";
import { ownRows } from "../database/scope";
import { found } from "../http/refusal";
import { members } from "../members/members.tables";
import { AttendanceStateLoader } from "./attendance-state";
import { attendance } from "./attendance.tables";

/** Staff and helpers in rooms. They have no claim code, and take no place in a room's capacity. */
@Injectable()
export class ServingService {
  constructor(
    private readonly db: Database,
    private readonly states: AttendanceStateLoader,
  ) {}

  /** Someone who was serving in another room of the event moves here. */
  async start(caller: MemberCaller, { memberId, roomId, ...tap }: Input<"startServing">): Promise<void> {
    const { orm } = this.db;
    const onStaff = ownRows(caller, members, eq(members.id, memberId), ne(members.role, "parent"));
    found(await orm.select({ id: members.id }).from(members).where(onStaff), "staff member");
    const { event } = await this.states.loadForUpdate(caller, { ...tap, kids: [] });
    const { entryAt } = found(compact([event]), "event");

    await orm
      .insert(attendance)
      .values({
        ...{ ministryId: caller.ministry.id, eventId: tap.eventId, memberId, roomId },
        ...{ via: "manual", checkinAt: entryAt, arrivedAt: entryAt },
      })
      .onConflictDoUpdate({
        target: [attendance.memberId, attendance.eventId],
        set: { roomId, status: "checked_in", checkoutAt: null },
      });
  }

  async stop(caller: MemberCaller, { eventId, memberId, at, undo }: Input<"stopServing">): Promise<void> {
    const { orm } = this.db;
    const theirRow = ownRows(
      caller,
      attendance,
      eq(attendance.eventId, eventId),
      eq(attendance.memberId, memberId),
    );
    const leftAt = tapTime(at, new Date(), caller.deviceAheadMs);
    const checkoutAt = sql`greatest(${attendance.checkinAt}, ${leftAt})`;
    if (undo) await orm.delete(attendance).where(theirRow);
    else await orm.update(attendance).set({ status: "checked_out", checkoutAt }).where(theirRow);
  }
}
