import { Injectable } from "@nestjs/common";
import { eq, sql } from "drizzle-orm";
import type { MinistryCaller } from "../auth/caller";
import { hashOf } from "../auth/secrets";
import { now } from "../database/columns";
import { Database } from "../database/database";
import { replays } from "./replays.tables";

@Injectable()
export class Replays {
  private readonly insertKey;
  private readonly saveAnswer;

  constructor(private readonly db: Database) {
    const keyHash = sql.placeholder("keyHash");
    this.insertKey = db.prepared((orm) =>
      orm
        .insert(replays)
        .values({
          keyHash,
          ministryId: sql.placeholder("ministryId"),
          createdAt: sql.placeholder("createdAt"),
        })
        .onConflictDoNothing()
        .prepare("insert_replay_key"),
    );
    this.saveAnswer = db.prepared((orm) =>
      orm
        .update(replays)
        .set({ answer: sql`${sql.placeholder("answerJson")}` })
        .where(eq(replays.keyHash, keyHash))
        .prepare("save_replay_answer"),
    );
  }

  /**
   * Runs a write once for each caller and key, and gives later tries the first answer.
   * A refusal rolls the key back with everything else, so it is never remembered.
   */
  async once(caller: MinistryCaller, key: string, write: () => Promise<unknown>): Promise<unknown> {
    const keyHash = hashOf(`${(caller.member ?? caller.kiosk).id} ${key}`);

    // A try that runs alongside the first waits here until the first has committed.
    const claim = await this.insertKey().execute({
      keyHash,
      ministryId: caller.ministry.id,
      createdAt: now(),
    });
    if (claim.rowCount === 0) {
      const [first] = await this.db.orm.select().from(replays).where(eq(replays.keyHash, keyHash));
      return first?.answer ?? undefined;
    }

    const answer = await write();
    if (answer !== undefined)
      await this.saveAnswer().execute({ keyHash, answerJson: JSON.stringify(answer) });
    return answer;
  }
}
