import "reflect-metadata";
import { apiPrefix } from "@lambkin/contract";
import { NestFactory } from "@nestjs/core";
import type { NestFastifyApplication } from "@nestjs/platform-fastify";
import { Addresses } from "./addresses";
import { AppModule } from "./app.module";
import { migrateDatabase } from "./database/migrate";
import { createHttpAdapter, type HttpOptions } from "./http/adapter";
import { Mailer } from "./mail/mailer";
import { PushRelay } from "./push/push-relay";

export interface ServerOptions extends Addresses, HttpOptions {
  mailer: Mailer;
  /** Without one, every notice goes by mail. */
  pushRelay?: PushRelay;
}

/** Migrates the database and returns a server that is ready to listen. The entry hands in the outside world. */
export async function createServer(options: ServerOptions): Promise<NestFastifyApplication> {
  await migrateDatabase(options.databaseUrl);
  const root = AppModule.given([
    { provide: Addresses, useValue: options },
    { provide: Mailer, useValue: options.mailer },
    { provide: PushRelay, useValue: options.pushRelay ?? null },
  ]);
  const server = await NestFactory.create<NestFastifyApplication>(root, await createHttpAdapter(options), {
    logger: false,
    abortOnError: false,
    bodyParser: false,
  });
  server.setGlobalPrefix(apiPrefix);
  return server;
}
