import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { runMigrations } from "graphile-worker";
import pg from "pg";
import { SettingError } from "../environment";
import { quietLogger } from "../jobs/jobs";
import { inServerFolder } from "../server-folder";

export async function migrateDatabase(connectionString: string): Promise<void> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new SettingError(
      `DATABASE_URL names a database that can't be opened: ${error.message || error.code}.`,
    );
  });
  try {
    // Processes that boot together take turns. The lock ends with the connection.
    await client.query("select pg_advisory_lock(hashtext('lambkin migrations'))");
    await migrate(drizzle({ client }), { migrationsFolder: inServerFolder("drizzle") });
    await runMigrations({ connectionString, logger: quietLogger });
  } finally {
    await client.end();
  }
}
