export * from "./announcements";
export * from "./invites";
export type { GrowingRead } from "./newest";
export * from "./notices";
export * from "./push";
export * from "./read-marks";
export * from "./side";
export * from "./threads";
