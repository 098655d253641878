import { AsyncLocalStorage } from "node:async_hooks";
import { Injectable, type OnApplicationShutdown } from "@nestjs/common";
import { sql } from "drizzle-orm";
import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import type { PgTable } from "drizzle-orm/pg-core";
import { chunk, noop } from "es-toolkit";
import pg from "pg";
import { Addresses } from "../addresses";
import { Log } from "../log";
import { bulkInsert } from "./bulk-insert";

export type Orm = NodePgDatabase;

function oncePer<Key extends object, Value>(make: (key: Key) => Value): (key: Key) => Value {
  const made = new WeakMap<Key, Value>();
  return (key) => {
    const value = made.get(key) ?? make(key);
    made.set(key, value);
    return value;
  };
}

const ormOn = oncePer((client: pg.Pool | pg.PoolClient): Orm => drizzle({ client, casing: "snake_case" }));

interface Transaction {
  orm: Orm;
  /** NOTIFY statements, sent together with the COMMIT. */
  notifications: string[];
}

@Injectable()
export class Database implements OnApplicationShutdown {
  readonly pool: pg.Pool;
  private readonly currentTransaction = new AsyncLocalStorage<Transaction>();

  constructor({ databaseUrl }: Addresses, log: Log) {
    this.pool = new pg.Pool({
      connectionString: databaseUrl,
      max: 12,
      connectionTimeoutMillis: 10_000,
      // Queries that a transaction starts together share one round trip, and still run in order.
      pipeline: true,
      // Frees a half-open connection. It is longer than the slowest statement, which deletes a ministry.
      query_timeout: 150_000,
      // JIT compilation of a report's query costs more time than it saves.
      options: "-c jit=off",
      // Writes that wait behind a long import would otherwise take the whole pool from check-ins.
      lock_timeout: 5_000,
      // Releases the locks of a process whose host has vanished.
      idle_in_transaction_session_timeout: 60_000,
    });
    // Without listeners, a connection that is cut would end the process. The pool replaces it by itself.
    this.pool.on("connect", (client) =>
      client.on("error", (error) => log.fault("database connection lost", error)),
    );
    this.pool.on("error", noop);
  }

  /** Drizzle, inside the current transaction if there is one. */
  get orm(): Orm {
    return this.currentTransaction.getStore()?.orm ?? ormOn(this.pool);
  }

  /** Joins the current transaction, or starts one. Every write route already runs in one. */
  async transaction<T>(work: () => Promise<T>): Promise<T> {
    if (this.currentTransaction.getStore()) return work();
    const client = await this.pool.connect();
    const transaction: Transaction = { orm: ormOn(client), notifications: [] };
    try {
      // Pipelined with the first query. BEGIN fails only on a lost connection, and then that query fails too.
      client.query("begin").catch(noop);
      const result = await this.currentTransaction.run(transaction, work);
      await client.query([...transaction.notifications, "commit"].join("; "));
      return result;
    } catch (error) {
      // ROLLBACK fails only on a lost connection, and must not replace the original error.
      await client.query("rollback").catch(noop);
      throw error;
    } finally {
      client.release();
    }
  }

  /** Sends `payload` to the listeners of `channel` when the current transaction commits, or now without one. */
  sendNotification(channel: string, payload: string): Promise<void> {
    return this.transaction(() => {
      const statement = `notify ${pg.escapeIdentifier(channel)}, ${pg.escapeLiteral(payload)}`;
      this.currentTransaction.getStore()?.notifications.push(statement);
      return Promise.resolve();
    });
  }

  /** Waits for whoever holds this name, on any process, and holds it until the current transaction ends. */
  async lock(name: string): Promise<void> {
    await this.orm.execute(sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`);
  }

  /** For a hot query: builds it once for each connection, and gives the one for the current transaction. */
  prepared<Query>(build: (orm: Orm) => Query): () => Query {
    const builtOn = oncePer(build);
    return () => builtOn(this.orm);
  }

  /** Any number of rows of plain values, none included. */
  async insertAll<Table extends PgTable>(table: Table, rows: Table["$inferInsert"][]): Promise<void> {
    for (const batch of chunk(rows, 1_000)) await this.orm.execute(bulkInsert(table, batch));
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool.end();
  }
}
