import { topicListeners, type LiveMessage } from "@lambkin/contract";
import { Injectable } from "@nestjs/common";
import type { WebSocket } from "ws";
import type { Caller } from "../auth/caller";
import { Callers } from "../auth/callers";
import type { Notice } from "./changes";

interface Listener {
  socket: WebSocket;
  token: string;
  caller?: Caller;
  /** Steps run in order, so that nothing slips out while the token is being checked again. */
  turn: Promise<void>;
  pendingStepCount: number;
}

const signedOut = 4401;

const send = ({ socket }: Listener, message: LiveMessage): void => socket.send(JSON.stringify(message));

/** The open sockets of this process, and who may hear what. */
@Injectable()
export class Listeners {
  private readonly all = new Map<WebSocket, Listener>();

  constructor(private readonly callers: Callers) {}

  add(socket: WebSocket, token: string): void {
    const listener: Listener = { socket, token, turn: Promise.resolve(), pendingStepCount: 0 };
    this.all.set(socket, listener);
    socket.once("close", () => this.all.delete(socket));
    this.welcome(listener);
  }

  catchUp(): void {
    for (const listener of this.all.values()) this.welcome(listener);
  }

  tell({ ministryId, memberIds, topics, eventId }: Notice): void {
    const isFor = (caller?: Caller): boolean =>
      caller?.ministry?.id === ministryId && (!memberIds || memberIds.some((id) => id === caller.member?.id));

    for (const listener of this.all.values()) {
      // A pending step can change `caller`.
      if (listener.pendingStepCount === 0 && !isFor(listener.caller)) continue;
      this.inTurn(listener, async () => {
        if (topics.includes("access")) await this.identify(listener);
        const { caller } = listener;
        if (!caller || !isFor(caller)) return;
        const heard = topics.filter(
          (it) => memberIds ?? topicListeners[it].some((to) => caller.grants.includes(to)),
        );
        if (heard.length > 0) send(listener, { type: "change", topics: heard, eventId });
      });
    }
  }

  /** Bad wifi leaves sockets half open. A device that misses its heartbeats reconnects. */
  sendHeartbeat(): void {
    for (const listener of this.all.values()) if (listener.caller) send(listener, { type: "beat" });
  }

  private welcome(listener: Listener): void {
    this.inTurn(listener, async () => {
      await this.identify(listener);
      if (listener.caller) send(listener, { type: "ready" });
    });
  }

  private async identify(listener: Listener): Promise<void> {
    const caller = await this.callers.identify(listener.token);
    // Sign-outs are announced within a ministry, so nothing would ever close the socket of a caller without one.
    listener.caller = caller?.ministry && caller;
    if (!listener.caller) listener.socket.close(signedOut);
  }

  private inTurn(listener: Listener, step: () => Promise<void>): void {
    listener.pendingStepCount += 1;
    listener.turn = listener.turn
      .then(step)
      // Where a token can't be checked, the device reconnects and tries again.
      .catch(() => listener.socket.terminate())
      .finally(() => (listener.pendingStepCount -= 1));
  }
}
