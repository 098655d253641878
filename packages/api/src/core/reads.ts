import type { Draft, RouteName } from "@lambkin/contract";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { createContext, use } from "react";
import { useStore } from "zustand";
import { useConnection, useStanding } from "./context";
import { explainFailure, isFinal, Unreachable } from "./failures";
import { retryEveryMs } from "./live";
import type { OutboxEntry } from "./outbox-entries";
import { definitionOf, withWrite, type ReadDefinition, type ReadKey } from "./read-definitions";

/** What a query hook gives, and what `Loaded` draws. With no data and no failure, it is loading. */
export interface Read<Data> {
  data: Data | undefined;
  failure?: { kind: "offline" | "failed" | "gone"; message: string };
  /** When the server last confirmed the data, in milliseconds since 1970. */
  updatedAt: number;
  refreshing: boolean;
  retry: () => void;
}

export interface ReadOptions {
  enabled?: boolean;
  /** Keeps the last input's data on show while the next loads, as in a search. */
  keepPrevious?: boolean;
}

/** Set by the navigator, which keeps covered screens and other tabs mounted. */
export const ScreenFocusContext = createContext(true);

const shown = new WeakMap<object, { entries: OutboxEntry[]; result: unknown }>();

/** Worked out once for all the components that show a read, so that they share one object. */
function withPending<Data extends object>(key: ReadKey, data: Data, all: readonly OutboxEntry[]): Data {
  const entries = all.filter((entry) => definitionOf(key[0])?.pending?.[entry.route]);
  const known = shown.get(data);
  if (known?.entries.length === entries.length && entries.every((entry, at) => entry === known.entries[at])) {
    return known.result as Data;
  }
  const result = entries.reduce((current, entry) => withWrite(key, current, entry), data);
  shown.set(data, { entries, result });
  return result;
}

function failureOf(error: unknown, online: boolean): Read<never>["failure"] {
  if (isFinal(error)) return { kind: "gone", message: explainFailure(error) };
  if (!online || error instanceof Unreachable) {
    return {
      kind: "offline",
      message: "This will load when you're back online.",
    };
  }
  return error ? { kind: "failed", message: explainFailure(error) } : undefined;
}

/** The server's data from the cache, kept fresh, with this device's waiting writes laid over it. */
export function useRead<Name extends RouteName, Data extends object>(
  { route, load, live, passing, requiresFocus }: ReadDefinition<Name, Data>,
  input: Draft<Name>,
  { enabled = true, keepPrevious }: ReadOptions = {},
): Read<Data> {
  const { line, outbox, reads } = useStanding().workspace;
  const connection = useConnection();
  const queryKey: ReadKey = [route, input];

  const query = useQuery<object>({
    queryKey,
    enabled,
    subscribed: !requiresFocus || use(ScreenFocusContext),
    queryFn: async () =>
      load
        ? load(line, input, reads.queries.getQueryData(queryKey))
        : ((await line.call(route, input)) as object),
    // A read with its own `load` keeps its unchanged parts by itself, and may be too large to compare.
    structuralSharing: !load,
    refetchInterval: live && !connection.live && retryEveryMs,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    ...(passing && { gcTime: 60_000 }),
  });

  // What the server has withdrawn must not linger on screen.
  const stored = isFinal(query.error) ? undefined : (query.data as Data | undefined);
  const data = useStore(outbox.entries, (entries) =>
    stored && !query.isPlaceholderData ? withPending(queryKey, stored, entries) : stored,
  );
  return {
    data,
    failure: failureOf(query.error, connection.online),
    updatedAt: query.dataUpdatedAt,
    refreshing: query.isFetching,
    retry: () => void query.refetch(),
  };
}

/** A part of a read. Where the part isn't there, the read fails with the given sentence. */
export function partOf<Data, Part>(
  read: Read<Data>,
  pick: (data: Data) => Part | undefined,
  whenGone = "That is no longer here.",
): Read<Part> {
  const data = read.data === undefined ? undefined : pick(read.data);
  const gone = read.data !== undefined && data === undefined && !read.refreshing;
  return { ...read, data, failure: gone ? { kind: "gone", message: whenGone } : read.failure };
}

/** Several reads as one, which has data once they all do. */
export function allOf<All extends object>(reads: { [Key in keyof All]: Read<All[Key]> }): Read<All> {
  const parts = Object.entries<Read<unknown>>(reads);
  const missing = parts.filter(([, read]) => read.data === undefined);
  return {
    data:
      missing.length > 0
        ? undefined
        : (Object.fromEntries(parts.map(([key, read]) => [key, read.data])) as All),
    failure: (missing.length > 0 ? missing : parts).find(([, read]) => read.failure)?.[1].failure,
    updatedAt: Math.min(...parts.map(([, read]) => read.updatedAt)),
    refreshing: parts.some(([, read]) => read.refreshing),
    retry: () => parts.forEach(([, read]) => read.retry()),
  };
}

/** For an index or a sorted list: computed once for each version of the data, however many screens ask. */
export function derived<Data extends object, Result>(
  compute: (data: Data) => Result,
): (data: Data) => Result {
  const results = new WeakMap<Data, Result>();
  return (data) => {
    if (!results.has(data)) results.set(data, compute(data));
    return results.get(data) as Result;
  };
}
