import type { Input } from "@lambkin/contract";
import { fullName, isSameName, tapTime } from "@lambkin/domain";
import { Injectable } from "@nestjs/common";
import { eq, isNull, lte } from "drizzle-orm";
import type { MemberCaller } from "../auth/caller";
import { Database } from "../database/database";
import { ownRow, ownRows, type Scope } from "../database/scope";
import { families, people } from "../families/families.tables";
import { AttendanceRecord } from "./attendance-record";
import { attendance, attendanceNotes as notes } from "./attendance.tables";
import { CheckInStore } from "./check-in-store";

/** Pickups that a room records by name, because the kid is a guest whom only an offline kiosk knows. */
@Injectable()
export class UnlistedPickups {
  constructor(
    private readonly db: Database,
    private readonly store: CheckInStore,
    private readonly record: AttendanceRecord,
  ) {}

  async recordPickup(
    caller: MemberCaller,
    { eventId, at, ...note }: Input<"recordUnlistedPickup">,
  ): Promise<void> {
    const tap = { eventId, at: tapTime(at, new Date(), caller.deviceAheadMs) };
    await this.record.add(caller, tap, [{ ...note, kind: "unlisted_pickup" }]);
    await this.applyPickups(caller, eventId);
  }

  /** A pickup and its guest's check-in sync in either order, so call this after storing either one. */
  async applyPickups(scope: Scope, eventId: string): Promise<void> {
    // Without the lock, two concurrent transactions would each miss the other's row.
    await this.db.lock(`unlisted pickups ${eventId}`);
    const isUnmatched = [eq(notes.kind, "unlisted_pickup"), isNull(notes.personId)];
    const pickups = await this.db.orm
      .select()
      .from(notes)
      .where(ownRows(scope, notes, eq(notes.eventId, eventId), ...isUnmatched));
    for (const pickup of pickups) await this.applyPickup(scope, pickup);
  }

  /** Checks out a guest only on a unique match, since a wrong check-out would drop a kid from the roll call. */
  private async applyPickup(scope: Scope, pickup: typeof notes.$inferSelect): Promise<void> {
    const { orm } = this.db;
    const incomingGuests = await orm
      .select({ id: attendance.id, personId: people.id, first: people.first, last: people.last })
      .from(attendance)
      .innerJoin(people, eq(people.id, attendance.personId))
      .innerJoin(families, eq(families.id, people.familyId))
      .where(
        ownRows(
          scope,
          attendance,
          eq(attendance.eventId, pickup.eventId),
          lte(attendance.checkinAt, pickup.at),
          isNull(attendance.arrivedAt),
          isNull(attendance.checkoutAt),
          families.needsReview,
        ),
      );
    const [guest, namesake] = incomingGuests.filter((kid) => isSameName(fullName(kid), pickup.kidName ?? ""));
    if (!guest || namesake) return;

    await this.store.changeStay(scope, guest, { status: "checked_out", checkoutAt: pickup.at });
    await orm
      .update(notes)
      .set({ personId: guest.personId })
      .where(ownRow(scope, notes, pickup.id));
  }
}
