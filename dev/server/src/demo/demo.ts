import type { Family, Ministry, Setup } from "@lambkin/contract";
import type { LocalDate } from "@lambkin/domain";
import type { Database } from "@lambkin/server";
import type { Client } from "@lambkin/server/test/client";

/** What each step of the demo is given, as it stands after the steps before. */
export interface Demo {
  admin: Client;
  /** Calls the API as anyone. */
  as: (email: string) => Promise<Client>;
  db: Database;
  ministry: Ministry;
  setup: Setup;
  families: Family[];
  today: LocalDate;
}

export function idOf(name: string, list: readonly { id: string; name: string }[]): string {
  const match = list.find((it) => it.name === name);
  if (!match) throw new Error(`The demo has nothing named ${name}`);
  return match.id;
}
