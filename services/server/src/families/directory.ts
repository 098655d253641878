import type { Output } from "@lambkin/contract";
import { familyName, familySearchText, fold } from "@lambkin/domain";
import { Injectable } from "@nestjs/common";
import { gt, sql } from "drizzle-orm";
import { chunk, difference, keyBy, uniq } from "es-toolkit";
import { bulkInsert } from "../database/bulk-insert";
import { Database } from "../database/database";
import { ownRows, type Scope } from "../database/scope";
import { Changes } from "../live/changes";
import { directoryEntries, directoryRevisions } from "./directory.tables";
import { FamilyRecords } from "./family-records";

/** Small enough to arrive within a request's timeout on poor wifi, and to serialize without delaying check-ins. */
const pageSize = 200;
const reindexBatchSize = 500;

/** Keeps devices' copies of the families, and the server's search, in step with every edit. */
@Injectable()
export class Directory {
  constructor(
    private readonly db: Database,
    private readonly records: FamilyRecords,
    private readonly changes: Changes,
  ) {}

  /**
   * Every change to a family, its people, their tags, photos or pickup lists runs inside this, and returns
   * the ids of the families that it touched. A ministry's edits take turns, so that revisions rise in commit
   * order and a device that asks "what came after 41?" can miss nothing.
   */
  edit(scope: Scope, work: () => Promise<readonly string[]>): Promise<void> {
    return this.db.transaction(async () => {
      await this.db.lock(`directory ${scope.ministry.id}`);
      for (const familyIds of chunk(uniq(await work()), reindexBatchSize))
        await this.reindex(scope, familyIds);
      await this.changes.announce(scope, { topics: ["families"] });
    });
  }

  async changesSince(scope: Scope, since: number): Promise<Output<"syncDirectory">> {
    const { familyId, revision } = directoryRevisions;
    const entries = await this.db.orm
      .select({ familyId, revision })
      .from(directoryRevisions)
      .where(ownRows(scope, directoryRevisions, gt(revision, since)))
      .orderBy(revision)
      .limit(pageSize);
    const changedIds = entries.map((entry) => entry.familyId);
    const items = await this.records.load(scope, changedIds);
    const existingIds = items.map((family) => family.id);
    return {
      items,
      removedIds: difference(changedIds, existingIds),
      revision: entries.at(-1)?.revision ?? since,
      epoch: await this.getEpoch(),
      more: entries.length === pageSize,
    };
  }

  /**
   * Changes whenever revisions may have gone backwards:
   * pg_restore recreates the table, and a file-level restore restarts PostgreSQL.
   */
  private async getEpoch(): Promise<string> {
    const { rows } = await this.db.orm.execute<{ epoch: string }>(
      sql`select md5(pg_postmaster_start_time()::text || 'directory_revisions'::regclass::oid) as epoch`,
    );
    return rows[0]?.epoch ?? "";
  }

  private async reindex(scope: Scope, familyIds: string[]): Promise<void> {
    const current = keyBy(await this.records.load(scope, familyIds), (family) => family.id);
    const entries = familyIds.map((familyId) => {
      const people = current[familyId]?.people;
      const name = people ? familyName(people) : "";
      const searchText = familySearchText(people ?? []);
      const sortKey = [...fold(name)].slice(0, 200).join("");
      return { ministryId: scope.ministry.id, familyId, removed: !people, name, sortKey, searchText };
    });
    const revisions = familyIds.map((familyId) => ({ ministryId: scope.ministry.id, familyId }));
    await Promise.all([
      // The `where` skips unchanged entries, whose GIN index writes would be most of a bulk edit's time.
      this.db.orm.execute(sql`${bulkInsert(directoryEntries, entries)}
        on conflict (ministry_id, family_id) do update
        set removed = excluded.removed, name = excluded.name,
          sort_key = excluded.sort_key, search_text = excluded.search_text
        where ${directoryEntries} is distinct from excluded`),
      // Each proposed row takes the next revision from the identity column.
      this.db.orm.execute(sql`${bulkInsert(directoryRevisions, revisions)}
        on conflict (ministry_id, family_id) do update set revision = excluded.revision`),
    ]);
  }
}
