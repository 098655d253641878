import { randomBytes } from "node:crypto";
import { existsSync } from "node:fs";
import { userInfo } from "node:os";
import pg from "pg";

/** DATABASE_URL, or else lambkin_dev on this machine as the current user, by Unix socket where there is one. */
export function localDatabaseUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const socketFolder = ["/var/run/postgresql", "/tmp"].find((folder) =>
    existsSync(`${folder}/.s.PGSQL.5432`),
  );
  const user = encodeURIComponent(userInfo().username);
  return `postgres://${user}@localhost/lambkin_dev${socketFolder ? `?host=${socketFolder}` : ""}`;
}

/** Another database on the same server. */
export function siblingUrl(url: string, name: string): string {
  return url.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

export async function queryOnce(url: string, text: string, values?: unknown[]): Promise<pg.QueryResultRow[]> {
  const client = new pg.Client(url);
  try {
    await client.connect();
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

export async function createScratchDatabase(): Promise<{ url: string; drop: () => Promise<unknown> }> {
  const name = `lambkin_test_${randomBytes(6).toString("hex")}`;
  const maintenance = siblingUrl(localDatabaseUrl(), "postgres");
  await queryOnce(maintenance, `create database ${name}`);
  return {
    url: siblingUrl(maintenance, name),
    drop: () => queryOnce(maintenance, `drop database ${name} with (force)`),
  };
}
