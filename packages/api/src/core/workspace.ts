import {
  complaintsOf,
  nowhere,
  specOf,
  type Draft,
  type Input,
  type Output,
  type RouteName,
} from "@lambkin/contract";
import { newId, type DeviceServices } from "@lambkin/device";
import { MutationObserver } from "@tanstack/react-query";
import { createStore } from "zustand/vanilla";
import { Refused } from "./failures";
import type { Line } from "./line";
import { stayConnected } from "./live";
import { Outbox, type Delivery } from "./outbox";
import type { OutboxEntry, WriteNote } from "./outbox-entries";
import { ReadCache } from "./read-cache";
import { ministryOf, ownerOf, type Session } from "./session";
import { Shelf } from "./shelf";
import { isSyncedAcrossTabs } from "./tab-sync";

/** Raise this when a read's shape changes. Reads saved under another number are fetched anew. */
const readFormat = 1;

/** How long a person waits for the server before the app says that it will send their change later. */
const patienceMs = 3_000;

/** All that belongs to one session on this device: its line to the server, reads, outbox and drafts. */
export class Workspace {
  readonly reads: ReadCache;
  readonly outbox: Outbox;
  readonly remembered = createStore<Record<string, unknown>>(() => ({}));
  readonly rememberedShelf: Shelf;
  private readonly cacheShelves: Shelf[];
  private lastOrder = 0;
  private disconnect?: () => void;
  private unsubscribeFromStorage?: () => void;

  constructor(
    readonly line: Line,
    private readonly device: DeviceServices,
    private readonly session: () => Session | null,
    /** Runs on every reconnect and return to the foreground. */
    private readonly onCatchUp: () => void,
  ) {
    const { storage, crashes } = device;
    const owner = ownerOf(session());
    const readShelf = new Shelf(storage, `${owner}/reads/${readFormat}/`);
    this.rememberedShelf = new Shelf(storage, `${owner}/remembered/`);
    this.cacheShelves = [readShelf, this.rememberedShelf];
    this.reads = new ReadCache(readShelf, (error) => crashes.record(error));

    const sending = new MutationObserver(this.reads.queries, {
      mutationFn: ({ route, input, id }: OutboxEntry) => line.call(route, input, { idempotencyKey: id }),
    });
    this.outbox = new Outbox(storage, `${owner}/outbox/`, {
      send: (entry) => sending.mutate(entry),
      onSent: async (entry) => {
        // The server has the write, so a pending rule that throws must not keep it queued.
        await this.reads.absorb(entry).catch((error: unknown) => crashes.record(error));
        this.refreshAfter(entry.route);
      },
      onRefused: (entry) => this.refreshAfter(entry.route),
    });
  }

  async open(): Promise<void> {
    const recordError = (error: unknown): void => this.device.crashes.record(error);
    await this.removeStaleCaches().catch(recordError);
    // A cache that can't be read is only a slower start. An outbox that can't be read must stop it.
    await this.reads.restore().catch(recordError);
    await this.outbox.load();
    this.unsubscribeFromStorage = this.rememberedShelf.onExternalChange((name, value) => {
      if (isSyncedAcrossTabs(name)) this.remembered.setState({ [name]: value });
    }, recordError);
    const stored = await this.rememberedShelf.readAll();
    // A value that another tab wrote during the read is the newer one.
    this.remembered.setState((received) => ({ ...stored, ...received }));
  }

  connect(): void {
    this.disconnect = stayConnected(this.line, this.device.network, {
      onChange: (change) => this.reads.refresh(change),
      onGap: () => this.catchUp(),
    });
    this.outbox.drain();
  }

  catchUp(): void {
    this.onCatchUp();
    this.outbox.drain();
    this.reads.refresh();
  }

  close(): void {
    this.disconnect?.();
    this.unsubscribeFromStorage?.();
    this.outbox.stop();
  }

  /** The outbox stays: it is sent when its owner is back. */
  async wipe(): Promise<void> {
    for (const shelf of this.cacheShelves) await shelf.wipe();
  }

  /** A write that needs the server now. */
  async writeNow<Name extends RouteName>(route: Name, input: Draft<Name>): Promise<Output<Name>> {
    const answer = await this.line.call(route, input);
    this.refreshAfter(route);
    return answer;
  }

  /** Checks a draft as the server will, so that nothing is stored that could never be sent. */
  entryFor<Name extends RouteName>(
    route: Name,
    draft: Draft<Name>,
    describe: (input: Input<Name>) => WriteNote,
  ): OutboxEntry {
    const place = ministryOf(this.session()) ?? nowhere;
    const checked = specOf(route).input(place).safeParse(draft);
    if (!checked.success)
      throw new Refused(route, { status: 422, code: "invalid", ...complaintsOf(checked.error) });

    const input = checked.data as Input<Name>;
    // The clock orders entries across tabs, and the count holds when the clock is set back.
    this.lastOrder = Math.max(
      Date.now(),
      this.lastOrder + 1,
      (this.outbox.entries.getState().at(-1)?.order ?? 0) + 1,
    );
    const when = { order: this.lastOrder, queuedAt: new Date().toISOString(), timezone: place.timezone };
    return { ...describe(input), ...when, format: 1, id: newId(), route, input };
  }

  async queue(entry: OutboxEntry): Promise<Delivery> {
    await this.outbox.put(entry);
    return this.line.connection.getState().online
      ? this.outbox.deliver(entry.id, patienceMs)
      : { sent: false };
  }

  /** Removes reads in an older format, and any other owner's cache, which an interrupted sign-out leaves. */
  private async removeStaleCaches(): Promise<void> {
    const { storage } = this.device;
    const cacheKeys = (await storage.keys()).filter((key) => /^[^/]+\/(reads|remembered)\//.test(key));
    const staleKeys = cacheKeys.filter(
      (key) => !this.cacheShelves.some(({ prefix }) => key.startsWith(prefix)),
    );
    await Promise.all(staleKeys.map((key) => storage.remove(key)));
  }

  private refreshAfter(route: RouteName): void {
    this.reads.refresh({ topics: specOf(route).topics });
  }
}
