import type { Input, Output, ProblemCode, RouteName } from "@lambkin/contract";

/** A file in routes/ exports these. `db.anything` is a plain Map, made on first use. */
export type Handlers = {
  [Name in RouteName]?: (
    input: Input<Name>,
    context: { db; ministry; caller; now: string },
  ) => Output<Name> | object;
};

export function refuse(code: ProblemCode, detail: string, fields?: Record<string, string>): never {
  throw Object.assign(new Error(detail), { refusal: { code, detail, fields } });
}

export const rowOf = (table, id) => table.get(id) ?? refuse("not_found", "That is no longer here.");
