export * from "./inputs";
export * from "./records";
export * from "./routes";
