import type { Storage } from "@lambkin/device";
import { sortBy } from "es-toolkit";
import { createStore } from "zustand/vanilla";
import { isFinal, isRefusal, Unreachable, type Refused } from "./failures";
import { excludeDeferred, packEntry, sendable, unpackEntry, type OutboxEntry } from "./outbox-entries";
import { Shelf } from "./shelf";
import { takingTurns } from "./turns";

/** What became of an entry while its author was still looking. */
export type Delivery<Answer = unknown> = { sent: true; answer: Answer } | { sent: false };

interface Courier {
  send: (entry: OutboxEntry) => Promise<unknown>;
  /** Runs after the server has taken an entry, and before it leaves the outbox. */
  onSent: (entry: OutboxEntry) => Promise<void>;
  onRefused: (entry: OutboxEntry) => void;
}

const longestPauseMs = 30_000;
/** After this many failures of its own, an entry is still retried but no longer blocks unrelated ones. */
const maxBlockingFailures = 3;

/** One member's or kiosk's writes: stored first, sent in order, and dropped only on a final answer. */
export class Outbox {
  readonly entries = createStore<readonly OutboxEntry[]>(() => []);
  /** The latest 500 response to each entry, by entry id. */
  readonly serverErrors = createStore<Record<string, Refused>>(() => ({}));
  private readonly failureCountById = new Map<string, number>();
  private readonly shelf: Shelf;
  private readonly inTurn = takingTurns();
  private readonly watchers = new Map<string, (outcome: Delivery | Refused) => void>();
  private readonly held = new Set<string>();
  private retry?: ReturnType<typeof setTimeout>;
  private failures = 0;
  private draining = false;
  private stopped = false;

  constructor(
    private readonly storage: Storage,
    private readonly prefix: string,
    private readonly courier: Courier,
  ) {
    this.shelf = new Shelf(storage, prefix);
  }

  /** Reads the queue from storage, which another tab may have added to or drained. */
  load(): Promise<void> {
    return this.change(async (known) => {
      const stored = Object.values(await this.shelf.readAll<OutboxEntry>());
      const unchanged = (entry: OutboxEntry): OutboxEntry | undefined =>
        known.find((it) => it.id === entry.id && !it.refusal === !entry.refusal);
      if (stored.length === known.length && stored.every(unchanged)) return known;
      return stored.map((entry) => unchanged(entry) ?? unpackEntry(entry));
    });
  }

  /** Adds an entry, or replaces the one with its id. It is durable once this resolves. */
  put(entry: OutboxEntry): Promise<void> {
    return this.change(async (known) => {
      await this.shelf.write(entry.id, packEntry(entry));
      return [...known.filter((it) => it.id !== entry.id), entry];
    });
  }

  remove(id: string): Promise<void> {
    return this.change(async (known) => {
      await this.shelf.remove(id);
      return known.filter((it) => it.id !== id);
    });
  }

  /**
   * Keeps an entry stored but unsent while its author deals with the server directly, and drops it after.
   * Where the app dies in between, the next start sends it like any other.
   */
  async holding<Result>(entry: OutboxEntry, work: () => Promise<Result>): Promise<Result> {
    this.held.add(entry.id);
    try {
      await this.put(entry);
      return await work();
    } finally {
      await this.remove(entry.id).finally(() => this.held.delete(entry.id));
      if (this.next()) this.drain();
    }
  }

  /** Sends, and waits a while for one entry. A refusal heard in that time is thrown, and the entry dropped. */
  async deliver(id: string, patienceMs: number): Promise<Delivery> {
    const outcome = await new Promise<Delivery | Refused>((resolve) => {
      this.watchers.set(id, resolve);
      setTimeout(() => this.tell(id, { sent: false }), patienceMs);
      this.drain();
    });
    if (outcome instanceof Error) throw outcome;
    return outcome;
  }

  drain(): void {
    if (this.draining || this.stopped) return;
    this.draining = true;
    clearTimeout(this.retry);
    this.storage
      .exclusively(this.prefix, () => this.sendAll())
      .then(
        () => {
          this.draining = false;
          this.failures = 0;
          if (this.next()) this.drain();
        },
        () => {
          this.draining = false;
          for (const id of [...this.watchers.keys()]) this.tell(id, { sent: false });
          if (!this.stopped)
            this.retry = setTimeout(
              () => this.drain(),
              Math.min(1_000 * 2 ** this.failures++, longestPauseMs),
            );
        },
      );
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.retry);
  }

  private next(deferredIds: readonly string[] = []): OutboxEntry | undefined {
    if (this.stopped) return undefined;
    return excludeDeferred(sendable(this.entries.getState()), deferredIds).find(
      ({ id }) => !this.held.has(id),
    );
  }

  private async sendAll(): Promise<void> {
    await this.load();
    const deferredIds: string[] = [];
    for (let entry = this.next(); entry; entry = this.next(deferredIds)) {
      try {
        const answer = await this.courier.send(entry);
        await this.courier.onSent(entry);
        await this.remove(entry.id);
        this.tell(entry.id, { sent: true, answer });
      } catch (error) {
        if (isFinal(error)) {
          await this.handleRefusal(entry, error);
          this.courier.onRefused(entry);
        } else if (this.recordFailure(entry, error) >= maxBlockingFailures) {
          deferredIds.push(entry.id);
        } else {
          throw error;
        }
      }
    }
    if (deferredIds.length > 0) throw new Error(`${deferredIds.length} deferred entries need a retry`);
  }

  /** Returns the entry's failure count, or 0 for an error that any entry would get, such as 503 or no network. */
  private recordFailure({ id, input }: OutboxEntry, error: unknown): number {
    const isServerError = isRefusal(error, "server_error");
    // A slow link or a proxy's body limit can fail every upload while small requests succeed.
    const isFailedUpload = error instanceof Unreachable && "bytes" in input;
    if (!isServerError && !isFailedUpload) return 0;

    if (isServerError) this.serverErrors.setState({ [id]: error });
    const failureCount = (this.failureCountById.get(id) ?? 0) + 1;
    this.failureCountById.set(id, failureCount);
    return failureCount;
  }

  /** Stores the refusal, unless a caller is still waiting for it or the entry was removed while in flight. */
  private handleRefusal(entry: OutboxEntry, error: Refused): Promise<void> {
    const wasRemoved = !this.entries.getState().some(({ id }) => id === entry.id);
    return this.tell(entry.id, error) || wasRemoved
      ? this.remove(entry.id)
      : this.put({ ...entry, refusal: error.problem });
  }

  /** False where nobody is waiting any more. */
  private tell(id: string, outcome: Delivery | Refused): boolean {
    this.watchers.get(id)?.(outcome);
    return this.watchers.delete(id);
  }

  private change(apply: (known: readonly OutboxEntry[]) => Promise<readonly OutboxEntry[]>): Promise<void> {
    return this.inTurn(async () => {
      const known = this.entries.getState();
      const changed = await apply(known);
      if (changed !== known) this.entries.setState(sortBy(changed, ["order", "id"]), true);
    });
  }
}
