export * from "./links";
export * from "./push";
export * from "./recipients";
