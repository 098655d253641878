export * from "./gatherings";
export * from "./periods";
export * from "./streaks";
export * from "./trends";
