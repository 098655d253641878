import type { Input } from "@lambkin/contract";
import { Injectable } from "@nestjs/common";
import { eq } from "drizzle-orm";
import { sessions } from "../auth/auth.tables";
import type { AccountCaller, MemberCaller } from "../auth/caller";
import { ministryColumns } from "../auth/memberships";
import { Sessions } from "../auth/sessions";
import { now } from "../database/columns";
import { Database } from "../database/database";
import { ownRow, ownRows } from "../database/scope";
import { Directory } from "../families/directory";
import { people } from "../families/families.tables";
import { PortalLinks } from "../families/portal-links";
import { Changes } from "../live/changes";
import { ministries } from "../setup/ministries.tables";
import { MembersService } from "./members.service";
import { members } from "./members.tables";

/** What people do to their own account. */
@Injectable()
export class AccountsService {
  constructor(
    private readonly db: Database,
    private readonly sessions: Sessions,
    private readonly members: MembersService,
    private readonly directory: Directory,
    private readonly portalLinks: PortalLinks,
    private readonly changes: Changes,
  ) {}

  async updateProfile(caller: MemberCaller, changes: Input<"updateProfile">): Promise<void> {
    const { id } = caller.member;
    await this.db.orm
      .update(members)
      .set({ ...changes, id })
      .where(ownRow(caller, members, id));
    await this.sessions.accessChanged(caller, [id]);
  }

  async signOutEverywhere(caller: AccountCaller): Promise<void> {
    await this.db.orm.delete(sessions).where(eq(sessions.email, caller.email));
    const { memberships } = await this.sessions.account(caller);
    for (const membership of memberships)
      await this.sessions.accessChanged(membership, [membership.member.id]);
  }

  /** In every ministry. What they recorded stays, under no name. */
  async delete(caller: AccountCaller): Promise<void> {
    const { orm } = this.db;
    await this.signOutEverywhere(caller);
    const everywhere = await orm
      .select({ id: members.id, ministry: ministryColumns })
      .from(members)
      .innerJoin(ministries, eq(ministries.id, members.ministryId))
      .where(eq(members.email, caller.email))
      .orderBy(ministries.id);

    const emptied = {
      email: null,
      phone: null,
      name: "Former member",
      status: "disabled",
      joinedAt: now(),
    } as const;
    for (const { id, ...scope } of everywhere) {
      await this.members.keepingAnAdmin(scope, () =>
        this.directory.edit(scope, async () => {
          const linked = await orm
            .select()
            .from(people)
            .where(ownRows(scope, people, eq(people.portalMemberId, id)));
          await this.portalLinks.end(scope, linked);
          await orm
            .update(members)
            .set(emptied)
            .where(ownRow(scope, members, id));
          return linked.map((parent) => parent.familyId);
        }),
      );
      await this.changes.announce(scope, { topics: ["setup"] });
    }
  }
}
