export * from "./admission";
export * from "./claim-codes";
export * from "./quick-stats";
export * from "./ratio";
export * from "./record";
export * from "./release";
export * from "./stage";
export * from "./tap-time";
