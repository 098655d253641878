export * from "./filter";
export * from "./marking";
