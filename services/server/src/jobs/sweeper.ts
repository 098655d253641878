import { limits } from "@lambkin/domain";
import { Injectable, type OnApplicationBootstrap, type OnModuleDestroy } from "@nestjs/common";
import { hoursToMilliseconds, sub, type Duration } from "date-fns";
import { lt, sql } from "drizzle-orm";
import { sessions, signInCodes } from "../auth/auth.tables";
import { Database } from "../database/database";
import { replays } from "../http/replays.tables";
import { Log } from "../log";

const ago = (span: Duration): string => sub(new Date(), span).toISOString();

/** Clears away what has expired, at boot and every hour. It is harmless for several processes to do so. */
@Injectable()
export class Sweeper implements OnApplicationBootstrap, OnModuleDestroy {
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly db: Database,
    private readonly log: Log,
  ) {}

  onApplicationBootstrap(): Promise<void> {
    const sweep = (): Promise<void> =>
      this.sweep().catch((error: unknown) => this.log.fault("sweep failed", error));
    this.timer = setInterval(() => void sweep(), hoursToMilliseconds(1)).unref();
    return sweep();
  }

  onModuleDestroy(): void {
    clearInterval(this.timer);
  }

  async sweep(): Promise<void> {
    const { orm } = this.db;
    // A code is long dead by now, but counts toward its email's five an hour.
    await orm.delete(signInCodes).where(lt(signInCodes.createdAt, ago({ hours: 1 })));
    await orm.delete(sessions).where(lt(sessions.lastUsedAt, ago({ days: limits.sessionIdleDays })));
    // A tablet can sit in a cupboard for a season with a write whose answer it never heard.
    await orm.delete(replays).where(lt(replays.createdAt, ago({ years: 1 })));
    await orm.execute(sql`select from graphile_worker.complete_jobs(
      array(select id from graphile_worker.jobs where attempts >= max_attempts))`);
  }
}
