export * from "./account-section";
