import { Injectable } from "@nestjs/common";
import { eq, inArray, notExists } from "drizzle-orm";
import { Sessions } from "../auth/sessions";
import { Database } from "../database/database";
import { anyId, ownRows, type Scope } from "../database/scope";
import { members } from "../members/members.tables";
import { people } from "./families.tables";
import type { PersonRow } from "./family-records";

@Injectable()
export class PortalLinks {
  constructor(
    private readonly db: Database,
    private readonly sessions: Sessions,
  ) {}

  /** Takes these people off the portal at once, open sockets included. Call it inside `Directory.edit`. */
  async end(scope: Scope, parents: readonly Pick<PersonRow, "portalMemberId">[]): Promise<void> {
    const memberIds = parents.flatMap((parent) => parent.portalMemberId ?? []);
    if (memberIds.length === 0) return;
    await this.db.orm
      .update(people)
      .set({ portalMemberId: null })
      .where(ownRows(scope, people, anyId(people.portalMemberId, memberIds)));
    await this.sessions.accessChanged(scope, memberIds);
  }

  /** Empties the portal accounts of deleted people, unless the email is a volunteer's or another parent's too. */
  async forget(scope: Scope, deleted: readonly Pick<PersonRow, "email">[]): Promise<void> {
    const { orm } = this.db;
    const theirs = inArray(
      members.email,
      deleted.flatMap((person) => person.email ?? []),
    );
    const unlinked = notExists(
      orm.select({ id: people.id }).from(people).where(eq(people.portalMemberId, members.id)),
    );
    await orm
      .update(members)
      .set({ email: null, phone: null, name: "Former parent", status: "disabled" })
      .where(ownRows(scope, members, eq(members.role, "parent"), theirs, unlinked));
  }
}
