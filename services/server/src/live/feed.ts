import { setTimeout as sleep } from "node:timers/promises";
import { liveBeatMs } from "@lambkin/contract";
import { Injectable, type OnModuleDestroy, type OnModuleInit } from "@nestjs/common";
import pg from "pg";
import { Addresses } from "../addresses";
import { Log } from "../log";
import { changeChannel, type Notice } from "./changes";
import { Listeners } from "./listeners";

const timeoutMs = 5_000;

/** Carries every process's notices from PostgreSQL to this process's listeners. */
@Injectable()
export class Feed implements OnModuleInit, OnModuleDestroy {
  private client?: pg.Client;
  private stopped = false;

  constructor(
    private readonly addresses: Addresses,
    private readonly listeners: Listeners,
    private readonly log: Log,
  ) {}

  onModuleInit(): Promise<void> {
    return this.listen();
  }

  async onModuleDestroy(): Promise<void> {
    this.stopped = true;
    await this.client?.end();
  }

  private async listen(): Promise<void> {
    if (this.stopped) return;
    const connectionString = this.addresses.databaseUrl;
    const client = new pg.Client({
      connectionString,
      connectionTimeoutMillis: timeoutMs,
      query_timeout: timeoutMs,
    });
    this.client = client;
    client.on("notification", ({ payload = "" }) => this.listeners.tell(JSON.parse(payload) as Notice));
    client.on("error", (error) => this.log.fault("live feed lost", error));
    client.once("end", () => setTimeout(() => void this.listen(), 500).unref());
    try {
      await client.connect();
      await client.query(`listen ${changeChannel}`);
      // Notices sent while nobody listened are gone for good.
      this.listeners.catchUp();
      this.sendHeartbeats(client).catch(() => client.end());
    } catch {
      await client.end();
    }
  }

  /**
   * Rejects once `client` is closed or half open. Devices get a heartbeat only after PostgreSQL has answered,
   * because they do not poll while heartbeats arrive.
   */
  private async sendHeartbeats(client: pg.Client): Promise<never> {
    for (;;) {
      await sleep(liveBeatMs, undefined, { ref: false });
      await client.query(`listen ${changeChannel}`);
      this.listeners.sendHeartbeat();
    }
  }
}
