export * from "./streaks";
export * from "./trends";
