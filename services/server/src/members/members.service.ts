import type { Input, Ministry, StaffMember } from "@lambkin/contract";
import { Injectable } from "@nestjs/common";
import { eq, ne, not, sql } from "drizzle-orm";
import { Addresses } from "../addresses";
import type { MemberCaller } from "../auth/caller";
import { Sessions } from "../auth/sessions";
import { Database } from "../database/database";
import { ownRow, ownRows } from "../database/scope";
import { found, invalidField, Refusal } from "../http/refusal";
import { MailQueue } from "../mail/mail-queue";
import { members } from "./members.tables";

const isStaff = ne(members.role, "parent");
const awaitsSignIn = sql`(${members.email} is not null and ${members.joinedAt} is null)`;
const deletedAccount = sql`(${members.email} is null and ${members.joinedAt} is not null)`;
const enabledStatus = sql`(case when ${awaitsSignIn} then 'invited' else 'active' end)::member_status`;

@Injectable()
export class MembersService {
  constructor(
    private readonly db: Database,
    private readonly sessions: Sessions,
    private readonly mail: MailQueue,
    private readonly addresses: Addresses,
  ) {}

  /** Without cancelled invitations and deleted accounts, whose rows stay only so that history can name them. */
  async listStaff(caller: MemberCaller): Promise<StaffMember[]> {
    const listed = sql`not (${members.status} = 'disabled' and (${awaitsSignIn} or ${deletedAccount}))`;
    const rows = await this.db.orm
      .select()
      .from(members)
      .where(ownRows(caller, members, isStaff, listed));
    return rows as StaffMember[];
  }

  async addStaff(caller: MemberCaller, { id, canText = false, ...fields }: Input<"addStaff">): Promise<void> {
    const [member] = await this.db.orm
      .insert(members)
      .values({
        ...fields,
        id,
        canText,
        ministryId: caller.ministry.id,
        status: fields.email ? "invited" : "active",
      })
      // A portal parent who starts to serve, or someone who returns, stays one member.
      .onConflictDoUpdate({
        target: [members.email, members.ministryId],
        set: { ...fields, canText, status: enabledStatus },
        setWhere: sql`${members.role} = 'parent' or ${members.status} = 'disabled'`,
      })
      .returning();
    if (!member) throw invalidField("email", "Someone on your staff already has this email.");
    await this.sessions.accessChanged(caller, [member.id]);
    if (member.email) await this.invite(caller, member.email);
  }

  updateStaff(caller: MemberCaller, { disabled, ...fields }: Input<"updateStaff">): Promise<void> {
    const status = disabled === undefined ? undefined : disabled ? "disabled" : enabledStatus;
    const thisMember = ownRows(caller, members, eq(members.id, fields.id), isStaff, not(deletedAccount));
    return this.keepingAnAdmin(caller, async () => {
      found(
        await this.db.orm
          .update(members)
          .set({ ...fields, status })
          .where(thisMember)
          .returning(),
        "person",
      );
      await this.sessions.accessChanged(caller, [fields.id]);
    });
  }

  async resendInvitation(caller: MemberCaller, id: string): Promise<void> {
    const { email, status } = found(
      await this.db.orm
        .select()
        .from(members)
        .where(ownRow(caller, members, id)),
      "person",
    );
    if (!email || status !== "invited")
      throw new Refusal("conflict", "There is no open invitation to send again.");
    await this.invite(caller, email);
  }

  /** Such changes take turns, or two admins could each remove the other. */
  async keepingAnAdmin(scope: { ministry: Ministry }, change: () => Promise<void>): Promise<void> {
    await this.db.lock(`admins ${scope.ministry.id}`);
    await change();
    const admins = ownRows(scope, members, eq(members.role, "admin"), eq(members.status, "active"));
    if ((await this.db.orm.$count(members, admins)) === 0) {
      throw new Refusal("last_admin", `${scope.ministry.name} needs an admin. Make someone else one first.`);
    }
  }

  private invite({ ministry, member }: MemberCaller, to: string): Promise<void> {
    return this.mail.add({
      to,
      subject: `Join ${ministry.name} on Lambkin`,
      heading: `Welcome to ${ministry.name}`,
      paragraphs: [
        `${member.name} has added you to the team on Lambkin, the app for check-in and attendance.`,
        `Sign in with ${to}. There's no password: we'll email you a code.`,
      ],
      link: { label: "Open Lambkin", url: this.addresses.publicUrl },
    });
  }
}
