/** The session token and the kiosk PIN. Keys take only letters, digits, `.`, `-` and `_`. */
export interface Secrets {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** Everything else. Android saves a value over about 2 MB and then fails to read it, so keep each small. */
export interface Storage extends Secrets {
  keys(): Promise<readonly string[]>;
  /** Runs while no other copy of the app on this storage, such as a second tab, runs work of the same name. */
  exclusively(name: string, work: () => Promise<void>): Promise<void>;
  /** Calls `listener` after another copy of the app has set or removed a key. Returns the unsubscribe function. */
  onExternalChange(listener: (key: string) => void): () => void;
}
