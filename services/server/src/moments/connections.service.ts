import type { Input, StaffConnection } from "@lambkin/contract";
import { mayActFor } from "@lambkin/domain";
import { Injectable } from "@nestjs/common";
import { desc, eq, ne, sql } from "drizzle-orm";
import type { MemberCaller } from "../auth/caller";
import { Database } from "../database/database";
import { ownRows } from "../database/scope";
import { FamilyRecords } from "../families/family-records";
import { found, Refusal } from "../http/refusal";
import { members } from "../members/members.tables";
import { keptKidId } from "./kept-kid";
import { connections, moments } from "./moments.tables";
import { readableBy } from "./readable-by";

/** More than the two lines that a card shows. */
const excerptLength = 200;
const serving = [ne(members.role, "parent"), ne(members.status, "disabled")];

@Injectable()
export class ConnectionsService {
  constructor(
    private readonly db: Database,
    private readonly records: FamilyRecords,
  ) {}

  /** Without those of staff who have left, so that their kids show as needing someone. */
  list(caller: MemberCaller): Promise<StaffConnection[]> {
    const { orm } = this.db;
    const { kidId, memberId, note } = connections;
    const latest = orm
      .select({
        type: moments.type,
        happenedOn: moments.happenedOn,
        sensitive: moments.sensitive,
        body: sql<string>`left(${moments.body}, ${excerptLength})`.as("body"),
      })
      .from(moments)
      .where(readableBy(caller, eq(moments.kidId, kidId)))
      .orderBy(desc(moments.happenedOn), desc(moments.createdAt))
      .limit(1)
      .as("latest");
    const { type, happenedOn, sensitive, body } = latest;
    return orm
      .select({ kidId, memberId, note, lastMoment: { type, happenedOn, sensitive, body } })
      .from(connections)
      .innerJoin(members, eq(members.id, memberId))
      .leftJoinLateral(latest, sql`true`)
      .where(ownRows(caller, connections, ...serving))
      .orderBy(connections.createdAt);
  }

  async save(caller: MemberCaller, { note, ...pair }: Input<"saveConnection">): Promise<void> {
    const { orm } = this.db;
    const { kidId, memberId } = await this.changeable(caller, pair);
    const thisMember = ownRows(caller, members, eq(members.id, memberId), ...serving);
    found(await orm.select().from(members).where(thisMember), "staff member");
    const connection = { ministryId: caller.ministry.id, kidId, memberId, note };
    await orm
      .insert(connections)
      .values(connection)
      .onConflictDoUpdate({ target: [connections.kidId, connections.memberId], set: connection });
  }

  async remove(caller: MemberCaller, pair: Input<"removeConnection">): Promise<void> {
    const { kidId, memberId } = await this.changeable(caller, pair);
    await this.db.orm
      .delete(connections)
      .where(ownRows(caller, connections, eq(connections.kidId, kidId), eq(connections.memberId, memberId)));
  }

  private async changeable(
    caller: MemberCaller,
    { kidId, memberId }: Input<"removeConnection">,
  ): Promise<Input<"removeConnection">> {
    if (!mayActFor(caller.member, memberId))
      throw new Refusal("forbidden", "Only an admin can change someone else's connections.");
    return { kidId: await keptKidId(this.records, caller, kidId), memberId };
  }
}
