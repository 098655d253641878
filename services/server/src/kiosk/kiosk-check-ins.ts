import type { CheckInAnswer, Input } from "@lambkin/contract";
import { guestRecordOf, type Guest } from "@lambkin/domain";
import { Injectable } from "@nestjs/common";
import { eq } from "drizzle-orm";
import { AttendanceRecord } from "../attendance/attendance-record";
import { attendance } from "../attendance/attendance.tables";
import { CheckInStore } from "../attendance/check-in-store";
import { CheckInsService } from "../attendance/check-ins.service";
import { UnlistedPickups } from "../attendance/unlisted-pickups";
import type { KioskCaller } from "../auth/caller";
import { Database } from "../database/database";
import { ownRows } from "../database/scope";
import { directoryEntries } from "../families/directory.tables";
import { FamiliesService } from "../families/families.service";
import { StrayCheckIns } from "./stray-check-ins";

@Injectable()
export class KioskCheckIns {
  constructor(
    private readonly db: Database,
    private readonly checkIns: CheckInsService,
    private readonly families: FamiliesService,
    private readonly record: AttendanceRecord,
    private readonly store: CheckInStore,
    private readonly strays: StrayCheckIns,
    private readonly unlistedPickups: UnlistedPickups,
  ) {}

  /** Answers for each kid even where nobody got in, since the family's screen gives each their own reason. */
  async checkIn(caller: KioskCaller, { guest, ...checkIn }: Input<"kioskCheckIn">): Promise<CheckInAnswer> {
    if (guest) await this.register(caller, guest);
    const answer = await this.checkIns.admit(caller, checkIn);
    if (guest) await this.unlistedPickups.applyPickups(caller, checkIn.eventId);

    const unplaced = checkIn.kids.filter(({ personId }) =>
      answer.kids.some((kid) => kid.personId === personId && kid.outcome === "not_found"),
    );
    if (checkIn.printed && unplaced.length > 0)
      await this.strays.keep(caller, { ...checkIn, kids: unplaced });
    if (checkIn.printed && checkIn.claimCode && checkIn.claimCode !== answer.claimCode)
      await this.flagDuplicateCode(caller, checkIn.eventId, checkIn.claimCode);
    return answer;
  }

  async recordReprint(caller: KioskCaller, reprint: Input<"kioskReprint">): Promise<void> {
    const { eventId, checkInId, personId, status } = attendance;
    const kids = await this.db.orm
      .select({ personId })
      .from(attendance)
      .where(
        ownRows(
          caller,
          attendance,
          eq(eventId, reprint.eventId),
          eq(checkInId, reprint.checkInId),
          eq(status, "checked_in"),
        ),
      );
    await this.record.add(
      caller,
      reprint,
      kids.map((kid) => ({ ...kid, kind: "reprint" })),
    );
  }

  /**
   * Revoking a kiosk frees its codes, so `claimCode` may have been issued again while its tag was unsent.
   * Two families then hold it, and it must not release the other family's kids without a named adult.
   */
  private async flagDuplicateCode(caller: KioskCaller, eventId: string, claimCode: string): Promise<void> {
    const flaggedKids = await this.store.flagDuplicateCode(caller, eventId, claimCode);
    await this.record.add(
      caller,
      { eventId },
      flaggedKids.map((kid) => ({ ...kid, kind: "two_tags" })),
    );
  }

  /** Once, however often it is sent. The directory also remembers a family that was since merged or deleted. */
  private async register(caller: KioskCaller, guest: Guest): Promise<void> {
    await this.db.lock(`guest ${guest.id}`);
    const listed = ownRows(caller, directoryEntries, eq(directoryEntries.familyId, guest.id));
    if (await this.db.orm.$count(directoryEntries, listed)) return;
    await this.families.add(caller, [
      { ...guestRecordOf(guest, caller.ministry.country), needsReview: true },
    ]);
  }
}
