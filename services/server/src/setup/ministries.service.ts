import type { Input, Ministry } from "@lambkin/contract";
import { fold } from "@lambkin/domain";
import { Injectable } from "@nestjs/common";
import { eq } from "drizzle-orm";
import type { AccountCaller, MemberCaller } from "../auth/caller";
import { Sessions } from "../auth/sessions";
import { Database } from "../database/database";
import { found, invalidField } from "../http/refusal";
import { members } from "../members/members.tables";
import { ministries } from "./ministries.tables";

@Injectable()
export class MinistriesService {
  constructor(
    private readonly db: Database,
    private readonly sessions: Sessions,
  ) {}

  async create(caller: AccountCaller, { adminName, ...fields }: Input<"createMinistry">): Promise<Ministry> {
    const { orm } = this.db;
    const ministry = found(await orm.insert(ministries).values(fields).returning(), "ministry");
    await orm
      .insert(members)
      .values({ ministryId: ministry.id, email: caller.email, name: adminName, role: "admin" });
    await this.sessions.enter(caller, ministry.id);
    return ministry;
  }

  async update({ ministry: { id } }: MemberCaller, changes: Input<"updateMinistry">): Promise<void> {
    await this.db.orm
      .update(ministries)
      .set({ ...changes, id })
      .where(eq(ministries.id, id));
  }

  async delete({ ministry }: MemberCaller, typedName: string): Promise<void> {
    if (fold(typedName) !== fold(ministry.name))
      throw invalidField("name", "That isn't this ministry's name.");
    await this.db.orm.delete(ministries).where(eq(ministries.id, ministry.id));
  }
}
