import type { PushAddress } from "@lambkin/domain";

export interface ReceivedPush {
  /** Where in the app it leads. */
  path: string;
  /** False where it only arrived, while the app was open. */
  tapped: boolean;
}

export interface PushService {
  /** Asks for permission where needed. Resolves to null where that is refused, or the device has no push. */
  register(deviceId: string): Promise<PushAddress | null>;
  /** The first handler also gets the tap that launched the app. Returns the function that stops listening. */
  onReceive(handler: (push: ReceivedPush) => void): () => void;
  unregister(): Promise<void>;
}
