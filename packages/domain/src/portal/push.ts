export const pushPlatforms = ["ios", "android"] as const;
export type PushPlatform = (typeof pushPlatforms)[number];

/** Where a push reaches one phone. */
export interface PushAddress {
  platform: PushPlatform;
  /** The phone's own, from Apple or Google. */
  token: string;
  /** Apple delivers only a push that names the app. */
  bundleId?: string | null;
}

/** The Android channel that the app creates and that the server's pushes name. */
export const pushChannel = "portal";
