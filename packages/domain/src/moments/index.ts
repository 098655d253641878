export * from "./filter";
export * from "./marking";
export * from "./ownership";
