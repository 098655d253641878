export * from "./check-in";
export * from "./records";
export * from "./routes";
