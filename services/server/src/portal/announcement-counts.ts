import { count, eq, sql } from "drizzle-orm";
import type { Orm } from "../database/database";
import { anyId, ownRows, type Scope } from "../database/scope";
import { announcementRecipients as recipients, announcements } from "./portal.tables";

/**
 * Updates the announcements' stored counts before the recipient rows of `parentIds` are removed.
 * `keptCount` is how many of those rows remain for each announcement: 0 for a deletion, 1 for a merge.
 */
export async function subtractRecipients(
  orm: Orm,
  scope: Scope,
  parentIds: readonly string[],
  { keptCount }: { keptCount: 0 | 1 },
): Promise<void> {
  const isRemoved = ownRows(scope, recipients, anyId(recipients.parentId, parentIds));
  // Recipients are locked before announcements, in the same order as when a parent marks one read.
  await orm.select({ parentId: recipients.parentId }).from(recipients).where(isRemoved).for("update");
  const removed = orm
    .select({
      announcementId: recipients.announcementId,
      recipientCount: sql`${count()} - ${keptCount}`.as("removed_recipient_count"),
      readCount: sql`greatest(${count(recipients.readAt)} - ${keptCount}, 0)`.as("removed_read_count"),
    })
    .from(recipients)
    .where(isRemoved)
    .groupBy(recipients.announcementId)
    .as("removed");
  await orm
    .update(announcements)
    .set({
      recipientCount: sql`${announcements.recipientCount} - ${removed.recipientCount}`,
      readCount: sql`${announcements.readCount} - ${removed.readCount}`,
    })
    .from(removed)
    .where(ownRows(scope, announcements, eq(announcements.id, removed.announcementId)));
}
