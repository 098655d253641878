export * from "./duplicates";
export * from "./files";
export * from "./moves";
export * from "./promotions";
