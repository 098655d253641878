export * from "./check-ins";
export * from "./check-outs";
export * from "./rosters";
export * from "./serving";
