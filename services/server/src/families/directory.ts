import type { Output } from "@lambkin/contract";
import { familyName, familySearchText, fold } from "@lambkin/domain";
import { Injectable } from "@nestjs/common";
import { gt, sql } from "drizzle-orm";
import { chunk, keyBy, uniq } from "es-toolkit";
import { Database } from "../database/database";
import { anyId, ownRows, type Scope } from "../database/scope";
import { Changes } from "../live/changes";
import { directoryEntries } from "./directory.tables";
import { FamilyRecords } from "./family-records";

const pageSize = 500;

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
      for (const familyIds of chunk(uniq(await work()), pageSize)) await this.reindex(scope, familyIds);
      await this.changes.announce(scope, { topics: ["families"] });
    });
  }

  async changesSince(scope: Scope, since: number): Promise<Output<"syncDirectory">> {
    const { familyId, revision, removed } = directoryEntries;
    const entries = await this.db.orm
      .select({ familyId, revision, removed })
      .from(directoryEntries)
      .where(ownRows(scope, directoryEntries, gt(revision, since)))
      .orderBy(revision)
      .limit(pageSize);
    const idsOf = (gone: boolean): string[] =>
      entries.filter((it) => it.removed === gone).map((it) => it.familyId);
    return {
      items: await this.records.load(scope, idsOf(false)),
      removedIds: idsOf(true),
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
      sql`select md5(pg_postmaster_start_time()::text || 'directory_entries'::regclass::oid) as epoch`,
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
    // A new row takes the next revision.
    await this.db.orm
      .delete(directoryEntries)
      .where(ownRows(scope, directoryEntries, anyId(directoryEntries.familyId, familyIds)));
    await this.db.insertAll(directoryEntries, entries);
  }
}
