export * from "./audience";
export * from "./draft";
export * from "./length";
export * from "./log";
export * from "./merge-fields";
export * from "./personal-texts";
export * from "./run";
export * from "./templates";
