export * from "./attendance-rules";
export * from "./membership";
export * from "./report";
export * from "./rules";
