import { Injectable } from "@nestjs/common";
import { HttpAdapterHost } from "@nestjs/core";
import type { FastifyInstance } from "fastify";

/** An error without its message, which can quote a query's parameters or a mail's recipient. */
export function outlineOf(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, constraint } = (error.cause ?? error) as { code?: string; constraint?: string };
  const afterMessage = error.stack?.replace(error.message, "") ?? "";
  return { type: error.name, code, constraint, at: afterMessage.match(/(?<=^ +at ).+/gm) };
}

/** For faults outside a request. It takes no free data, so nothing personal can reach the log. */
@Injectable()
export class Log {
  constructor(private readonly host: HttpAdapterHost) {}

  fault(what: string, error: unknown): void {
    this.host.httpAdapter.getInstance<FastifyInstance>().log.error({ fault: outlineOf(error) }, what);
  }
}
