import { download, type Download, type RouteSpec } from "@lambkin/contract";
import {
  Injectable,
  StreamableFile,
  type CallHandler,
  type ExecutionContext,
  type NestInterceptor,
} from "@nestjs/common";
import type { FastifyRequest } from "fastify";
import { from, lastValueFrom, type Observable } from "rxjs";
import { Database } from "../database/database";
import { Changes } from "../live/changes";
import { Replays } from "./replays";
import { callOf } from "./route";

/** What every route shares: a write is one transaction, replayed harmlessly and announced; output is stripped. */
@Injectable()
export class RouteInterceptor implements NestInterceptor {
  constructor(
    private readonly db: Database,
    private readonly replays: Replays,
    private readonly changes: Changes,
  ) {}

  intercept(context: ExecutionContext, next: CallHandler): Observable<unknown> {
    const { request, spec } = callOf(context);
    const handle = async (): Promise<unknown> => {
      const output: unknown = await lastValueFrom(next.handle());
      // A download that is too large to hold comes as a stream.
      return output instanceof StreamableFile ? output : spec.output?.parse(output);
    };
    const answer = spec.method === "GET" ? handle() : this.write(request, spec, handle);
    return from(spec.output === download ? answer.then(asFile) : answer);
  }

  private write(request: FastifyRequest, spec: RouteSpec, handle: () => Promise<unknown>): Promise<unknown> {
    const { caller, params, headers } = request;
    const handleAndAnnounce = async (): Promise<unknown> => {
      const output = await handle();
      if (caller?.ministry && spec.topics.length > 0) {
        const { eventId } = params as { eventId?: string };
        await this.changes.announce(caller, { topics: spec.topics, eventId: eventId?.toLowerCase() });
      }
      return output;
    };
    if (spec.ownTransactions) return handleAndAnnounce();

    const key = headers["idempotency-key"];
    return this.db.transaction(() =>
      caller?.ministry && typeof key === "string"
        ? this.replays.once(caller, `${request.method} ${request.url} ${key}`, handleAndAnnounce)
        : handleAndAnnounce(),
    );
  }
}

function asFile(file: unknown): StreamableFile {
  if (file instanceof StreamableFile) return file;
  const { bytes, contentType } = file as Download;
  return new StreamableFile(bytes, { type: contentType });
}
