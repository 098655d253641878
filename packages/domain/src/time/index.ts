export * from "./labels";
export * from "./local-date";
export * from "./zone";
