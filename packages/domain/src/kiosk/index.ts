export * from "./guests";
export * from "./open-events";
export * from "./pin";
export * from "./placement";
export * from "./room-choice";
export * from "./roster";
export * from "./tags";
