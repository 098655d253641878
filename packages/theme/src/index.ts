export * from "./colors";
export * from "./mark";
export * from "./shape";
export * from "./type";
