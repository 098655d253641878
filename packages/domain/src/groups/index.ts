export * from "./attendance-rules";
export * from "./membership";
export * from "./rules";
