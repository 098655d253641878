import { arrayContains, sql, type SQL } from "drizzle-orm";
import type { AnyPgColumn } from "drizzle-orm/pg-core";
import { snakeCase } from "es-toolkit";
import { attendance, attendanceNotes, checkIns } from "../../attendance/attendance.tables";
import type { Orm } from "../../database/database";
import { ownRows, type Scope } from "../../database/scope";
import { careChanges, mergedPeople, personTags, pickupAdults } from "../../families/families.tables";
import { checklistTicks, groupMembers } from "../../groups/groups.tables";
import { strayCheckIns } from "../../kiosk/kiosk.tables";
import { connections, moments } from "../../moments/moments.tables";
import { photos } from "../../photos/photos.tables";
import { subtractRecipients } from "../../portal/announcement-counts";
import { announcementRecipients, portalMessages } from "../../portal/portal.tables";
import { textKids, texts } from "../../texting/texting.tables";
import { gradeMoves } from "../promotions/promotions.tables";
import { distinctPairs } from "./merges.tables";

/** The SQL speaks of `kept` and `other`: a row of each of the two people. */
interface PersonReference {
  column: AnyPgColumn;
  /** When two rows are about the same thing, so that only the kept person's stays. */
  same?: SQL;
  /** What that row takes from the other first. */
  absorb?: SQL;
}

/** The stay that is still open wins, and else the later one. Two open stays mean two tags on one kid. */
const oneStay = sql`
  (room_id, check_in_id, status, via, arrived_at, checkout_at) = (
    select room_id, check_in_id, status, via, arrived_at, checkout_at
    from (select kept.* union all select other.*) stays order by checkout_at desc nulls first, arrived_at limit 1),
  checkin_at = least(kept.checkin_at, other.checkin_at),
  two_tags = kept.two_tags or other.two_tags or coalesce(
    kept.checkout_at is null and other.checkout_at is null and kept.check_in_id <> other.check_in_id, false)`;

/** Every foreign key to a person. A test holds this list to the database's own. */
export const personReferences: PersonReference[] = [
  { column: personTags.personId, same: sql`kept.tag_id = other.tag_id` },
  {
    column: pickupAdults.kidId,
    same: sql`(kept.kind, kept.name, kept.note, kept.parent_id)
      is not distinct from (other.kind, other.name, other.note, other.parent_id)`,
  },
  { column: pickupAdults.parentId },
  { column: careChanges.personId },
  { column: mergedPeople.keptId },
  { column: photos.personId, same: sql`true` },
  { column: attendance.personId, same: sql`kept.event_id = other.event_id`, absorb: oneStay },
  {
    column: attendanceNotes.personId,
    same: sql`(kept.event_id, kept.tap_id, kept.kind) = (other.event_id, other.tap_id, other.kind)`,
  },
  { column: strayCheckIns.personId },
  { column: groupMembers.personId, same: sql`kept.group_id = other.group_id` },
  {
    column: checklistTicks.personId,
    same: sql`kept.item_id = other.item_id`,
    absorb: sql`(done, updated_by, updated_at) = (
      select done, updated_by, updated_at from (select kept.* union all select other.*) ticks
      order by done desc, updated_at desc limit 1)`,
  },
  { column: moments.kidId },
  {
    column: connections.kidId,
    same: sql`kept.member_id = other.member_id`,
    absorb: sql`note = nullif(concat_ws(chr(10), kept.note, nullif(other.note, kept.note)), '')`,
  },
  { column: texts.parentId },
  { column: textKids.kidId, same: sql`kept.text_id = other.text_id` },
  {
    column: announcementRecipients.parentId,
    same: sql`kept.announcement_id = other.announcement_id`,
    absorb: sql`read_at = least(kept.read_at, other.read_at), kid_ids = kept.kid_ids || other.kid_ids`,
  },
  { column: portalMessages.parentId },
  { column: gradeMoves.personId, same: sql`kept.promotion_id = other.promotion_id` },
  { column: distinctPairs.personId, same: sql`kept.other_id = other.other_id` },
  { column: distinctPairs.otherId, same: sql`kept.person_id = other.person_id` },
];

/** Makes everything that names one person name the kept one. `orm` must be in a transaction. */
export async function carryOver(orm: Orm, scope: Scope, otherId: string, keptId: string): Promise<void> {
  await subtractRecipients(orm, scope, [keptId, otherId], { keptCount: 1 });
  const statements: SQL[] = [];
  for (const { column, same, absorb } of personReferences) {
    const [table, person] = [column.table, sql.identifier(snakeCase(column.name))];
    const others = sql`other.ministry_id = ${scope.ministry.id} and other.${person} = ${otherId}`;
    const twins = sql`${others} and kept.${person} = ${keptId} and ${same}`;
    if (absorb) statements.push(sql`update ${table} kept set ${absorb} from ${table} other where ${twins}`);
    if (same) statements.push(sql`delete from ${table} other using ${table} kept where ${twins}`);
    statements.push(sql`update ${table} other set ${person} = ${keptId} where ${others}`);
  }
  // The transaction's connection pipelines the statements, and runs them in this order.
  await Promise.all(statements.map((statement) => orm.execute(statement)));
  await orm
    .update(checkIns)
    .set({
      personIds: sql`array_append(array_remove(array_remove(${checkIns.personIds}, ${otherId}), ${keptId}), ${keptId})`,
    })
    .where(ownRows(scope, checkIns, arrayContains(checkIns.personIds, [otherId])));
}
