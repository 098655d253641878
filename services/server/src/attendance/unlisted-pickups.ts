import type { Input } from "@lambkin/contract";
import { fullName, normalizeName, tapTime, type Named } from "@lambkin/domain";
import { Injectable } from "@nestjs/common";
import { eq, isNull } from "drizzle-orm";
import type { MemberCaller, MinistryCaller } from "../auth/caller";
import { Database } from "../database/database";
import { ownRow, ownRows } from "../database/scope";
import { families, people, pickupAdults } from "../families/families.tables";
import { AttendanceRecord } from "./attendance-record";
import { AttendanceStateLoader } from "./attendance-state";
import { attendance, attendanceNotes as notes } from "./attendance.tables";
import { CheckInStore } from "./check-in-store";

type Pickup = typeof notes.$inferSelect;
type AttendingKid = Named & { id: string; isGuest: boolean };

/** Pickups that a room records by name, because the kid is a guest whom only an offline kiosk knows. */
@Injectable()
export class UnlistedPickups {
  constructor(
    private readonly db: Database,
    private readonly states: AttendanceStateLoader,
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
  async applyPickups(caller: MinistryCaller, eventId: string): Promise<void> {
    // Without the lock, two concurrent transactions would each miss the other's row.
    await this.db.lock(`unlisted pickups ${eventId}`);
    const isUnmatched = [eq(notes.kind, "unlisted_pickup"), isNull(notes.personId)];
    const pickups = await this.db.orm
      .select()
      .from(notes)
      .where(ownRows(caller, notes, eq(notes.eventId, eventId), ...isUnmatched));
    if (pickups.length === 0) return;

    const kids = await this.listKids(caller, eventId);
    const names = kids.map((kid) => normalizeName(fullName(kid)));
    for (const pickup of pickups) {
      const name = normalizeName(pickup.kidName ?? "");
      const [kid, namesake] = kids.filter((_kid, index) => names[index] === name);
      if (kid?.isGuest && !namesake) await this.checkOutGuest(caller, pickup, kid.id);
    }
  }

  /** Leaves any doubtful case to a leader, since a wrong check-out would drop a kid from the roll call. */
  private async checkOutGuest(caller: MinistryCaller, pickup: Pickup, personId: string): Promise<void> {
    const { orm } = this.db;
    const state = await this.states.loadForUpdate(caller, { eventId: pickup.eventId, kids: [{ personId }] });
    const stay = state.kids.get(personId)?.stay;
    if (!stay || stay.arrivedAt || stay.checkoutAt || stay.checkinAt > pickup.at) return;
    if (pickup.roomId && pickup.roomId !== stay.roomId) return;
    const barredAdults = ownRows(
      caller,
      pickupAdults,
      eq(pickupAdults.kidId, personId),
      eq(pickupAdults.kind, "barred"),
    );
    if ((await orm.$count(pickupAdults, barredAdults)) > 0) return;

    await this.store.changeStay(caller, stay, { status: "checked_out", checkoutAt: pickup.at });
    await orm
      .update(notes)
      .set({ personId })
      .where(ownRow(caller, notes, pickup.id));
  }

  private listKids(caller: MinistryCaller, eventId: string): Promise<AttendingKid[]> {
    return this.db.orm
      .select({ id: people.id, first: people.first, last: people.last, isGuest: families.needsReview })
      .from(attendance)
      .innerJoin(people, eq(people.id, attendance.personId))
      .innerJoin(families, eq(families.id, people.familyId))
      .where(ownRows(caller, attendance, eq(attendance.eventId, eventId)));
  }
}
