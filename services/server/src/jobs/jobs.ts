import { Injectable, type BeforeApplicationShutdown, type OnApplicationBootstrap } from "@nestjs/common";
import { sql } from "drizzle-orm";
import { noop } from "es-toolkit";
import { Logger, run, type Runner, type TaskList } from "graphile-worker";
import { Database } from "../database/database";
import { Log } from "../log";

/** The worker's own messages quote errors whole, and those can name a recipient. */
export const quietLogger = new Logger(() => noop);

/** Work that waits in PostgreSQL, and is retried with growing pauses until it succeeds. */
@Injectable()
export class Jobs implements OnApplicationBootstrap, BeforeApplicationShutdown {
  private readonly tasks: TaskList = {};
  private runner?: Runner;

  constructor(
    private readonly db: Database,
    private readonly log: Log,
  ) {}

  /**
   * Call this from a constructor. It returns the function that adds one job or many, in the current
   * transaction. With `last` they wait until no other kind of job is due.
   */
  define<Payload>(
    name: string,
    work: (payload: Payload) => Promise<void>,
    { last = false } = {},
  ): (payloads: Payload | Payload[]) => Promise<void> {
    this.tasks[name] = (payload) => work(payload as Payload);
    return async (payloads) => {
      await this.db.orm.execute(
        sql`select from json_array_elements(${JSON.stringify([payloads].flat())}::json) as one,
          graphile_worker.add_job(${name}, one.value, priority => ${Number(last)})`,
      );
    };
  }

  async onApplicationBootstrap(): Promise<void> {
    this.runner = await run({
      pgPool: this.db.pool,
      taskList: this.tasks,
      parsedCronItems: [],
      concurrency: 3,
      noHandleSignals: true,
      logger: quietLogger,
    });
    this.runner.events.on("job:error", ({ job, error }) =>
      this.log.fault(`job ${job.task_identifier} failed`, error),
    );
  }

  async beforeApplicationShutdown(): Promise<void> {
    await this.runner?.stop();
  }
}
