import { Injectable, type OnModuleDestroy, type OnModuleInit } from "@nestjs/common";
import pg from "pg";
import { Addresses } from "../addresses";
import { Log } from "../log";
import { changeChannel, type Notice } from "./changes";
import { Listeners } from "./listeners";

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
    const client = new pg.Client({ connectionString, keepAlive: true, connectionTimeoutMillis: 5_000 });
    this.client = client;
    client.on("notification", ({ payload = "" }) => this.listeners.tell(JSON.parse(payload) as Notice));
    client.on("error", (error) => this.log.fault("live feed lost", error));
    client.once("end", () => setTimeout(() => void this.listen(), 500).unref());
    try {
      await client.connect();
      await client.query(`listen ${changeChannel}`);
      // Notices sent while nobody listened are gone for good.
      this.listeners.catchUp();
    } catch {
      await client.end();
    }
  }
}
