import { momentsPerPage, mostMomentsCounted, type Input, type MomentPage } from "@lambkin/contract";
import { fold, fullName, splitSearchWords } from "@lambkin/domain";
import { Injectable } from "@nestjs/common";
import { and, desc, eq, getTableColumns, gte, lte, ne, or, sql, type SQL } from "drizzle-orm";
import type { AnyPgColumn } from "drizzle-orm/pg-core";
import { omit, uniq } from "es-toolkit";
import type { MemberCaller } from "../auth/caller";
import { Database } from "../database/database";
import { anyId, holdsText, ownRows } from "../database/scope";
import { directoryEntries } from "../families/directory.tables";
import { people } from "../families/families.tables";
import { members } from "../members/members.tables";
import { moments } from "./moments.tables";
import { readableBy } from "./readable-by";

const { id, happenedOn, createdAt } = moments;
const shownColumns = omit(getTableColumns(moments), ["ministryId", "searchText"]);

function olderThan([date, instant, lastId]: readonly string[]): SQL {
  return sql`(${happenedOn}, ${createdAt}, ${id}) < (${date}, ${instant}, ${lastId})`;
}

function anyNamed(column: AnyPgColumn, term: string, named: { id: string; name: string }[]): SQL | undefined {
  const ids = named.filter(({ name }) => fold(name).includes(term)).map((it) => it.id);
  return ids.length > 0 ? anyId(column, ids) : undefined;
}

@Injectable()
export class MomentSearch {
  constructor(private readonly db: Database) {}

  async page(caller: MemberCaller, input: Input<"searchMoments">): Promise<MomentPage> {
    const { search = "", kidId, authorId, type, from, to, cursor } = input;
    const { orm } = this.db;
    const matching = readableBy(
      caller,
      kidId ? eq(moments.kidId, kidId) : undefined,
      authorId ? eq(moments.authorId, authorId) : undefined,
      type ? eq(moments.type, type) : undefined,
      from ? gte(happenedOn, from) : undefined,
      to ? lte(happenedOn, to) : undefined,
      ...(await this.termsFound(caller, uniq(splitSearchWords(search)))),
    );
    const items = await orm
      .select(shownColumns)
      .from(moments)
      .where(and(matching, cursor ? olderThan(cursor.split("_")) : undefined))
      .orderBy(desc(happenedOn), desc(createdAt), desc(id))
      .limit(momentsPerPage);

    const last = items[momentsPerPage - 1];
    if (!last) return { items, beyond: 0, nextCursor: null };
    const end = [last.happenedOn, last.createdAt, last.id];
    const rest = orm
      .select({ id })
      .from(moments)
      .where(and(matching, olderThan(end)))
      .limit(mostMomentsCounted);
    const beyond = await orm.$count(rest.as("rest"));
    return { items, beyond, nextCursor: beyond > 0 ? end.join("_") : null };
  }

  /** Names are matched as they are now, and never copied onto moments, where a rename would strand them. */
  private async termsFound(caller: MemberCaller, terms: string[]): Promise<(SQL | undefined)[]> {
    if (terms.length === 0) return [];
    const { orm } = this.db;
    const inFamily = or(...terms.map((term) => holdsText(directoryEntries.searchText, term)));
    const [kids, staff] = await Promise.all([
      orm
        .select({ id: people.id, first: people.first, last: people.last })
        .from(directoryEntries)
        .innerJoin(people, eq(people.familyId, directoryEntries.familyId))
        .where(ownRows(caller, directoryEntries, inFamily, eq(people.kind, "kid"))),
      orm
        .select({ id: members.id, name: members.name })
        .from(members)
        .where(ownRows(caller, members, ne(members.role, "parent"))),
    ]);
    const namedKids = kids.map((kid) => ({ id: kid.id, name: fullName(kid) }));
    return terms.map((term) =>
      or(
        holdsText(moments.searchText, term),
        anyNamed(moments.kidId, term, namedKids),
        anyNamed(moments.authorId, term, staff),
      ),
    );
  }
}
