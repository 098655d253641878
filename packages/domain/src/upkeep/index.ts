export * from "./import-template";
export * from "./likely-pairs";
export * from "./merge";
export * from "./school-year";
