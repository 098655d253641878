import { randomUUID } from "node:crypto";
import compress from "@fastify/compress";
import helmet from "@fastify/helmet";
import { apiPrefix, routes } from "@lambkin/contract";
import { limits } from "@lambkin/domain";
import { FastifyAdapter } from "@nestjs/platform-fastify";
import { uniq } from "es-toolkit";
import { LogController, type FastifyInstance } from "fastify";
import { pagePolicy, serveWebApp } from "./web-app";

export interface HttpOptions {
  /** The exported web app, where this process serves it. */
  webRoot?: string;
  /** The proxies whose word is taken for the client's address. */
  trustProxy?: string[];
  log: { level: string; stream?: { write(line: string): void } };
}

function acceptUploads(fastify: FastifyInstance): void {
  const types = uniq(Object.values(routes).flatMap((spec) => spec.upload?.contentType ?? []));
  fastify.addContentTypeParser(types, { parseAs: "buffer" }, (_request, body, done) => done(null, body));
  fastify.addHook("onRoute", (route) => {
    route.bodyLimit = route.config?.spec?.upload?.maxBytes ?? limits.jsonBytes;
  });
}

export async function createHttpAdapter({ webRoot, trustProxy, log }: HttpOptions): Promise<FastifyAdapter> {
  const adapter = new FastifyAdapter({
    trustProxy,
    // Fastify's default lets a stalled upload hold its socket and buffer forever.
    requestTimeout: 300_000,
    logger: log,
    // Fastify's own request lines hold the URL, and with it any search text.
    logController: new LogController({ disableRequestLogging: true, requestIdLogLabel: "reference" }),
    genReqId: () => randomUUID().slice(0, 8),
  });
  const fastify = adapter.getInstance<FastifyInstance>();
  await fastify.register(helmet, { contentSecurityPolicy: { useDefaults: false, directives: pagePolicy } });
  await fastify.register(compress, {
    threshold: 8192,
    encodings: ["gzip"],
    zlibOptions: { level: 4 },
    globalDecompression: false,
  });
  acceptUploads(fastify);
  fastify.addHook("onRequest", (request, reply, done) => {
    // Children's records must not outlive a sign-out in a browser's cache.
    if (request.url.startsWith(apiPrefix)) void reply.header("cache-control", "no-store");
    done();
  });
  if (webRoot) await serveWebApp(fastify, webRoot);
  return adapter;
}
