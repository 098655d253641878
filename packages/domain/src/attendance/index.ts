export * from "./admission";
export * from "./claim-codes";
export * from "./ratio";
