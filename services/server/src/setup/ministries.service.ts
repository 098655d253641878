import type { Input, Ministry } from "@lambkin/contract";
import { Injectable } from "@nestjs/common";
import type { AccountCaller } from "../auth/caller";
import { Sessions } from "../auth/sessions";
import { Database } from "../database/database";
import { found } from "../http/refusal";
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
}
