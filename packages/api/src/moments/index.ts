export * from "./connections";
export * from "./moments";
export * from "./withdrawals";
