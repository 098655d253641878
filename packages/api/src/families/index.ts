export * from "./catch-up";
export * from "./directory";
export * from "./families";
export * from "./people";
export * from "./photos";
export * from "./pickups";
