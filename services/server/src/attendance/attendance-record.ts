import type { AttendanceNote } from "@lambkin/contract";
import type { Instant } from "@lambkin/domain";
import { Injectable } from "@nestjs/common";
import { desc, eq } from "drizzle-orm";
import type { MinistryCaller } from "../auth/caller";
import { now } from "../database/columns";
import { Database } from "../database/database";
import { ownRows, type Scope } from "../database/scope";
import { attendanceNotes } from "./attendance.tables";

export type NewNote = Pick<
  typeof attendanceNotes.$inferInsert,
  "kind" | "personId" | "roomId" | "kidName" | "adultName"
>;

/** What happened out of the ordinary, kept on the event and on the kid. No route edits or removes a note. */
@Injectable()
export class AttendanceRecord {
  constructor(private readonly db: Database) {}

  /** With a `tapId`, hearing of the same tap again adds nothing. */
  async add(
    caller: MinistryCaller,
    { eventId, at = now(), tapId }: { eventId: string; at?: Instant; tapId?: string },
    notes: readonly NewNote[],
  ): Promise<void> {
    if (notes.length === 0) return;
    const shared = { ministryId: caller.ministry.id, memberId: caller.member?.id, eventId, at, tapId };
    await this.db.orm
      .insert(attendanceNotes)
      .values(notes.map((note) => ({ ...note, ...shared })))
      .onConflictDoNothing();
  }

  /** Newest first. */
  about(scope: Scope, subject: "eventId" | "personId", id: string): Promise<AttendanceNote[]> {
    return this.db.orm
      .select()
      .from(attendanceNotes)
      .where(ownRows(scope, attendanceNotes, eq(attendanceNotes[subject], id)))
      .orderBy(desc(attendanceNotes.at), attendanceNotes.kind);
  }
}
