import type { CheckInAnswer, Input } from "@lambkin/contract";
import { guestRecordOf, type Guest } from "@lambkin/domain";
import { Injectable } from "@nestjs/common";
import { eq } from "drizzle-orm";
import { CheckInsService } from "../attendance/check-ins.service";
import type { KioskCaller } from "../auth/caller";
import { now } from "../database/columns";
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
    private readonly strays: StrayCheckIns,
  ) {}

  /** Answers for each kid even where nobody got in, since the family's screen gives each their own reason. */
  async checkIn(caller: KioskCaller, { guest, ...input }: Input<"kioskCheckIn">): Promise<CheckInAnswer> {
    // A kiosk whose clock runs fast must not put a check-in after the pickup that follows it.
    const checkIn = { ...input, at: input.at && input.at < now() ? input.at : now() };
    if (guest) await this.register(caller, guest);
    const answer = await this.checkIns.admit(caller, checkIn);

    const unplaced = checkIn.kids.filter(({ personId }) =>
      answer.kids.some((kid) => kid.personId === personId && kid.outcome === "not_found"),
    );
    if (checkIn.printed && unplaced.length > 0)
      await this.strays.keep(caller, { ...checkIn, kids: unplaced });
    return answer;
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
