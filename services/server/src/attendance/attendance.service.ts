import type { Attendee, CheckInAnswer, Input } from "@lambkin/contract";
import { Injectable } from "@nestjs/common";
import { eq } from "drizzle-orm";
import type { MemberCaller } from "../auth/caller";
import { Database } from "../database/database";
import { ownRow, ownRows } from "../database/scope";
import { events } from "../events/events.tables";
import { found, Refusal } from "../http/refusal";
import { attendance } from "./attendance.tables";
import { CheckInsService } from "./check-ins.service";

@Injectable()
export class AttendanceService {
  constructor(
    private readonly db: Database,
    private readonly checkIns: CheckInsService,
  ) {}

  async checkIn(caller: MemberCaller, checkIn: Input<"checkIn">): Promise<CheckInAnswer> {
    const answer = await this.checkIns.admit(caller, checkIn);
    const outcomes = answer.kids.map((kid) => kid.outcome);
    if (outcomes.includes("not_found"))
      throw new Refusal("not_found", "That kid, room or event is no longer here.");
    if (outcomes.includes("admitted")) return answer;
    if (outcomes.includes("room_full")) throw new Refusal("room_full", "That room is full.");
    throw new Refusal("already_checked_in", "That kid is already checked in.");
  }

  async list(caller: MemberCaller, eventId: string): Promise<Attendee[]> {
    const { orm } = this.db;
    found(
      await orm
        .select({ id: events.id })
        .from(events)
        .where(ownRow(caller, events, eventId)),
      "event",
    );
    return orm
      .select()
      .from(attendance)
      .where(ownRows(caller, attendance, eq(attendance.eventId, eventId)))
      .orderBy(attendance.checkinAt);
  }
}
