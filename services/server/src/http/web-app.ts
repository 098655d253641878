import { basename } from "node:path";
import fastifyStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";

const ourOwn = ["'self'", "data:", "blob:"];

/** The web app loads nothing from any other host. React Native for Web writes its styles inline. */
export const pagePolicy = {
  defaultSrc: ["'self'"],
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ourOwn,
  fontSrc: ourOwn,
  connectSrc: ourOwn,
  baseUri: ["'none'"],
  frameAncestors: ["'none'"],
};

/** A file with its hash in its name never changes. */
const cachingOf = (path: string): string =>
  /[\da-f]{32}/.test(path) ? "public, max-age=31536000, immutable" : "no-cache";

export async function serveWebApp(fastify: FastifyInstance, root: string): Promise<void> {
  await fastify.register(fastifyStatic, {
    root,
    wildcard: false,
    cacheControl: false,
    setHeaders: (reply, path) => void reply.header("cache-control", cachingOf(basename(path))),
  });
  // Every screen has a URL, and the one page draws them all.
  fastify.get<{ Params: { "*": string } }>("/*", (request, reply) => {
    const isScreen = !/^api\/|\.\w+$/.test(request.params["*"]);
    return isScreen ? reply.sendFile("index.html") : reply.callNotFound();
  });
}
