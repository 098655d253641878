export * from "./calendar";
export * from "./series";
