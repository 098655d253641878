import { randomUUID as uuid } from "node:crypto";
import { apiPrefix, livePath } from "@lambkin/contract";
import { onTestFinished, vi } from "vitest";
import { WebSocket } from "ws";
import { Changes } from "../src/live/changes";
import { Listeners } from "../src/live/listeners";

const waitOptions = { timeout: 10_000, interval: 10 };

/** A write's notification can arrive after its response. They arrive in commit order, so a marker follows them all. */
async function flushNotifications({ server }) {
  const tell = vi.spyOn(server.get(Listeners), "tell");
  const markerId = uuid();
  await server.get(Changes).announce({ ministry: { id: markerId } }, { topics: [] });
  await vi.waitUntil(() => tell.mock.calls.some(([notice]) => notice.ministryId === markerId), waitOptions);
  tell.mockRestore();
}

/** An open, signed-in live socket. `changes` collects those that are made from now on. */
export async function listenAs(site, { token }) {
  await flushNotifications(site);
  const socket = new WebSocket(site.url.replace("http", "ws") + apiPrefix + livePath);
  const heard = { changes: [], readies: 0, closed: false };
  socket.on("open", () => socket.send(token));
  socket.on("close", () => (heard.closed = true));
  socket.on("message", (data) => {
    const { type, ...change } = JSON.parse(data);
    if (type === "ready") heard.readies += 1;
    if (type === "change") heard.changes.push(change);
  });
  onTestFinished(() => socket.terminate());
  await vi.waitUntil(() => heard.readies > 0 || heard.closed, waitOptions);
  return heard;
}
