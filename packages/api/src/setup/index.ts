export * from "./event-types";
export * from "./members";
export * from "./removals";
export * from "./rooms";
export * from "./setup";
export * from "./tags";
