import type { PushAddress } from "@lambkin/domain";

export interface Push {
  title: string;
  message: string;
  /** What a tap opens. */
  path: string;
}

/** Google takes no more in one go. */
export const mostPushesAtOnce = 500;

export interface PushFailure {
  token: string;
  /** The app is gone from that phone, so the token will never work again. */
  dead: boolean;
}

export abstract class PushRelay {
  /** Resolves to the tokens that were not reached. Rejects where the relay itself can't be. */
  abstract send(push: Push, to: readonly PushAddress[]): Promise<PushFailure[]>;
}
