import { apiPrefix, livePath } from "@lambkin/contract";
import { onTestFinished, vi } from "vitest";
import { WebSocket } from "ws";

/** An open, signed-in live socket. `changes` grows as they are heard. */
export async function listenAs(site, { token }) {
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
  await vi.waitUntil(() => heard.readies > 0 || heard.closed, { timeout: 10_000, interval: 10 });
  return heard;
}
