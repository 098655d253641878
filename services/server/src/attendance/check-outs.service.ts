import type { Input } from "@lambkin/contract";
import {
  gravestVerdict,
  pickupListsOf,
  releaseVerdict,
  type Instant,
  type ReleaseVerdict,
} from "@lambkin/domain";
import { Injectable } from "@nestjs/common";
import { uniqBy } from "es-toolkit";
import type { MemberCaller } from "../auth/caller";
import { Database } from "../database/database";
import { FamilyRecords } from "../families/family-records";
import { Refusal } from "../http/refusal";
import { AttendanceRecord, type NewNote } from "./attendance-record";
import { AttendanceStateLoader, type AttendanceState, type Stay } from "./attendance-state";
import { attendance } from "./attendance.tables";
import { CheckInStore } from "./check-in-store";

type CheckOut = Input<"checkOut">;
type KidVerdict = CheckOut["kids"][number] & { stay?: Stay; verdict: ReleaseVerdict };

const notFound = new Refusal("not_found", "That kid or event is no longer here.");

function buildNotes(
  { claimCode, adult }: CheckOut,
  { personId, stay, verdict }: KidVerdict,
  released: boolean,
): NewNote[] {
  const wrongCode = releaseVerdict(stay, { allowed: [], barred: [] }, { claimCode }) === "mismatch";
  const kinds = [
    wrongCode && "mismatch",
    released && adult && "named_adult",
    released && verdict !== "released" && "doubtful_pickup",
    !released && verdict === "barred" && "barred_adult",
  ] as const;
  return kinds.flatMap((kind) => (kind ? { kind, personId, adultName: adult?.name } : []));
}

@Injectable()
export class CheckOutsService {
  constructor(
    private readonly db: Database,
    private readonly states: AttendanceStateLoader,
    private readonly store: CheckInStore,
    private readonly families: FamilyRecords,
    private readonly record: AttendanceRecord,
  ) {}

  /** A check-out made offline stands whatever the verdict, because the child has already gone. */
  async release(caller: MemberCaller, checkOut: CheckOut): Promise<ReleaseVerdict> {
    const { id, eventId, offline } = checkOut;
    const kids = checkOut.kids.map(({ personId }) => ({ personId }));
    const state = await this.states.loadForUpdate(caller, { eventId, at: checkOut.at, kids });
    const missingCount = kids.filter(({ personId }) => !state.kids.has(personId)).length;
    if (missingCount === kids.length || (missingCount > 0 && !offline)) throw notFound;

    const verdicts = await this.decideVerdicts(caller, checkOut, state);
    // A client that received no response sends the same `id` again, with `offline` set.
    const unapplied = verdicts.filter(({ stay }) => stay?.checkOutId !== id);
    const released = offline === true || unapplied.every(({ verdict }) => verdict === "released");
    if (released) for (const kid of unapplied) await this.closeStay(caller, checkOut, state.at, kid);
    const notes = unapplied.flatMap((kid) => buildNotes(checkOut, kid, released));
    await this.record.add(caller, { eventId, at: state.at, tapId: id }, notes);
    return released ? "released" : gravestVerdict(unapplied.map((kid) => kid.verdict));
  }

  async recordRefusal(
    caller: MemberCaller,
    { personIds, kind, roomId, adultName, ...tap }: Input<"recordRefusedPickup">,
  ): Promise<void> {
    const kids = personIds.map((personId) => ({ personId }));
    const state = await this.states.loadForUpdate(caller, { ...tap, kids });
    if (!state.event) throw notFound;
    const kidIds = [...state.kids.values()].map((kid) => kid.id);
    const notes = (kidIds.length > 0 ? kidIds : [null]).map((personId) => ({
      kind,
      personId,
      roomId,
      adultName,
    }));
    await this.record.add(caller, { ...tap, at: state.at }, notes);
  }

  private async decideVerdicts(
    caller: MemberCaller,
    checkOut: CheckOut,
    state: AttendanceState,
  ): Promise<KidVerdict[]> {
    const familyIds = [...state.kids.values()].map((kid) => kid.familyId);
    const families = await this.families.load(caller, familyIds);
    const verdicts = checkOut.kids.flatMap((requested) => {
      const { id, familyId, stay } = state.kids.get(requested.personId) ?? {};
      const people = families.find((family) => family.id === familyId)?.people ?? [];
      const kid = people.find((person) => person.id === id);
      if (!kid) return [];
      const verdict = releaseVerdict(stay, pickupListsOf(kid, people), checkOut);
      return { ...requested, personId: kid.id, stay, verdict };
    });
    return uniqBy(verdicts, (kid) => kid.personId);
  }

  private async closeStay(
    caller: MemberCaller,
    { id: checkOutId, eventId }: CheckOut,
    at: Instant,
    { personId, roomId, checkInId, stay }: KidVerdict,
  ): Promise<void> {
    if (!stay) {
      // The check-in is still on an offline kiosk. When it comes, it finds the kid collected.
      await this.db.orm.insert(attendance).values({
        ...{ ministryId: caller.ministry.id, eventId, personId, roomId, via: "kiosk" },
        ...{ status: "checked_out", checkinAt: at, arrivedAt: at, checkoutAt: at, checkOutId },
      });
      return;
    }
    const filter = { eventId, personId, after: at, exceptId: checkInId };
    const laterCheckInId = await this.store.findLaterCheckInId(caller, filter);
    if (laterCheckInId) {
      // The kid returned before this check-out synced: the stay remains open, under the later check-in's code.
      await this.store.changeStay(caller, stay, { checkOutId, checkInId: laterCheckInId });
    } else {
      const checkoutAt = [at, stay.checkinAt, stay.checkoutAt ?? at].sort().at(-1);
      await this.store.changeStay(caller, stay, { checkOutId, status: "checked_out", checkoutAt });
    }
  }
}
