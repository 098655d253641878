import type { Attendee, KidVisit } from "@lambkin/contract";
import { Injectable } from "@nestjs/common";
import { desc, eq, getTableColumns, sql } from "drizzle-orm";
import { omit } from "es-toolkit";
import { Database } from "../database/database";
import { givenMinistry, ownRow, ownRows, type Scope } from "../database/scope";
import { events } from "../events/events.tables";
import { found } from "../http/refusal";
import { attendance, checkIns } from "./attendance.tables";

/** The codes on the tags that are out for a kid: their check-in's, and with two tags the other's too. */
export const claimCodesOfStay = sql<string[]>`array(${sql`
  select claim_code::text from ${checkIns} where id = ${attendance.checkInId} and claim_code is not null
  union all
  select claim_code::text from ${checkIns} where ${attendance.twoTags} and event_id = ${attendance.eventId}
    and ${attendance.personId} = any(person_ids) and claim_code is not null
    and id is distinct from ${attendance.checkInId}`})`;

const firstTime = sql<boolean>`${sql`${attendance.personId} is not null and not exists (
  select from ${attendance} earlier
  where earlier.person_id = ${attendance.personId} and earlier.checkin_at < ${attendance.checkinAt})`}`;

@Injectable()
export class Rosters {
  private readonly attendees;

  constructor(private readonly db: Database) {
    const columns = omit(getTableColumns(attendance), ["id", "ministryId", "eventId"]);
    this.attendees = db.prepared((orm) =>
      orm
        .select({ ...columns, claimCodes: claimCodesOfStay, firstTime })
        .from(attendance)
        .where(ownRows(givenMinistry, attendance, eq(attendance.eventId, sql.placeholder("eventId"))))
        .orderBy(attendance.checkinAt, attendance.id)
        .prepare("attendees_of_event"),
    );
  }

  async ofEvent(scope: Scope, eventId: string): Promise<Attendee[]> {
    const attendees = await this.attendees().execute({ ministryId: scope.ministry.id, eventId });
    if (attendees.length === 0) {
      const thisEvent = ownRow(scope, events, eventId);
      found(await this.db.orm.select({ id: events.id }).from(events).where(thisEvent), "event");
    }
    return attendees;
  }

  /** Newest first. */
  visitsOf(scope: Scope, personId: string): Promise<KidVisit[]> {
    const { eventId, roomId, checkinAt, checkoutAt } = attendance;
    const { eventTypeId, startsAt, endsAt } = events;
    return this.db.orm
      .select({ eventId, roomId, checkinAt, checkoutAt, eventTypeId, startsAt, endsAt })
      .from(attendance)
      .innerJoin(events, eq(events.id, eventId))
      .where(ownRows(scope, attendance, eq(attendance.personId, personId)))
      .orderBy(desc(startsAt));
  }
}
