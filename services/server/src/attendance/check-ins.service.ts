import type { CheckInAnswer, Input } from "@lambkin/contract";
import { admissionFor, type Admission, type Arrival, type CheckInOutcome } from "@lambkin/domain";
import { Injectable } from "@nestjs/common";
import { pick, uniqBy } from "es-toolkit";
import type { MinistryCaller } from "../auth/caller";
import { Refusal } from "../http/refusal";
import { AttendanceRecord, type NewNote } from "./attendance-record";
import { AttendanceStateLoader, type AttendanceState, type Stay } from "./attendance-state";
import { CheckInStore, type NewCheckIn, type NewStay } from "./check-in-store";

export interface CheckIn extends Input<"checkIn">, Pick<Arrival, "printed"> {
  /** One that a kiosk drew from its own. */
  claimCode?: string | null;
}

/** A kid whom this request lets in. */
type Entry = Extract<Admission, { outcome: "admitted" }> & { personId: string; roomId: string; stay?: Stay };

function decideOutcomes(
  checkIn: CheckIn,
  state: AttendanceState,
): Pick<CheckInAnswer, "kids"> & { entries: Entry[] } {
  const arrival = { ...checkIn, at: state.at };
  const admittedIds = state.storedCheckIn?.personIds ?? [];
  const outcomes = new Map<string, CheckInOutcome>(admittedIds.map((id) => [id, "admitted"]));
  const entries: Entry[] = [];
  // Kids who were never checked out keep a room full for good, which must not stop a correction.
  const correcting = checkIn.withoutCode && state.event?.past;

  function decideOutcome(requestedId: string, roomId: string): CheckInOutcome {
    const [kid, room] = [state.kids.get(requestedId), state.rooms.get(roomId)];
    const settled = kid && outcomes.get(kid.id);
    if (settled || !kid || !room) return settled ?? "not_found";

    const admission = admissionFor(arrival, correcting ? { ...room, capacity: null } : room, kid.stay);
    outcomes.set(kid.id, admission.outcome);
    if (admission.outcome === "admitted") {
      entries.push({ ...admission, personId: kid.id, roomId, stay: kid.stay });
      if (admission.as === "in") room.kidsIn += 1;
    }
    return admission.outcome;
  }

  const kids = uniqBy(checkIn.kids, (kid) => kid.personId).map(({ personId, roomId }) => ({
    personId,
    outcome: decideOutcome(personId, roomId),
  }));
  return { kids, entries };
}

function notesOn({ overrideCapacity }: CheckIn, { personId, roomId, ...entry }: Entry): NewNote[] {
  if (entry.as === "two_tags") return [{ kind: "two_tags", personId }];
  if (entry.as !== "in" || !entry.overCapacity) return [];
  return [{ kind: overrideCapacity ? "override" : "over_capacity", personId, roomId }];
}

function buildStay({ kiosk }: MinistryCaller, { at, event }: AttendanceState, entry: Entry): NewStay {
  const { personId, roomId } = entry;
  const overCapacity = entry.as === "in" && entry.overCapacity;
  if (kiosk) return { personId, roomId, overCapacity, via: "kiosk", checkinAt: at, arrivedAt: null };
  const checkinAt = event?.entryAt ?? at;
  return { personId, roomId, overCapacity, via: "manual", checkinAt, arrivedAt: checkinAt };
}

@Injectable()
export class CheckInsService {
  constructor(
    private readonly states: AttendanceStateLoader,
    private readonly store: CheckInStore,
    private readonly record: AttendanceRecord,
  ) {}

  /** Answers for each kid, and leaves it to the route to say what "nobody" means. */
  async admit(caller: MinistryCaller, checkIn: CheckIn): Promise<CheckInAnswer> {
    const { id, eventId } = checkIn;
    const state = await this.states.loadForUpdate(caller, { ...checkIn, checkInId: id });
    const { at, event, storedCheckIn } = state;
    if (event?.cancelled && !checkIn.printed) throw new Refusal("conflict", "This event is cancelled.");
    if (storedCheckIn && storedCheckIn.eventId !== eventId)
      throw new Refusal("conflict", "That check-in is for another event.");

    const { kids, entries } = decideOutcomes(checkIn, state);
    let claimCode = storedCheckIn?.claimCode ?? null;
    if (entries.length === 0) return { claimCode, kids };

    const personIds = entries.map((entry) => entry.personId);
    const newStays = entries.filter((entry) => !entry.stay).map((entry) => buildStay(caller, state, entry));
    const row = { id, eventId, personIds, newStays, tappedAt: at };
    if (storedCheckIn) await this.store.addKids(caller, row);
    else claimCode = await this.addCheckIn(caller, checkIn, row);

    for (const entry of entries) await this.updateExistingStay(caller, id, state, entry);
    const notes = entries.flatMap((entry) => notesOn(checkIn, entry));
    await this.record.add(caller, { eventId, at }, notes);
    return { claimCode, kids };
  }

  /** Returns the claim code that was stored. */
  private async addCheckIn(
    caller: MinistryCaller,
    { claimCode, withoutCode, offline, printed }: CheckIn,
    row: NewCheckIn,
  ): Promise<string | null> {
    if (claimCode && (await this.store.addWithCode(caller, row, claimCode))) return claimCode;
    if (!withoutCode && !offline && !printed) return this.store.addWithNewCode(caller, row);

    // A code drawn now would be on no tag.
    await this.store.addWithCode(caller, row, null);
    return null;
  }

  /** A kid has one attendance row for each event, so a later check-in updates it. */
  private async updateExistingStay(
    caller: MinistryCaller,
    checkInId: string,
    state: AttendanceState,
    entry: Entry,
  ): Promise<void> {
    const { stay } = entry;
    if (!stay) return;
    if (entry.as === "in") {
      await this.store.changeStay(caller, stay, {
        ...buildStay(caller, state, entry),
        checkInId,
        status: "checked_in",
        checkoutAt: null,
        twoTags: false,
        previousStay: pick(stay, ["roomId", "checkInId", "via", "checkinAt", "arrivedAt", "checkoutAt"]),
      });
    } else if (entry.as === "two_tags") {
      await this.store.changeStay(caller, stay, { twoTags: true });
    } else if (entry.as === "already_collected") {
      const checkinAt = state.at < stay.checkinAt ? state.at : stay.checkinAt;
      await this.store.changeStay(caller, stay, { checkInId: stay.checkInId ?? checkInId, checkinAt });
    }
  }
}
