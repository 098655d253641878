export * from "./drafts";
export * from "./log";
export * from "./runs";
export * from "./templates";
export type { TextSender } from "./text-sender";
