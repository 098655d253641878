export * from "./audience";
export * from "./log";
export * from "./templates";
