export * from "./check-ins";
export * from "./feed";
export * from "./kiosks";
export * from "./lock";
export * from "./pin";
export * from "./printer";
export * from "./stray-check-ins";
