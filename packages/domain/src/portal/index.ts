export * from "./links";
export * from "./notices";
export * from "./push";
export * from "./recipients";
