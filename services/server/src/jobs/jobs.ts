import { Injectable, type BeforeApplicationShutdown, type OnApplicationBootstrap } from "@nestjs/common";
import { addMinutes } from "date-fns";
import { sql } from "drizzle-orm";
import { noop } from "es-toolkit";
import { Logger, run, type Runner, type TaskList } from "graphile-worker";
import { Database } from "../database/database";
import { Log } from "../log";

/** The worker's own messages quote errors whole, and those can name a recipient. */
export const quietLogger = new Logger(() => noop);

/** Every job's network calls time out well within this, so an older lock belongs to a dead process. */
const lockTimeoutSeconds = 180;
const unlockIntervalMs = 60_000;
const restartDelayMs = 1_000;

interface JobOptions<Payload> {
  /** The jobs wait until no other kind of job is due. */
  last?: boolean;
  delayMinutes?: number;
  /** A job replaces a waiting one with the same key. */
  getKey?: (payload: Payload) => string;
}

/** Work that waits in PostgreSQL, and is retried with growing pauses until it succeeds. */
@Injectable()
export class Jobs implements OnApplicationBootstrap, BeforeApplicationShutdown {
  private readonly tasks: TaskList = {};
  private runner?: Runner;
  private pendingRestart?: Promise<void>;
  private isShuttingDown = false;
  private unlockTimer?: NodeJS.Timeout;

  constructor(
    private readonly db: Database,
    private readonly log: Log,
  ) {}

  /** Call this from a constructor. It returns the function that adds one job or many, in the current transaction. */
  define<Payload>(
    name: string,
    work: (payload: Payload) => Promise<void>,
    { last = false, delayMinutes = 0, getKey }: JobOptions<Payload> = {},
  ): (payloads: Payload | Payload[]) => Promise<void> {
    this.tasks[name] = (payload) => work(payload as Payload);
    return async (payloads) => {
      // Without `run_at`, a job is due at once by PostgreSQL's clock.
      const runAt = delayMinutes > 0 ? addMinutes(new Date(), delayMinutes) : undefined;
      const specs = (Array.isArray(payloads) ? payloads : [payloads]).map((payload) => ({
        identifier: name,
        payload,
        priority: Number(last),
        run_at: runAt,
        job_key: getKey?.(payload),
      }));
      if (specs.length === 0) return;
      await this.db.orm.execute(sql`select from graphile_worker.add_jobs(array(
        select json_populate_recordset(null::graphile_worker.job_spec, ${JSON.stringify(specs)})))`);
    };
  }

  async onApplicationBootstrap(): Promise<void> {
    await this.startRunner();
    this.unlockTimer = setInterval(() => {
      this.unlockStaleJobs().catch((error: unknown) => this.log.fault("job unlock failed", error));
    }, unlockIntervalMs).unref();
  }

  /** Releases the jobs of a killed process, which graphile-worker would keep locked for four hours. */
  async unlockStaleJobs(): Promise<void> {
    await this.db.orm.execute(sql`select graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs where locked_at < now() - make_interval(secs => ${lockTimeoutSeconds})))`);
  }

  async beforeApplicationShutdown(): Promise<void> {
    this.isShuttingDown = true;
    clearInterval(this.unlockTimer);
    await this.pendingRestart;
    await this.runner?.stop();
  }

  private async startRunner(): Promise<void> {
    this.runner = await run({
      pgPool: this.db.pool,
      taskList: this.tasks,
      parsedCronItems: [],
      concurrency: 3,
      noHandleSignals: true,
      logger: quietLogger,
      // Failing to save a job's result stops the runner if results are batched, and otherwise ends the process.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });
    this.runner.events.on("job:error", ({ job, error }) =>
      this.log.fault(`job ${job.task_identifier} failed`, error),
    );
    this.runner.events.once("stop", () => this.scheduleRestart());
  }

  private scheduleRestart(): void {
    this.runner = undefined;
    setTimeout(() => {
      if (!this.isShuttingDown) this.pendingRestart = this.startRunner().catch(() => this.scheduleRestart());
    }, restartDelayMs).unref();
  }
}
