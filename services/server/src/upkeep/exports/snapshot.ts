import { sql, type SQL } from "drizzle-orm";
import { PgDialect } from "drizzle-orm/pg-core";
import { noop } from "es-toolkit";
import pg from "pg";

const dialect = new PgDialect({ casing: "snake_case" });

/**
 * The database as it stood at one moment, read a page at a time. It has a connection of its own,
 * so a slow download never holds one that a check-in needs.
 */
export class Snapshot {
  private readonly client: pg.Client;

  constructor(connectionString: string) {
    this.client = new pg.Client({ connectionString, idle_in_transaction_session_timeout: 300_000 });
    // A connection that is cut fails the next query, which is where it is dealt with.
    this.client.on("error", noop);
  }

  async open(timezone: string): Promise<void> {
    await this.client.connect();
    await this.client.query("begin isolation level repeatable read, read only");
    await this.client.query("select set_config('timezone', $1, true)", [timezone]);
    // Instants arrive as the zone's wall clock, to the minute: "2027-01-10 09:00".
    this.client.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (instant) => instant.slice(0, 16));
  }

  async *pages<Row extends unknown[]>(query: SQL, pageSize: number): AsyncGenerator<Row[]> {
    const declare = dialect.sqlToQuery(sql`declare pages no scroll cursor for ${query}`);
    await this.client.query(declare.sql, declare.params);
    for (;;) {
      const { rows } = await this.client.query<Row>({
        text: `fetch ${pageSize} from pages`,
        rowMode: "array",
      });
      if (rows.length === 0) break;
      yield rows;
    }
    await this.client.query("close pages");
  }

  close(): Promise<void> {
    return this.client.end();
  }
}
