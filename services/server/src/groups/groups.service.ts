import type { Input } from "@lambkin/contract";
import { audienceKinds, isAttendanceRule, type GroupRule } from "@lambkin/domain";
import { Injectable } from "@nestjs/common";
import { eq, sql } from "drizzle-orm";
import { uniq } from "es-toolkit";
import { Database } from "../database/database";
import { anyId, ownRow, ownRows, type Scope } from "../database/scope";
import { people } from "../families/families.tables";
import { FamilyRecords } from "../families/family-records";
import { found, invalidField, Refusal } from "../http/refusal";
import { eventTypes, tags } from "../setup/setup.tables";
import { groupMembers, groups } from "./groups.tables";

@Injectable()
export class GroupsService {
  constructor(
    private readonly db: Database,
    private readonly records: FamilyRecords,
  ) {}

  async add(caller: Scope, group: Input<"addGroup">): Promise<void> {
    await this.checkNamedIn(caller, group.rules);
    await this.db.orm.insert(groups).values({ ...group, ministryId: caller.ministry.id });
  }

  async update(caller: Scope, changes: Input<"updateGroup">): Promise<void> {
    const { id, kind, audience } = await this.group(caller, changes.id);
    if (kind === "managed" && (changes.audience ?? audience) !== audience)
      throw invalidField(
        "audience",
        `This group's members were chosen by hand, so it stays for ${audience}.`,
      );
    await this.checkNamedIn(caller, changes.rules);
    await this.db.orm
      .update(groups)
      .set(changes)
      .where(ownRow(caller, groups, id));
  }

  async delete(caller: Scope, id: string): Promise<void> {
    await this.db.orm.delete(groups).where(ownRow(caller, groups, id));
  }

  /** Adds those who are still here and of the group's kind: one deleted kid must not sink a whole batch. */
  async changeMembers(caller: Scope, { groupId, add, remove }: Input<"changeGroupMembers">): Promise<void> {
    const { kind, audience } = await this.group(caller, groupId);
    if (kind === "smart") throw new Refusal("invalid", "A smart group's members follow its rules.");

    const { orm } = this.db;
    const keptIds = await this.records.keptIds(caller, [...add, ...remove]);
    const kept = (ids: string[]): string[] => ids.map((id) => keptIds.get(id) ?? id);
    const leaving = anyId(groupMembers.personId, kept(remove));
    await orm
      .delete(groupMembers)
      .where(ownRows(caller, groupMembers, eq(groupMembers.groupId, groupId), leaving));

    const joining = orm
      .select({
        ministryId: people.ministryId,
        groupId: sql<string>`${groupId}::uuid`.as("group_id"),
        personId: people.id,
      })
      .from(people)
      .where(ownRows(caller, people, anyId(people.id, kept(add)), eq(people.kind, audienceKinds[audience])));
    await orm.insert(groupMembers).select(joining).onConflictDoNothing();
  }

  private async group(caller: Scope, id: string): Promise<typeof groups.$inferSelect> {
    const thisGroup = ownRow(caller, groups, id);
    return found(await this.db.orm.select().from(groups).where(thisGroup), "group");
  }

  /** Rules are JSON, so no foreign key guards the ids in them. */
  private async checkNamedIn(caller: Scope, rules: readonly GroupRule[] = []): Promise<void> {
    const named = [
      { table: tags, ids: uniq(rules.flatMap((rule) => (rule.kind === "tag" ? rule.tagId : []))) },
      { table: eventTypes, ids: uniq(rules.filter(isAttendanceRule).map((rule) => rule.eventTypeId)) },
    ];
    for (const { table, ids } of named) {
      const known = await this.db.orm.$count(table, ownRows(caller, table, anyId(table.id, ids)));
      if (known < ids.length)
        throw invalidField("rules", "A rule names a tag or event type that is no longer here.");
    }
  }
}
