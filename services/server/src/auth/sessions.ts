import type { Account, Membership } from "@lambkin/contract";
import { Injectable } from "@nestjs/common";
import { and, eq, isNull, or, sql, type SQL } from "drizzle-orm";
import { now } from "../database/columns";
import { Database } from "../database/database";
import { anyId, ownRows, type Scope } from "../database/scope";
import { found } from "../http/refusal";
import { Changes } from "../live/changes";
import { members } from "../members/members.tables";
import { Directory } from "../families/directory";
import { people } from "../families/families.tables";
import { ministries } from "../setup/ministries.tables";
import { sessions } from "./auth.tables";
import type { AccountCaller } from "./caller";
import { membershipColumns, membershipOf } from "./memberships";
import { newToken } from "./secrets";

type Session = Pick<AccountCaller, "sessionId" | "email" | "member"> & Partial<Scope>;

@Injectable()
export class Sessions {
  constructor(
    private readonly db: Database,
    private readonly changes: Changes,
    private readonly directory: Directory,
  ) {}

  /** For an email that has been verified. Someone with exactly one ministry lands in it. */
  open(email: string): Promise<string> {
    const { token, tokenHash } = newToken("session");
    return this.db.transaction(async () => {
      const { id } = found(
        await this.db.orm.insert(sessions).values({ email, tokenHash }).returning(),
        "session",
      );
      const [only, another] = await this.memberships(eq(members.email, email));
      if (only && !another) await this.enter({ sessionId: id, email }, only.ministry.id);
      return token;
    });
  }

  async account({ email, member }: AccountCaller): Promise<Account> {
    const memberships = await this.memberships(eq(members.email, email));
    return { email, memberships, current: memberships.find((it) => it.member.id === member?.id) ?? null };
  }

  async enter(session: Session, ministryId: string): Promise<void> {
    const { sessionId, email } = session;
    const scope = { ministry: { id: ministryId } };
    const { member } = found(
      await this.memberships(ownRows(scope, members, eq(members.email, email))),
      "ministry",
    );
    await this.db.orm.update(sessions).set({ memberId: member.id }).where(eq(sessions.id, sessionId));
    await this.revalidateSockets(session);
    await this.acceptInvitation(scope, member.id);
  }

  async close(session: Session): Promise<void> {
    await this.db.orm.delete(sessions).where(eq(sessions.id, session.sessionId));
    await this.revalidateSockets(session);
  }

  /** Call this after changing what members may do. It ends the sessions and sockets of any with no access left. */
  async accessChanged(scope: Scope, memberIds: readonly string[]): Promise<void> {
    if (memberIds.length === 0) return;
    const rows = await this.membershipRows(ownRows(scope, members, anyId(members.id, memberIds)));
    const shutOut = rows.filter((row) => !membershipOf(row)).map((row) => row.member.id);
    await this.db.orm.delete(sessions).where(anyId(sessions.memberId, shutOut));
    await this.changes.announce(scope, { topics: ["access"] }, memberIds);
  }

  /** Has the tokens of the member's open sockets checked again, after a session has left the ministry. */
  private async revalidateSockets({ ministry, member }: Session): Promise<void> {
    if (ministry && member) await this.changes.announce({ ministry }, { topics: ["access"] }, [member.id]);
  }

  private async acceptInvitation(scope: Scope, memberId: string): Promise<void> {
    const { orm } = this.db;
    const invited = eq(members.status, "invited");
    const { rowCount } = await orm
      .update(members)
      .set({ joinedAt: now(), status: sql`case when ${invited} then 'active' else ${members.status} end` })
      .where(and(eq(members.id, memberId), or(invited, isNull(members.joinedAt))));
    if (rowCount === 0) return;

    await this.changes.announce(scope, { topics: ["setup"] });
    // A parent's record shows whether they have joined the portal.
    const [parent] = await orm.select().from(people).where(eq(people.portalMemberId, memberId));
    if (parent) await this.directory.edit(scope, () => Promise.resolve([parent.familyId]));
  }

  private async memberships(condition: SQL): Promise<Membership[]> {
    return (await this.membershipRows(condition)).flatMap((row) => membershipOf(row) ?? []);
  }

  private membershipRows(condition: SQL): Promise<Parameters<typeof membershipOf>[0][]> {
    return this.db.orm
      .select(membershipColumns)
      .from(members)
      .innerJoin(ministries, eq(ministries.id, members.ministryId))
      .where(condition)
      .orderBy(ministries.name);
  }
}
