import type { CheckInAnswer, Input } from "@lambkin/contract";
import { admissionFor, type Admission, type Arrival, type CheckInOutcome } from "@lambkin/domain";
import { Injectable } from "@nestjs/common";
import { uniqBy } from "es-toolkit";
import type { MinistryCaller } from "../auth/caller";
import { Refusal } from "../http/refusal";
import { AttendanceRecord, type NewNote } from "./attendance-record";
import { CheckInStore } from "./check-in-store";
import { Door, type DoorView, type Stay } from "./door";

export interface CheckIn extends Input<"checkIn">, Pick<Arrival, "printed"> {
  /** One that a kiosk drew from its own. */
  claimCode?: string | null;
}

/** A kid whom this request lets in. */
type Entry = Extract<Admission, { outcome: "admitted" }> & { personId: string; roomId: string; stay?: Stay };

function decide(checkIn: CheckIn, door: DoorView): Pick<CheckInAnswer, "kids"> & { entries: Entry[] } {
  const arrival = { ...checkIn, at: door.at };
  const outcomes = new Map<string, CheckInOutcome>(door.earlier?.personIds.map((id) => [id, "admitted"]));
  const entries: Entry[] = [];
  // Kids who were never checked out keep a room full for good, which must not stop a correction.
  const correcting = checkIn.withoutCode && door.event?.past;

  function outcomeFor(askedId: string, roomId: string): CheckInOutcome {
    const [kid, room] = [door.kids.get(askedId), door.rooms.get(roomId)];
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

  const asked = uniqBy(checkIn.kids, (kid) => kid.personId);
  const kids = asked.map(({ personId, roomId }) => ({ personId, outcome: outcomeFor(personId, roomId) }));
  return { kids, entries };
}

function notesOn({ overrideCapacity }: CheckIn, { personId, roomId, ...entry }: Entry): NewNote[] {
  if (entry.as === "two_tags") return [{ kind: "two_tags", personId }];
  if (entry.as !== "in" || !entry.overCapacity) return [];
  return [{ kind: overrideCapacity ? "override" : "over_capacity", personId, roomId }];
}

@Injectable()
export class CheckInsService {
  constructor(
    private readonly door: Door,
    private readonly store: CheckInStore,
    private readonly record: AttendanceRecord,
  ) {}

  /** Answers for each kid, and leaves it to the route to say what "nobody" means. */
  async admit(caller: MinistryCaller, checkIn: CheckIn): Promise<CheckInAnswer> {
    const { eventId } = checkIn;
    const door = await this.door.open(caller, checkIn);
    if (door.event?.cancelled && !checkIn.printed) throw new Refusal("conflict", "This event is cancelled.");
    if (door.earlier && door.earlier.eventId !== eventId)
      throw new Refusal("conflict", "That check-in is for another event.");

    const { kids, entries } = decide(checkIn, door);
    if (entries.length === 0) return { claimCode: door.earlier?.claimCode ?? null, kids };

    const claimCode = await this.confirm(caller, checkIn, door, entries);
    for (const entry of entries) await this.enter(caller, checkIn, door, entry);
    const notes = entries.flatMap((entry) => notesOn(checkIn, entry));
    await this.record.add(caller, { eventId, at: door.at }, notes);
    return { claimCode, kids };
  }

  /** Stores the check-in itself, and gives its code. */
  private async confirm(
    caller: MinistryCaller,
    { id, eventId, claimCode, withoutCode, offline, printed }: CheckIn,
    { at, earlier }: DoorView,
    entries: Entry[],
  ): Promise<string | null> {
    const personIds = entries.map((entry) => entry.personId);
    if (earlier) {
      await this.store.setKids(caller, id, [...earlier.personIds, ...personIds]);
      return earlier.claimCode;
    }
    const checkIn = { id, eventId, personIds, tappedAt: at };
    if (claimCode && (await this.store.addWithCode(caller, checkIn, claimCode))) return claimCode;
    if (!withoutCode && !offline && !printed) return this.store.addWithNewCode(caller, checkIn);
    // A code drawn now would be on no tag.
    await this.store.addWithCode(caller, checkIn, null);
    return null;
  }

  private async enter(
    caller: MinistryCaller,
    { id: checkInId, eventId }: CheckIn,
    { at, event }: DoorView,
    entry: Entry,
  ): Promise<void> {
    const { personId, roomId, stay } = entry;
    if (entry.as === "in") {
      const checkinAt = caller.kiosk ? at : (event?.entryAt ?? at);
      await this.store.beginStay(caller, {
        ...{ eventId, personId, roomId, checkInId, checkinAt, overCapacity: entry.overCapacity },
        ...(caller.kiosk ? { via: "kiosk", arrivedAt: null } : { via: "manual", arrivedAt: checkinAt }),
      });
    } else if (stay && entry.as === "two_tags") {
      await this.store.changeStay(caller, stay, { twoTags: true });
    } else if (stay) {
      const checkinAt = at < stay.checkinAt ? at : stay.checkinAt;
      await this.store.changeStay(caller, stay, { checkInId: stay.checkInId ?? checkInId, checkinAt });
    }
  }
}
