export * from "./event-writes";
export * from "./events";
