import "reflect-metadata";
import { apiPrefix } from "@lambkin/contract";
import { NestFactory } from "@nestjs/core";
import type { NestFastifyApplication } from "@nestjs/platform-fastify";
import { Addresses } from "./addresses";
import { AppModule } from "./app.module";
import { migrateDatabase } from "./database/migrate";
import { createHttpAdapter, type HttpOptions } from "./http/adapter";
import { Mailer } from "./mail/mailer";

export interface ServerOptions extends Addresses, HttpOptions {
  mailer: Mailer;
}

/** Migrates the database and returns a server that is ready to listen. The entry hands in the outside world. */
export async function createServer(options: ServerOptions): Promise<NestFastifyApplication> {
  await migrateDatabase(options.databaseUrl);
  const root = AppModule.given([
    { provide: Addresses, useValue: options },
    { provide: Mailer, useValue: options.mailer },
  ]);
  const server = await NestFactory.create<NestFastifyApplication>(root, await createHttpAdapter(options), {
    logger: false,
    abortOnError: false,
    bodyParser: false,
  });
  server.setGlobalPrefix(apiPrefix);
  return server;
}
