export * from "./connections";
export * from "./moments";
