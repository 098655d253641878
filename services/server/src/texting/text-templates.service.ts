import type { Input, Output } from "@lambkin/contract";
import { alphabetical } from "@lambkin/domain";
import { Injectable } from "@nestjs/common";
import type { MemberCaller } from "../auth/caller";
import { Database } from "../database/database";
import { ownRow, ownRows } from "../database/scope";
import { textTemplates } from "./texting.tables";

@Injectable()
export class TextTemplatesService {
  constructor(private readonly db: Database) {}

  async list(caller: MemberCaller): Promise<Output<"listTextTemplates">> {
    const saved = await this.db.orm.select().from(textTemplates).where(ownRows(caller, textTemplates));
    return { items: alphabetical(saved, (template) => template.name) };
  }

  async save(caller: MemberCaller, template: Input<"saveTextTemplate">): Promise<void> {
    await this.db.orm
      .insert(textTemplates)
      .values({ ...template, ministryId: caller.ministry.id })
      .onConflictDoUpdate({ target: [textTemplates.ministryId, textTemplates.id], set: template });
  }

  async remove(caller: MemberCaller, { id }: Input<"removeTextTemplate">): Promise<void> {
    await this.db.orm.delete(textTemplates).where(ownRow(caller, textTemplates, id));
  }
}
