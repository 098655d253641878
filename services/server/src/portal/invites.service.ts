import type { Input, Output } from "@lambkin/contract";
import { fullName } from "@lambkin/domain";
import { Injectable } from "@nestjs/common";
import { eq, inArray, isNotNull, notExists, sql } from "drizzle-orm";
import { chunk, uniqBy } from "es-toolkit";
import { Addresses } from "../addresses";
import type { MemberCaller } from "../auth/caller";
import { Sessions } from "../auth/sessions";
import { bulkInsert } from "../database/bulk-insert";
import { Database } from "../database/database";
import { anyId, ownRows } from "../database/scope";
import { Directory } from "../families/directory";
import { people, pickupAdults } from "../families/families.tables";
import { FamilyRecords, type PersonRow } from "../families/family-records";
import { PortalLinks } from "../families/portal-links";
import { invalidField } from "../http/refusal";
import { MailQueue } from "../mail/mail-queue";
import { members } from "../members/members.tables";
import { barsOn } from "./portal-parents";
import { invitationLetter } from "./wording";

type Invitee = PersonRow & { email: string };

const canBeInvited = (person: PersonRow): person is Invitee =>
  person.kind === "parent" && person.email !== null && person.archivedAt === null;

@Injectable()
export class InvitesService {
  constructor(
    private readonly db: Database,
    private readonly directory: Directory,
    private readonly records: FamilyRecords,
    private readonly links: PortalLinks,
    private readonly sessions: Sessions,
    private readonly mail: MailQueue,
    private readonly addresses: Addresses,
  ) {}

  setAccess(caller: MemberCaller, { id, on }: Input<"setPortalAccess">): Promise<void> {
    return this.directory.edit(caller, async () => {
      const person = await this.records.person(caller, id);
      if (on) await this.inviteParent(caller, person);
      else await this.links.end(caller, [person]);
      return [person.familyId];
    });
  }

  async inviteAll(caller: MemberCaller, parentIds: readonly string[]): Promise<Output<"inviteToPortal">> {
    let invitees: Invitee[] = [];
    await this.directory.edit(caller, async () => {
      invitees = await this.notYetInvited(caller, parentIds);
      const batches = chunk(invitees, 1_000);
      for (const batch of batches) await this.upsertMembers(caller, batch);
      // With statistics from before the insert, each foreign key check below would scan all of `members`.
      await this.db.orm.execute(sql`analyze (skip_locked) ${members}`);
      for (const batch of batches) await this.linkMembers(caller, batch);
      await this.mail.addBatch(
        invitees.map(({ email }) => invitationLetter(email, caller, this.addresses.publicUrl)),
      );
      return invitees.map((parent) => parent.familyId);
    });
    return { invited: invitees.length };
  }

  private async inviteParent(caller: MemberCaller, person: PersonRow): Promise<void> {
    if (!canBeInvited(person))
      throw invalidField("email", "The portal is for current parents who have an email.");
    await this.upsertMembers(caller, [person]);
    await this.linkMembers(caller, [person]);
    await this.mail.add(invitationLetter(person.email, caller, this.addresses.publicUrl));
  }

  /** An email signs in one parent, so of those who share one, the first gets it. */
  private async notYetInvited(caller: MemberCaller, parentIds: readonly string[]): Promise<Invitee[]> {
    const { orm } = this.db;
    const unbarred = notExists(orm.select().from(pickupAdults).where(barsOn(caller, people.id)));
    const asked = await orm
      .select()
      .from(people)
      .where(ownRows(caller, people, anyId(people.id, parentIds), unbarred))
      .orderBy(people.position);
    const linked = await orm
      .select({ email: people.email })
      .from(people)
      .where(ownRows(caller, people, isNotNull(people.portalMemberId)));
    const taken = new Set(linked.map((parent) => parent.email));
    return uniqBy(asked.filter(canBeInvited), (parent) => parent.email).filter(
      ({ email }) => !taken.has(email),
    );
  }

  /** A volunteer who is a parent stays one member, with their role and name untouched. */
  private async upsertMembers({ ministry }: MemberCaller, parents: Invitee[]): Promise<void> {
    const rows = parents.map((parent) => ({
      ministryId: ministry.id,
      email: parent.email,
      name: fullName(parent),
      role: "parent",
    }));
    await this.db.orm.execute(sql`${bulkInsert(members, rows)}
      on conflict (email, ministry_id) do update set name = excluded.name where ${eq(members.role, "parent")}`);
  }

  private async linkMembers(caller: MemberCaller, parents: Invitee[]): Promise<void> {
    const { orm } = this.db;
    // Joined here and not in SQL: without statistics for the new members, the planner picks a quadratic join.
    const accounts = await orm
      .select({ id: members.id, email: members.email })
      .from(members)
      .where(
        ownRows(
          caller,
          members,
          inArray(
            members.email,
            parents.map(({ email }) => email),
          ),
        ),
      );
    const memberIdByEmail = JSON.stringify(Object.fromEntries(accounts.map(({ email, id }) => [email, id])));
    await orm
      .update(people)
      .set({ portalMemberId: sql`(${memberIdByEmail}::jsonb ->> ${people.email})::uuid` })
      .where(
        ownRows(
          caller,
          people,
          anyId(
            people.id,
            parents.map(({ id }) => id),
          ),
        ),
      );
    await this.sessions.accessChanged(
      caller,
      accounts.map(({ id }) => id),
    );
  }
}
