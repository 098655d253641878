/**
 * One good call for every route, gathered from the files in samples/.
 * `by` lists the roles that should get in. `input(ministry, caller, site)` makes what the call needs.
 */
export const samples = Object.assign(
  {},
  ...Object.values(import.meta.glob("./samples/*.ts", { eager: true, import: "default" })),
);
