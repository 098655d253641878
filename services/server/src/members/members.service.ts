import type { Input } from "@lambkin/contract";
import { Injectable } from "@nestjs/common";
import { eq } from "drizzle-orm";
import { Addresses } from "../addresses";
import type { MemberCaller } from "../auth/caller";
import { Database } from "../database/database";
import { invalidField } from "../http/refusal";
import { MailQueue } from "../mail/mail-queue";
import { members } from "./members.tables";

@Injectable()
export class MembersService {
  constructor(
    private readonly db: Database,
    private readonly mail: MailQueue,
    private readonly addresses: Addresses,
  ) {}

  async addStaff(caller: MemberCaller, { id, ...fields }: Input<"addStaff">): Promise<void> {
    const { rowCount } = await this.db.orm
      .insert(members)
      .values({ ...fields, id, ministryId: caller.ministry.id, status: fields.email ? "invited" : "active" })
      // A portal parent who starts to serve stays one member, with both kinds of access.
      .onConflictDoUpdate({
        target: [members.email, members.ministryId],
        set: fields,
        setWhere: eq(members.role, "parent"),
      });
    if (rowCount === 0) throw invalidField("email", "Someone on your staff already has this email.");
    if (fields.email) await this.invite(caller, fields.email);
  }

  private invite({ ministry, member }: MemberCaller, to: string): Promise<void> {
    return this.mail.add({
      to,
      subject: `Join ${ministry.name} on Lambkin`,
      heading: `Welcome to ${ministry.name}`,
      paragraphs: [
        `${member.name} has added you to the team on Lambkin, where ${ministry.name} keeps its check-in and attendance.`,
        `Sign in with ${to}. There's no password: we'll email you a code.`,
      ],
      link: { label: "Open Lambkin", url: this.addresses.publicUrl },
    });
  }
}
