import type { Grant } from "@lambkin/domain";

/** What can change, and who hears that it did. */
export const topicListeners = {
  /** Who may do what. The server checks each listener's token again before it says anything more. */
  access: ["staff", "parent", "kiosk"],
  setup: ["staff", "kiosk"],
  families: ["staff", "kiosk"],
  events: ["staff", "kiosk"],
  attendance: ["staff", "kiosk"],
  kiosks: ["admin"],
  groups: ["staff"],
  checklists: ["staff"],
  texts: ["staff"],
  moments: ["staff"],
  connections: ["staff"],
  /** Parents hear of these two only when a change names them. */
  announcements: ["staff"],
  threads: ["texter"],
  /** A member's own settings. Only the device that changes them reads them again. */
  notices: [],
} as const satisfies Record<string, readonly Grant[]>;

export type Topic = keyof typeof topicListeners;

export interface Change {
  topics: readonly Topic[];
  /** Where given, reads of other events are still fresh. */
  eventId?: string;
}

/** `ready` follows sign-in and any gap in the server's own feed; either way the client refetches. */
export type LiveMessage = { type: "ready" } | { type: "beat" } | ({ type: "change" } & Change);

export const livePath = "/live";
export const liveBeatMs = 5_000;
