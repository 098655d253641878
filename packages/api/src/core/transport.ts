import type { Call, LiveMessage } from "@lambkin/contract";

export interface LiveListener {
  onMessage: (message: LiveMessage) => void;
  onClose: () => void;
}

/** The app's one way to the server. */
export interface Transport {
  /** Rejects with `Refused` where our server said no, and with `Unreachable` where it said nothing. */
  send(call: Call, timeoutMs: number): Promise<unknown>;
  /** Opens the live socket, and returns the function that closes it without a word to the listener. */
  listen(token: string, listener: LiveListener): () => void;
  /** Where a call leads, for an image view that fetches by itself. */
  locate(call: Call): { uri: string; headers: Record<string, string> };
}
