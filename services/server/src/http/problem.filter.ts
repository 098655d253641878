import { problemStatuses, type Problem } from "@lambkin/contract";
import { Catch, HttpException, type ArgumentsHost, type ExceptionFilter } from "@nestjs/common";
import { is } from "drizzle-orm";
import { getTableConfig, PgTable } from "drizzle-orm/pg-core";
import type { FastifyError, FastifyReply } from "fastify";
import pg from "pg";
import * as tables from "../database/tables";
import { isTransientError } from "../database/transient-errors";
import { outlineOf } from "../log";
import { Refusal, refusalFor } from "./refusal";

// Drizzle builds a table's constraints only when asked, and `explained` learns of them as they are built.
for (const table of Object.values(tables)) if (is(table, PgTable)) getTableConfig(table);

const byStatus: Record<number, Refusal> = {
  404: new Refusal("not_found", "There is nothing at this address."),
  413: new Refusal("too_large", "That is too large to send."),
  429: new Refusal("too_many", "Too many tries from this network. Wait a few minutes."),
};
const unreadable = new Refusal("bad_request", "The request couldn't be read.");
const unavailable = new Refusal("unavailable", "Lambkin is busy right now. Try again in a minute.");

const bySqlState: Record<string, Refusal> = {
  23503: new Refusal("not_found", "Something that this change names is no longer here."),
  23505: new Refusal("conflict", "That is already saved."),
};

function asRefusal(error: unknown): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (!(error instanceof Error)) return undefined;
  if (isTransientError(error)) return unavailable;
  if (error.cause instanceof pg.DatabaseError) {
    return refusalFor(error.cause.constraint) ?? bySqlState[error.cause.code ?? ""];
  }
  const status = error instanceof HttpException ? error.getStatus() : (error as FastifyError).statusCode;
  return status && status < 500 ? (byStatus[status] ?? unreadable) : undefined;
}

const ourFault = new Refusal("server_error", "Something went wrong on our side. Try again.");

@Catch()
export class ProblemFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    const reply = host.switchToHttp().getResponse<FastifyReply>();
    const { id: reference, method, routeOptions, log } = reply.request;
    const refusal = asRefusal(error) ?? ourFault;
    const { code, message, fields } = refusal;
    const detail = (refusal === byStatus[413] && routeOptions.config.spec?.upload?.whenTooLarge) || message;
    const status = problemStatuses[code];

    const entry = { method, route: routeOptions.url, code };
    if (status >= 500) log.error({ ...entry, fault: outlineOf(error) }, "request failed");
    else log.info(entry, "request refused");

    const body: Problem = { status, code, detail, fields, reference };
    void reply.status(status).type("application/problem+json").send(body);
  }
}
