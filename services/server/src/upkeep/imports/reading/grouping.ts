import { contactsOf, getAddressKey, keyOf, nameKeyOf } from "../household";
import type { RowHousehold } from "./row-household";

interface Cluster {
  sourceId: string | null;
  joined?: Cluster;
}

function rootOf(cluster: Cluster): Cluster {
  let root = cluster;
  while (root.joined) root = root.joined = root.joined.joined ?? root.joined;
  return root;
}

/** What ties a row to the others of its family. A surname alone never does. */
function tiesOf(row: RowHousehold, parentContacts: ReadonlySet<string>): string[] {
  const ties = row.people.flatMap(contactsOf).filter((contact) => parentContacts.has(contact));
  if (row.hasStreet) {
    const named = row.people.filter(({ kind, unnamed }) => kind === "parent" && !unnamed).map(nameKeyOf);
    const address = getAddressKey(row.address ?? "");
    ties.push(...[...named, ...(row.name ? [keyOf(row.name)] : [])].map((name) => `${name} at ${address}`));
  }
  if (ties.length > 0) return ties;
  // With nothing else to go by, this catches a kid who is listed twice.
  return row.people.flatMap((it) => (it.birthdate && it.last ? `${nameKeyOf(it)} ${it.birthdate}` : []));
}

/** Each family's rows, in the file's order. Rows with different household ids stay apart whatever they share. */
export function groupRows(rows: readonly RowHousehold[]): RowHousehold[][] {
  const parentContacts = new Set(
    rows.flatMap(({ people }) => people.filter(({ kind }) => kind === "parent").flatMap(contactsOf)),
  );
  const entries = rows.map((row) => ({ row, cluster: { sourceId: row.sourceId } }));
  const byTie = new Map<string, Cluster>();

  function tie(cluster: Cluster, key: string): void {
    const [ours, theirs] = [rootOf(cluster), rootOf(byTie.get(key) ?? cluster)];
    byTie.set(key, theirs);
    if (ours === theirs || (ours.sourceId && theirs.sourceId && ours.sourceId !== theirs.sourceId)) return;
    theirs.sourceId ??= ours.sourceId;
    ours.joined = theirs;
  }

  for (const { row, cluster } of entries) if (row.sourceId) tie(cluster, `household ${row.sourceId}`);
  for (const { row, cluster } of entries) for (const key of tiesOf(row, parentContacts)) tie(cluster, key);
  entries.forEach(({ row, cluster }, index) => {
    const previous = entries[index - 1];
    if (!row.continuesPreviousRow || !previous) return;
    tie(previous.cluster, `row ${index}`);
    tie(cluster, `row ${index}`);
  });

  const groups = new Map<Cluster, RowHousehold[]>();
  for (const { row, cluster } of entries) {
    const group = groups.get(rootOf(cluster)) ?? [];
    group.push(row);
    groups.set(rootOf(cluster), group);
  }
  return [...groups.values()];
}
