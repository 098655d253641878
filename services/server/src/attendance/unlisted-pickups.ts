import type { Input } from "@lambkin/contract";
import { fullName, isSameName, tapTime, type Instant, type Named } from "@lambkin/domain";
import { Injectable } from "@nestjs/common";
import { eq, isNull } from "drizzle-orm";
import type { MemberCaller } from "../auth/caller";
import { Database } from "../database/database";
import { ownRow, ownRows, type Scope } from "../database/scope";
import { families, people } from "../families/families.tables";
import { AttendanceRecord } from "./attendance-record";
import { attendance, attendanceNotes as notes } from "./attendance.tables";
import { CheckInStore } from "./check-in-store";

type GuestStay = Named & { id: string; personId: string; checkinAt: Instant };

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
    if (pickups.length === 0) return;

    const guests = new Set(await this.listIncomingGuests(scope, eventId));
    for (const { id, at, kidName } of pickups) {
      const [guest, namesake] = [...guests].filter(
        (kid) => kid.checkinAt <= at && isSameName(fullName(kid), kidName ?? ""),
      );
      // Only a unique match counts, since a wrong check-out would drop a kid from the roll call.
      if (!guest || namesake) continue;
      guests.delete(guest);
      await this.store.changeStay(scope, guest, { status: "checked_out", checkoutAt: at });
      await this.db.orm
        .update(notes)
        .set({ personId: guest.personId })
        .where(ownRow(scope, notes, id));
    }
  }

  private listIncomingGuests(scope: Scope, eventId: string): Promise<GuestStay[]> {
    const { id, checkinAt, arrivedAt, checkoutAt } = attendance;
    const isIncomingGuest = [isNull(arrivedAt), isNull(checkoutAt), families.needsReview];
    return this.db.orm
      .select({ id, checkinAt, personId: people.id, first: people.first, last: people.last })
      .from(attendance)
      .innerJoin(people, eq(people.id, attendance.personId))
      .innerJoin(families, eq(families.id, people.familyId))
      .where(ownRows(scope, attendance, eq(attendance.eventId, eventId), ...isIncomingGuest));
  }
}
