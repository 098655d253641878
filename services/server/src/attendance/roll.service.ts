import type { CheckInAnswer, Input } from "@lambkin/contract";
import { admissionFor } from "@lambkin/domain";
import { Injectable } from "@nestjs/common";
import type { MemberCaller } from "../auth/caller";
import { Database } from "../database/database";
import { ownRow } from "../database/scope";
import { found, Refusal } from "../http/refusal";
import { AttendanceRecord, type NewNote } from "./attendance-record";
import { AttendanceStateLoader, type AttendanceState, type Stay } from "./attendance-state";
import { attendance } from "./attendance.tables";
import { CheckInStore } from "./check-in-store";
import { CheckInsService } from "./check-ins.service";

const roomFull = new Refusal("room_full", "That room is full.");

/** What leaders do to a room's list by hand. */
@Injectable()
export class RollService {
  constructor(
    private readonly db: Database,
    private readonly states: AttendanceStateLoader,
    private readonly store: CheckInStore,
    private readonly checkIns: CheckInsService,
    private readonly record: AttendanceRecord,
  ) {}

  async checkIn(caller: MemberCaller, checkIn: Input<"checkIn">): Promise<CheckInAnswer> {
    const answer = await this.checkIns.admit(caller, checkIn);
    const outcomes = answer.kids.map((kid) => kid.outcome);
    if (outcomes.includes("not_found"))
      throw new Refusal("not_found", "That kid, room or event is no longer here.");
    if (outcomes.includes("admitted")) return answer;
    if (outcomes.includes("room_full")) throw roomFull;
    throw new Refusal("already_checked_in", "That kid is already checked in.");
  }

  async undo(caller: MemberCaller, { checkInId, ...tap }: Input<"undoCheckIn">): Promise<void> {
    const { at, stay } = await this.loadStay(caller, tap);
    if (!stay || (checkInId ? stay.checkInId !== checkInId : stay.checkinAt > at)) return;
    const { eventId } = tap;
    const { personId, roomId, previousStay } = stay;
    if (previousStay && checkInId && !stay.checkoutAt) {
      // Undoing a return restores the earlier stay. Its room may have been removed from the event since.
      const { rooms } = await this.loadStay(caller, { ...tap, roomId: previousStay.roomId });
      await this.store.changeStay(caller, stay, {
        ...previousStay,
        roomId: rooms.has(previousStay.roomId) ? previousStay.roomId : roomId,
        status: "checked_out",
        overCapacity: false,
        previousStay: null,
      });
    } else {
      await this.db.orm.delete(attendance).where(ownRow(caller, attendance, stay.id));
    }
    await this.record.add(caller, { eventId, at }, [{ kind: "undo", personId, roomId }]);
  }

  async markArrived(caller: MemberCaller, tap: Input<"markArrived">): Promise<void> {
    const { at, stay } = await this.loadStay(caller, tap);
    if (stay?.arrivedAt === null) await this.store.changeStay(caller, stay, { arrivedAt: at });
  }

  async move(caller: MemberCaller, move: Input<"moveKid">): Promise<void> {
    const { eventId, roomId } = move;
    const { at, stay, rooms } = await this.loadStay(caller, move);
    const room = found([...rooms.values()], "room");
    if (stay?.checkoutAt !== null && !move.offline)
      throw new Refusal("conflict", "That kid is no longer checked in.");
    if (!stay || stay.roomId === roomId) return;

    const admission = admissionFor({ ...move, at }, room);
    if (!("overCapacity" in admission)) throw roomFull;
    const { overCapacity } = admission;
    await this.store.changeStay(caller, stay, { roomId, overCapacity });

    const about = { personId: stay.personId, roomId };
    const notes: NewNote[] = [{ kind: "move", ...about }];
    if (overCapacity) notes.push({ kind: move.overrideCapacity ? "override" : "over_capacity", ...about });
    await this.record.add(caller, { eventId, at }, notes);
  }

  private async loadStay(
    caller: MemberCaller,
    tap: Input<"markArrived"> & { roomId?: string },
  ): Promise<AttendanceState & { stay?: Stay }> {
    const state = await this.states.loadForUpdate(caller, { ...tap, kids: [tap] });
    return { ...state, stay: found([...state.kids.values()], "kid or event").stay };
  }
}
