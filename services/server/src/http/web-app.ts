import fastifyStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";

export async function serveWebApp(fastify: FastifyInstance, root: string): Promise<void> {
  await fastify.register(fastifyStatic, { root, wildcard: false });
  // Every screen has a URL, and the one page draws them all.
  fastify.get<{ Params: { "*": string } }>("/*", (request, reply) => {
    const isScreen = !/^api\/|\.\w+$/.test(request.params["*"]);
    return isScreen ? reply.sendFile("index.html") : reply.callNotFound();
  });
}
