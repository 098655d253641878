export * from "./label-sizes";
export * from "./printer-service";
export * from "./tag-documents";
