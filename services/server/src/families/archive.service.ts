import type { Input } from "@lambkin/contract";
import { Injectable } from "@nestjs/common";
import { eq, isNull } from "drizzle-orm";
import { now } from "../database/columns";
import { Database } from "../database/database";
import { ownRow, ownRows, type Scope } from "../database/scope";
import { found } from "../http/refusal";
import { Directory } from "./directory";
import { families, people } from "./families.tables";
import { FamilyRecords } from "./family-records";
import { PortalLinks } from "./portal-links";

@Injectable()
export class ArchiveService {
  constructor(
    private readonly db: Database,
    private readonly directory: Directory,
    private readonly records: FamilyRecords,
    private readonly portalLinks: PortalLinks,
  ) {}

  /** People take the family's own time stamp, so restoring it leaves out anyone who was archived before. */
  family(scope: Scope, { id, archived }: Input<"archiveFamily">): Promise<void> {
    return this.directory.edit(scope, async () => {
      const { orm } = this.db;
      const { archivedAt: before } = found(
        await orm
          .select()
          .from(families)
          .where(ownRow(scope, families, id)),
        "family",
      );
      if (archived === (before !== null)) return [id];

      const alongWithIt = before ? eq(people.archivedAt, before) : isNull(people.archivedAt);
      const moving = ownRows(scope, people, eq(people.familyId, id), alongWithIt);
      const archivedAt = archived ? now() : null;
      await this.portalLinks.end(scope, await orm.select().from(people).where(moving));
      await orm.update(people).set({ archivedAt }).where(moving);
      await orm
        .update(families)
        .set({ archivedAt })
        .where(ownRow(scope, families, id));
      return [id];
    });
  }

  /** Restoring someone brings their family back too, without its other people. */
  person(scope: Scope, { id, archived }: Input<"archivePerson">): Promise<void> {
    return this.directory.edit(scope, async () => {
      const { orm } = this.db;
      const person = archived
        ? await this.records.getUnmergedPerson(scope, id)
        : await this.records.person(scope, id);
      // A second timestamp would exclude the person when their family is restored.
      if (archived && person.archivedAt !== null) return [];
      if (archived) await this.portalLinks.end(scope, [person]);
      else
        await orm
          .update(families)
          .set({ archivedAt: null })
          .where(ownRow(scope, families, person.familyId));
      await orm
        .update(people)
        .set({ archivedAt: archived ? now() : null })
        .where(ownRow(scope, people, person.id));
      return [person.familyId];
    });
  }
}
