import { specOf, type Change, type Topic } from "@lambkin/contract";
import { QueryClient, type Query } from "@tanstack/react-query";
import { delay, noop } from "es-toolkit";
import { isRefusal } from "./failures";
import type { OutboxEntry } from "./outbox-entries";
import { definitionOf, withWrite, type ReadKey } from "./read-definitions";
import type { Shelf } from "./shelf";

interface SavedRead {
  key: ReadKey;
  data: unknown;
  updatedAt: number;
}

/** Counted back from the newest read, so that no length of time offline empties the cache. */
const keptForMs = 30 * 24 * 60 * 60 * 1000;

const keyOf = (query: Query): ReadKey => query.queryKey as ReadKey;

/**
 * One owner's reads, each saved by itself as it arrives. TanStack's own persister would write the
 * whole cache on every change, which at a large ministry is megabytes for each check-in.
 */
export class ReadCache {
  readonly queries = new QueryClient({
    defaultOptions: {
      // Changes arrive over the socket, and every reconnect refetches, so nothing needs to poll or retry.
      queries: { networkMode: "always", retry: false, staleTime: 60_000, gcTime: Infinity },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
  private readonly lastSaved = new WeakMap<Query, SavedRead>();
  private readonly refreshing = new Map<Query, { again: boolean }>();

  constructor(
    private readonly shelf: Shelf,
    private readonly onFault: (error: unknown) => void,
  ) {}

  async restore(): Promise<void> {
    const saved = Object.entries(await this.shelf.readAll<SavedRead>());
    // A read saved while the clock was set ahead must not make the others look expired.
    const timestamps = saved.map(([, read]) => read.updatedAt).filter((updatedAt) => updatedAt <= Date.now());
    const newest = Math.max(0, ...timestamps);
    for (const [name, { key, data, updatedAt }] of saved) {
      if (definitionOf(key[0]) && newest - updatedAt < keptForMs)
        this.queries.setQueryData(key, data, { updatedAt });
      else await this.shelf.remove(name);
    }
    await this.queries.invalidateQueries();

    this.queries.getQueryCache().subscribe((event) => {
      if (event.type === "updated" && event.action.type === "success") this.save(event.query as Query);
    });
  }

  /** Refetches what a change makes stale, or without one, everything. */
  refresh(change?: Change): void {
    for (const query of this.queries.getQueryCache().getAll()) {
      const [route, input] = keyOf(query);
      const { eventId = change?.eventId } = input as { eventId?: string };
      const touched = specOf(route).topics.some((topic) => change?.topics.includes(topic));
      if (!change || (touched && (change.eventId ?? eventId) === eventId)) void this.refetch(query);
    }
  }

  /** Removes the reads of `topic` that no screen shows. They would keep their stale data until one did. */
  async evictUnobserved(topic: Topic): Promise<void> {
    const cache = this.queries.getQueryCache();
    const unobserved = cache
      .getAll()
      .filter((query) => query.getObserversCount() === 0 && specOf(keyOf(query)[0]).topics.includes(topic));
    for (const query of unobserved) cache.remove(query);
    await Promise.all(unobserved.map((query) => this.shelf.remove(query.queryHash)));
  }

  /** Makes a sent write part of the cached data, so that it doesn't blink out before the refetch lands. */
  async absorb(entry: OutboxEntry): Promise<void> {
    for (const query of this.queries.getQueryCache().getAll()) {
      void this.retryNotFound(query);
      const queryKey = keyOf(query);
      if (query.state.data === undefined || !definitionOf(queryKey[0])?.pending?.[entry.route]) continue;
      // An answer already on its way may be from before the write.
      await this.queries.cancelQueries({ queryKey, exact: true });
      const { data, dataUpdatedAt: updatedAt } = query.state;
      const written = withWrite(queryKey, data, entry);
      if (written !== data) this.queries.setQueryData(queryKey, written, { updatedAt });
      void this.refetch(query);
    }
  }

  /** A read can reach the server before the queued write that creates its record, and get a 404. */
  private async retryNotFound(query: Query): Promise<void> {
    await query.promise?.catch(noop);
    if (isRefusal(query.state.error, "not_found")) await this.refetch(query);
  }

  private save(query: Query): void {
    const read = { key: keyOf(query), data: query.state.data, updatedAt: query.state.dataUpdatedAt };
    const last = this.lastSaved.get(query);
    const sameAndRecent = last && last.data === read.data && read.updatedAt - last.updatedAt < 60_000;
    if (sameAndRecent || definitionOf(read.key[0])?.passing) return;
    this.lastSaved.set(query, read);
    this.shelf.write(query.queryHash, read).catch(this.onFault);
  }

  /** One fetch at a time: restarting on every change would show nothing new until a rush was over. */
  private async refetch(query: Query): Promise<void> {
    const running = this.refreshing.get(query);
    if (running) {
      running.again = true;
      return;
    }
    const run = { again: true };
    this.refreshing.set(query, run);
    while (run.again) {
      if (query.state.fetchStatus === "fetching") await query.promise?.catch(noop);
      run.again = false;
      await this.queries.invalidateQueries({ queryKey: query.queryKey, exact: true });
      if (run.again && !definitionOf(keyOf(query)[0])?.live) await delay(250);
    }
    this.refreshing.delete(query);
  }
}
