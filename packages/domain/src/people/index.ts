export * from "./age";
export * from "./care-notes";
export * from "./grades";
export * from "./names";
export * from "./phones";
export * from "./pickup";
export * from "./search";
