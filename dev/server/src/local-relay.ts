import type { PushAddress } from "@lambkin/domain";
import { PushRelay, type Push, type PushFailure } from "@lambkin/server";

/** Stands in for the push relay: keeps each push until the dev app on that device collects it. */
export class LocalRelay extends PushRelay {
  private readonly waiting = new Map<string, Push[]>();

  send(push: Push, to: readonly PushAddress[]): Promise<PushFailure[]> {
    for (const { token } of to) this.waiting.set(token, [...this.collect(token), push]);
    return Promise.resolve([]);
  }

  collect(token: string): Push[] {
    const pushes = this.waiting.get(token) ?? [];
    this.waiting.delete(token);
    return pushes;
  }
}
