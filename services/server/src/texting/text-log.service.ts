import type { Input, Output } from "@lambkin/contract";
import { Injectable } from "@nestjs/common";
import { desc, eq, getTableColumns, max, ne, sql, type SQL } from "drizzle-orm";
import { uniq } from "es-toolkit";
import type { MemberCaller } from "../auth/caller";
import { now } from "../database/columns";
import { Database } from "../database/database";
import { Links } from "../database/links";
import { anyId, ownRows } from "../database/scope";
import { people } from "../families/families.tables";
import { FamilyRecords } from "../families/family-records";
import { buildPersonFilter } from "./person-filter";
import { textKids, texts } from "./texting.tables";

const kidsOfText = new Links(textKids, textKids.textId, textKids.kidId);

@Injectable()
export class TextLogService {
  constructor(
    private readonly db: Database,
    private readonly records: FamilyRecords,
  ) {}

  async list(caller: MemberCaller, { personId, runs }: Input<"listTexts">): Promise<Output<"listTexts">> {
    const personFilter = personId ? buildPersonFilter(this.db.orm, caller, [personId]) : undefined;
    const runIds = personFilter
      ? await this.findMatchingRunIds(caller, personFilter, runs + 1)
      : await this.findLatestRunIds(caller, runs + 1);
    const items = await this.db.orm
      .select({ ...getTableColumns(texts), kidIds: kidsOfText.idsOf(texts.id) })
      .from(texts)
      .where(ownRows(caller, texts, personFilter, anyId(texts.runId, runIds.slice(0, runs))))
      .orderBy(desc(texts.at), texts.id);
    return { items, more: runIds.length > runs };
  }

  async latest(caller: MemberCaller): Promise<Output<"listLastTexts">> {
    const { parentId, senderId, at } = texts;
    // One index lookup per parent, where DISTINCT ON would sort the whole log.
    const lastText = this.db.orm
      .select({ senderId, at })
      .from(texts)
      .where(ownRows(caller, texts, eq(parentId, people.id), ne(texts.outcome, "cancelled")))
      .orderBy(desc(at))
      .limit(1)
      .as("last_text");
    const items = await this.db.orm
      .select({ parentId: people.id, senderId: lastText.senderId, at: lastText.at })
      .from(people)
      .crossJoinLateral(lastText)
      .where(ownRows(caller, people, eq(people.kind, "parent")));
    return { items };
  }

  /** The text has already gone, so someone who was deleted meanwhile is left out and the rest is kept. */
  async log(caller: MemberCaller, { recipients, at, ...text }: Input<"logText">): Promise<void> {
    const ministryId = caller.ministry.id;
    const current = await this.currentIds(
      caller,
      recipients.flatMap(({ parentId, kidIds }) => [parentId, ...kidIds]),
    );
    // A phone whose clock runs ahead must not stay at the top of the log.
    const shared = { ...text, ministryId, senderId: caller.member.id, at: at < now() ? at : now() };
    const rows = recipients.flatMap((it) =>
      current(it.parentId).map((parentId) => ({ ...shared, id: it.id, parentId })),
    );
    if (rows.length === 0) return;

    const added = await this.db.orm
      .insert(texts)
      .values(rows)
      .onConflictDoNothing()
      .returning({ id: texts.id });
    const kidIdsOf = new Map(recipients.map(({ id, kidIds }) => [id, uniq(kidIds.flatMap(current))]));
    await this.db.insertAll(
      textKids,
      added.flatMap(({ id }) => (kidIdsOf.get(id) ?? []).map((kidId) => ({ ministryId, textId: id, kidId }))),
    );
  }

  /** Newest first. Scans `texts_by_time` backwards from run to run, so the cost does not grow with the log. */
  private async findLatestRunIds(caller: MemberCaller, limit: number): Promise<string[]> {
    const { rows } = await this.db.orm.execute<{ id: string }>(sql`
      with recursive runs (id, at, visited_ids) as (
        select null::uuid, 'infinity'::timestamptz, '{}'::uuid[]
        union all
        select older.run_id, older.at::timestamptz, visited_ids || older.run_id
        from runs, lateral (
          select ${texts.runId}, ${texts.at} from ${texts}
          where ${ownRows(caller, texts)} and ${texts.at} <= runs.at and ${texts.runId} <> all(visited_ids)
          order by ${texts.at} desc, ${texts.runId} desc limit 1
        ) older
      )
      select id from runs where id is not null limit ${limit}`);
    return rows.map(({ id }) => id);
  }

  /** Newest first. */
  private async findMatchingRunIds(caller: MemberCaller, filter: SQL, limit: number): Promise<string[]> {
    const rows = await this.db.orm
      .select({ id: texts.runId })
      .from(texts)
      .where(ownRows(caller, texts, filter))
      .groupBy(texts.runId)
      .orderBy(desc(max(texts.at)), texts.runId)
      .limit(limit);
    return rows.map(({ id }) => id);
  }

  /** Who each id stands for now: one person, following merges, or nobody. */
  private async currentIds(caller: MemberCaller, ids: string[]): Promise<(id: string) => string[]> {
    const merged = await this.records.keptIds(caller, ids);
    const present = await this.db.orm
      .select({ id: people.id })
      .from(people)
      .where(ownRows(caller, people, anyId(people.id, ids)));
    const current = new Map([...present.map(({ id }) => [id, id] as const), ...merged]);
    return (id) => [current.get(id) ?? []].flat();
  }
}
