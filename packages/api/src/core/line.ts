import { specOf, type Draft, type Output, type RouteName } from "@lambkin/contract";
import { createStore } from "zustand/vanilla";
import { isRefusal } from "./failures";
import type { Transport } from "./transport";

export interface Connection {
  /** Our server answered the last time that we asked. */
  online: boolean;
  /** The live socket is open, so changes arrive by themselves. */
  live: boolean;
}

export interface CallOptions {
  timeoutMs?: number;
  idempotencyKey?: string;
}

const usualTimeoutMs = 10_000;

/** Calls under one token, and what they show about the connection. */
export class Line {
  readonly connection = createStore<Connection>(() => ({ online: true, live: false }));

  constructor(
    readonly transport: Transport,
    readonly token?: string,
    private readonly onSignedOut?: () => void,
  ) {}

  async call<Name extends RouteName>(
    route: Name,
    input?: Draft<Name>,
    options: CallOptions = {},
  ): Promise<Output<Name>> {
    const { idempotencyKey, timeoutMs = specOf(route).timeoutMs ?? usualTimeoutMs } = options;
    try {
      const answer = await this.transport.send(
        { route, input, token: this.token, idempotencyKey },
        timeoutMs,
      );
      this.note({ online: true });
      return answer as Output<Name>;
    } catch (error) {
      this.note({ online: isRefusal(error) });
      if (isRefusal(error, "signed_out")) this.onSignedOut?.();
      throw error;
    }
  }

  note(news: Partial<Connection>): void {
    const before = this.connection.getState();
    const after = { ...before, ...news };
    if (after.online !== before.online || after.live !== before.live) this.connection.setState(after);
  }
}
