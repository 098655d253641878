import { Injectable } from "@nestjs/common";
import { eq } from "drizzle-orm";
import type { MinistryCaller } from "../auth/caller";
import { hashOf } from "../auth/secrets";
import { Database } from "../database/database";
import { replays } from "./replays.tables";

@Injectable()
export class Replays {
  constructor(private readonly db: Database) {}

  /**
   * Runs a write once for each caller and key, and gives later tries the first answer.
   * A refusal rolls the key back with everything else, so it is never remembered.
   */
  async once(caller: MinistryCaller, key: string, write: () => Promise<unknown>): Promise<unknown> {
    const { orm } = this.db;
    const keyHash = hashOf(`${(caller.member ?? caller.kiosk).id} ${key}`);
    const thisKey = eq(replays.keyHash, keyHash);

    // A try that runs alongside the first waits here until the first has committed.
    const claim = await orm
      .insert(replays)
      .values({ keyHash, ministryId: caller.ministry.id })
      .onConflictDoNothing();
    if (claim.rowCount === 0) {
      const [first] = await orm.select({ answer: replays.answer }).from(replays).where(thisKey);
      return first?.answer ?? undefined;
    }

    const answer = await write();
    if (answer !== undefined) await orm.update(replays).set({ answer }).where(thisKey);
    return answer;
  }
}
