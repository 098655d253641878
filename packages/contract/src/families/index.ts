export * from "./inputs";
export * from "./photos";
export * from "./records";
export * from "./routes";
