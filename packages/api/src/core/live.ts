import { liveBeatMs, type Change, type LiveMessage } from "@lambkin/contract";
import type { Network } from "@lambkin/device";
import { noop } from "es-toolkit";
import type { Line } from "./line";

export const retryEveryMs = 3_000;

interface LiveEvents {
  onChange: (change: Change) => void;
  /** Changes may have been missed, or the token may have ended. */
  onGap: () => void;
}

/** Keeps the live socket open, and keeps knocking while the server is out of reach. Returns the way to stop. */
export function stayConnected(line: Line, network: Network, { onChange, onGap }: LiveEvents): () => void {
  let closeSocket: (() => void) | undefined;
  let silentTicks = 0;

  function drop(): void {
    closeSocket?.();
    closeSocket = undefined;
    const wasLive = line.connection.getState().live;
    line.note({ live: false });
    if (wasLive) onGap();
  }

  function onMessage(message: LiveMessage): void {
    silentTicks = 0;
    if (message.type === "change") onChange(message);
    if (message.type === "ready") {
      line.note({ live: true });
      onGap();
    }
  }

  function reconnect(): void {
    if (!line.connection.getState().online)
      line.call("health", {}, { timeoutMs: 2 * retryEveryMs }).catch(noop);
    else if (!closeSocket && line.token) {
      silentTicks = 0;
      closeSocket = line.transport.listen(line.token, { onMessage, onClose: drop });
    }
  }

  const ticker = setInterval(() => {
    silentTicks += 1;
    if (silentTicks * retryEveryMs > 2 * liveBeatMs) drop();
    reconnect();
  }, retryEveryMs);

  const stopWatchingLine = line.connection.subscribe(({ online }, before) => {
    if (!online || before.online) return;
    reconnect();
    onGap();
  });
  // The hint is checked by asking: a server on this very machine answers with no network at all.
  const stopWatchingNetwork = network.onChange(() => {
    drop();
    line.call("health").then(reconnect, noop);
  });
  reconnect();

  return () => {
    clearInterval(ticker);
    stopWatchingLine();
    stopWatchingNetwork();
    closeSocket?.();
    closeSocket = noop;
  };
}
