export * from "./crashes";
export * from "./files";
export * from "./network";
export * from "./printer";
export * from "./random";
export * from "./services";
export * from "./storage";
export * from "./texting";
