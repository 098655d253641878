import type { Input } from "@lambkin/contract";
import {
  gravestVerdict,
  pickupListsOf,
  releaseVerdict,
  type Instant,
  type ReleaseVerdict,
} from "@lambkin/domain";
import { Injectable } from "@nestjs/common";
import { arrayContains, eq, gt, ne } from "drizzle-orm";
import { uniqBy } from "es-toolkit";
import type { MemberCaller } from "../auth/caller";
import { Database } from "../database/database";
import { ownRows } from "../database/scope";
import { FamilyRecords } from "../families/family-records";
import { Refusal } from "../http/refusal";
import { AttendanceRecord, type NewNote } from "./attendance-record";
import { attendance, checkIns } from "./attendance.tables";
import { CheckInStore } from "./check-in-store";
import { Door, type DoorView, type Stay } from "./door";

type CheckOut = Input<"checkOut">;
type Leaver = CheckOut["kids"][number] & { stay?: Stay; verdict: ReleaseVerdict };

const gone = new Refusal("not_found", "That kid or event is no longer here.");

function notesOn(
  { claimCode, adult }: CheckOut,
  { personId, stay, verdict }: Leaver,
  left: boolean,
): NewNote[] {
  const wrongCode = releaseVerdict(stay, { allowed: [], barred: [] }, { claimCode }) === "mismatch";
  const kinds = [
    wrongCode && "mismatch",
    left && adult && "named_adult",
    left && verdict !== "released" && "doubtful_pickup",
    !left && verdict === "barred" && "barred_adult",
  ] as const;
  return kinds.flatMap((kind) => (kind ? { kind, personId, adultName: adult?.name } : []));
}

@Injectable()
export class CheckOutsService {
  constructor(
    private readonly db: Database,
    private readonly door: Door,
    private readonly store: CheckInStore,
    private readonly families: FamilyRecords,
    private readonly record: AttendanceRecord,
  ) {}

  /** A check-out made offline stands whatever the verdict, because the child has already gone. */
  async release(caller: MemberCaller, checkOut: CheckOut): Promise<ReleaseVerdict> {
    const { id: tapId, eventId } = checkOut;
    const kids = checkOut.kids.map(({ personId }) => ({ personId }));
    const door = await this.door.open(caller, { eventId, at: checkOut.at, kids });
    const leavers = await this.judge(caller, checkOut, door);

    const verdict = checkOut.offline ? "released" : gravestVerdict(leavers.map((kid) => kid.verdict));
    const left = verdict === "released";
    if (left) for (const leaver of leavers) await this.leave(caller, eventId, door.at, leaver);
    const notes = leavers.flatMap((leaver) => notesOn(checkOut, leaver, left));
    await this.record.add(caller, { eventId, at: door.at, tapId }, notes);
    return verdict;
  }

  async recordRefusal(
    caller: MemberCaller,
    { personIds, kind, roomId, adultName, ...tap }: Input<"recordRefusedPickup">,
  ): Promise<void> {
    const door = await this.door.open(caller, { ...tap, kids: personIds.map((personId) => ({ personId })) });
    if (!door.event) throw gone;
    const kidIds = [...door.kids.values()].map((kid) => kid.id);
    const notes = (kidIds.length > 0 ? kidIds : [null]).map((personId) => ({
      kind,
      personId,
      roomId,
      adultName,
    }));
    await this.record.add(caller, { ...tap, at: door.at }, notes);
  }

  private async judge(caller: MemberCaller, checkOut: CheckOut, door: DoorView): Promise<Leaver[]> {
    const familyIds = [...door.kids.values()].map((kid) => kid.familyId);
    const families = await this.families.load(caller, familyIds);
    const leavers = checkOut.kids.map((asked) => {
      const { id, familyId, stay } = door.kids.get(asked.personId) ?? {};
      const people = families.find((family) => family.id === familyId)?.people ?? [];
      const kid = people.find((person) => person.id === id);
      if (!kid) throw gone;
      const verdict = releaseVerdict(stay, pickupListsOf(kid, people), checkOut);
      return { ...asked, personId: kid.id, stay, verdict };
    });
    return uniqBy(leavers, (leaver) => leaver.personId);
  }

  private async leave(caller: MemberCaller, eventId: string, at: Instant, leaver: Leaver): Promise<void> {
    const { personId, roomId, stay } = leaver;
    if (!stay) {
      // The check-in is still on an offline kiosk. When it comes, it finds the kid collected.
      await this.db.orm.insert(attendance).values({
        ...{ ministryId: caller.ministry.id, eventId, personId, roomId, via: "kiosk" },
        ...{ status: "checked_out", checkinAt: at, arrivedAt: at, checkoutAt: at },
      });
    } else if (!(await this.cameBackAfter(caller, eventId, at, leaver))) {
      const checkoutAt = [at, stay.checkinAt, stay.checkoutAt ?? at].sort().at(-1);
      await this.store.changeStay(caller, stay, { status: "checked_out", checkoutAt });
    }
  }

  /** A check-out that syncs late must not take a kid who has since returned off the room's list. */
  private async cameBackAfter(
    caller: MemberCaller,
    eventId: string,
    at: Instant,
    { personId, checkInId }: Leaver,
  ): Promise<boolean> {
    const laterCheckIns = ownRows(
      caller,
      checkIns,
      eq(checkIns.eventId, eventId),
      arrayContains(checkIns.personIds, [personId]),
      gt(checkIns.tappedAt, at),
      checkInId ? ne(checkIns.id, checkInId) : undefined,
    );
    return (await this.db.orm.$count(checkIns, laterCheckIns)) > 0;
  }
}
