export { confirmDiscard, FormFooter } from "./form-footer";
export * from "./form-page";
export * from "./form-sheet";
export * from "./use-route-form";
