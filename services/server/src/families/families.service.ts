import type { Family, Input, NewFamily, Output } from "@lambkin/contract";
import { searchTerms } from "@lambkin/domain";
import { Injectable } from "@nestjs/common";
import { eq, not, sql } from "drizzle-orm";
import type { MemberCaller } from "../auth/caller";
import { Database } from "../database/database";
import { holdsText, ownRow, ownRows } from "../database/scope";
import { found } from "../http/refusal";
import { Directory } from "./directory";
import { directoryEntries } from "./directory.tables";
import { families } from "./families.tables";
import { FamilyRecords } from "./family-records";
import { PeopleService, type Editor } from "./people.service";

const pageSize = 50;

@Injectable()
export class FamiliesService {
  constructor(
    private readonly db: Database,
    private readonly directory: Directory,
    private readonly records: FamilyRecords,
    private readonly people: PeopleService,
  ) {}

  async search(
    caller: MemberCaller,
    { search, cursor }: Input<"searchFamilies">,
  ): Promise<Output<"searchFamilies">> {
    const { orm } = this.db;
    const { familyId, name, sortKey, searchText, removed } = directoryEntries;
    const matches = searchTerms(search).map((term) => holdsText(searchText, term));
    const afterCursor = cursor
      ? sql`(${sortKey}, ${familyId}) > ${orm
          .select({ sortKey, familyId })
          .from(directoryEntries)
          .where(ownRows(caller, directoryEntries, eq(familyId, cursor)))}`
      : undefined;

    const rows = await orm
      .select({ id: familyId, name })
      .from(directoryEntries)
      .where(ownRows(caller, directoryEntries, not(removed), afterCursor, ...matches))
      .orderBy(sortKey, familyId)
      .limit(pageSize + 1);
    const items = rows.slice(0, pageSize);
    return { items, nextCursor: rows.length > pageSize ? (items.at(-1)?.id ?? null) : null };
  }

  async get(caller: MemberCaller, id: string): Promise<Family> {
    return found(await this.records.load(caller, [id]), "family");
  }

  add(editor: Editor, added: readonly (NewFamily & Partial<typeof families.$inferInsert>)[]): Promise<void> {
    return this.directory.edit(editor, async () => {
      await this.db.insertAll(
        families,
        added.map((family) => ({ ...family, ministryId: editor.ministry.id })),
      );
      await this.people.insert(
        editor,
        added.flatMap((family) => family.people.map((person) => ({ ...person, familyId: family.id }))),
      );
      return added.map((family) => family.id);
    });
  }

  update(caller: MemberCaller, changes: Input<"updateFamily">): Promise<void> {
    return this.directory.edit(caller, async () => {
      const rows = await this.db.orm
        .update(families)
        .set(changes)
        .where(ownRow(caller, families, changes.id))
        .returning();
      return [found(rows, "family").id];
    });
  }
}
