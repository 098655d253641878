import type { Input, Output } from "@lambkin/contract";
import { Injectable } from "@nestjs/common";
import { desc, eq, getTableColumns, inArray, max, ne, or, type SQL } from "drizzle-orm";
import { uniq } from "es-toolkit";
import type { MemberCaller } from "../auth/caller";
import { now } from "../database/columns";
import { Database } from "../database/database";
import { Links } from "../database/links";
import { anyId, ownRows } from "../database/scope";
import { people } from "../families/families.tables";
import { FamilyRecords } from "../families/family-records";
import { textKids, texts } from "./texting.tables";

const kidsOfText = new Links(textKids, textKids.textId, textKids.kidId);

@Injectable()
export class TextLogService {
  constructor(
    private readonly db: Database,
    private readonly records: FamilyRecords,
  ) {}

  async list(caller: MemberCaller, { personId, runs }: Input<"listTexts">): Promise<Output<"listTexts">> {
    const { orm } = this.db;
    const theirs = personId ? this.concerning(caller, personId) : undefined;
    const newest = await orm
      .select({ runId: texts.runId })
      .from(texts)
      .where(ownRows(caller, texts, theirs))
      .groupBy(texts.runId)
      .orderBy(desc(max(texts.at)), texts.runId)
      .limit(runs + 1);
    const runIds = newest.slice(0, runs).map(({ runId }) => runId);
    const items = await orm
      .select({ ...getTableColumns(texts), kidIds: kidsOfText.idsOf(texts.id) })
      .from(texts)
      .where(ownRows(caller, texts, theirs, anyId(texts.runId, runIds)))
      .orderBy(desc(texts.at), texts.id);
    return { items, more: newest.length > runs };
  }

  async latest(caller: MemberCaller): Promise<Output<"listLastTexts">> {
    const { parentId, senderId, at } = texts;
    const items = await this.db.orm
      .selectDistinctOn([parentId], { parentId, senderId, at })
      .from(texts)
      .where(ownRows(caller, texts, ne(texts.outcome, "cancelled")))
      .orderBy(parentId, desc(at));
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

  private concerning(caller: MemberCaller, personId: string): SQL | undefined {
    const aboutKid = this.db.orm
      .select({ id: textKids.textId })
      .from(textKids)
      .where(ownRows(caller, textKids, eq(textKids.kidId, personId)));
    return or(eq(texts.parentId, personId), inArray(texts.id, aboutKid));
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
