import { queryOnce, siblingUrl } from "@lambkin/server/test/databases";
import pg from "pg";

const example = "postgres://user:password@localhost/lambkin_dev";

/** One sentence on what to do about each way that PostgreSQL can say no. */
export function adviceFor({ code, message }: NodeJS.ErrnoException, url: string): string {
  const { user, database } = new pg.Client(url);
  if (code === "28P01" || /password/i.test(message))
    return `PostgreSQL wants a password: set DATABASE_URL, as in ${example}.`;
  if (code === "28000")
    return `PostgreSQL won't let "${user}" in: run \`sudo -u postgres createuser --createdb ${user}\`, or set DATABASE_URL.`;
  if (code === "42501")
    return `"${user}" may not create databases: run \`sudo -u postgres createdb --owner ${user} ${database}\`.`;
  return `No PostgreSQL server answered: start one, or set DATABASE_URL, as in ${example}.`;
}

export async function createIfMissing(url: string): Promise<void> {
  try {
    await queryOnce(url, "select");
  } catch (error) {
    const missing = error instanceof pg.DatabaseError && error.code === "3D000";
    if (!missing) throw error;
    await queryOnce(
      siblingUrl(url, "postgres"),
      `create database ${pg.escapeIdentifier(new pg.Client(url).database ?? "")}`,
    );
  }
}
