import type { Input, Problem, RouteName } from "@lambkin/contract";
import type { Instant } from "@lambkin/domain";
import { fromByteArray, toByteArray } from "base64-js";

/** How a write is shown while it waits, and what it is about. */
export interface WriteNote {
  /** "Add the Alvarez family". */
  label: string;
  /** The ids of the records that it changes. While it stands refused, later writes that name them wait. */
  records: readonly string[];
}

/** Entries outlive upgrades, so a route's name and input are a stored format: see docs/architecture.md. */
export interface OutboxEntry<Name extends RouteName = RouteName> extends WriteNote {
  format: 1;
  /** Sent as the idempotency key. */
  id: string;
  order: number;
  queuedAt: Instant;
  /** The ministry's, for pending rules that deal in its days. */
  timezone: string;
  route: Name;
  input: Input<Name>;
  refusal?: Problem;
}

export function isEntryFor<Name extends RouteName>(
  route: Name,
  entry: OutboxEntry,
): entry is OutboxEntry & OutboxEntry<Name> {
  return entry.route === route;
}

/** The entries that can go now, oldest first: all but the refused, and those held up behind them. */
export function sendable(entries: readonly OutboxEntry[]): OutboxEntry[] {
  const stuck: string[] = [];
  return entries.filter((entry) => {
    const named = stuck.length > 0 ? JSON.stringify([entry.records, { ...entry.input, bytes: null }]) : "";
    const goes = !entry.refusal && !stuck.some((id) => named.includes(id));
    if (!goes) stuck.push(...entry.records);
    return goes;
  });
}

const uuidPattern = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

/** Every id in an entry, except its event's and room's, which unrelated check-ins share. */
function getReferencedIds({ records, input }: OutboxEntry): string[] {
  const json = JSON.stringify(input, (key, value: unknown) =>
    ["eventId", "roomId", "bytes"].includes(key) ? undefined : value,
  );
  return [...records, ...(json.match(uuidPattern) ?? [])];
}

/** Removes the entries in `deferredIds`, and later entries that share an id with a removed one. */
export function excludeDeferred(entries: OutboxEntry[], deferredIds: readonly string[]): OutboxEntry[] {
  if (deferredIds.length === 0) return entries;
  const blockedIds = new Set<string>();
  return entries.filter((entry) => {
    const referencedIds = getReferencedIds(entry);
    const isBlocked = deferredIds.includes(entry.id) || referencedIds.some((id) => blockedIds.has(id));
    if (isBlocked) for (const id of referencedIds) blockedIds.add(id);
    return !isBlocked;
  });
}

function withBytes<From, To>(entry: OutboxEntry, convert: (bytes: From) => To): OutboxEntry {
  const { bytes } = entry.input as { bytes?: From };
  return bytes
    ? ({ ...entry, input: { ...entry.input, bytes: convert(bytes) } } as unknown as OutboxEntry)
    : entry;
}

/** An upload's bytes are stored as base64. */
export const packEntry = (entry: OutboxEntry): OutboxEntry => withBytes(entry, fromByteArray);
export const unpackEntry = (stored: OutboxEntry): OutboxEntry => withBytes(stored, toByteArray);
