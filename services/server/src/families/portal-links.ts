import { Injectable } from "@nestjs/common";
import { Sessions } from "../auth/sessions";
import { Database } from "../database/database";
import { anyId, ownRows, type Scope } from "../database/scope";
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
}
