export * from "./room-choice";
export * from "./tags";
