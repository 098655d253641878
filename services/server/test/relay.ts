import Fastify from "fastify";
import { afterAll } from "vitest";

/** Answers as gorush's README says that one in sync mode does. `errors` holds what to report, by token. */
export async function useRelay() {
  const relay = { notifications: [], errors: {}, hidesTokens: false };
  let server;

  function push({ body: { notifications } }) {
    relay.notifications.push(...notifications);
    const logs = notifications.flatMap(({ tokens, platform, message }) =>
      tokens
        .filter((token) => relay.errors[token])
        .map((token) => ({
          ...{ type: "failed-push", platform: platform === 1 ? "ios" : "android", message },
          ...{ token: relay.hidesTokens ? "*****" : token, error: relay.errors[token] },
        })),
    );
    return { counts: notifications.length, logs, success: "ok" };
  }

  relay.start = async () => {
    server = Fastify({ forceCloseConnections: true }).post("/api/push", push);
    relay.url = await server.listen({
      host: "127.0.0.1",
      port: relay.url ? Number(new URL(relay.url).port) : 0,
    });
  };
  relay.stop = () => server.close();
  relay.sentTo = (token) => relay.notifications.filter(({ tokens }) => tokens.includes(token));

  afterAll(() => relay.stop());
  await relay.start();
  return relay;
}
