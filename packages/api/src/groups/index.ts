export * from "./checklists";
export * from "./group-writes";
export * from "./groups";
