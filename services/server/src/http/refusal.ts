import type { ProblemCode } from "@lambkin/contract";

/** A "no" that the caller can act on. Its message is shown to a person as it is. */
export class Refusal extends Error {
  constructor(
    readonly code: ProblemCode,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

export function invalidField(field: string, message: string): Refusal {
  return new Refusal("invalid", message, { [field]: message });
}

/** The one row that a query should have met. Another ministry's row looks exactly like a missing one. */
export function found<Row>([row]: readonly Row[], what: string): Row {
  if (row === undefined) throw new Refusal("not_found", `That ${what} is no longer here.`);
  return row;
}

const constraintRefusals = new Map<string, Refusal>();

/** Names a database constraint, and says what a person is told when their change would break it. */
export function explained(constraint: string, field: string, message: string): string {
  constraintRefusals.set(constraint, invalidField(field, message));
  return constraint;
}

export function refusalFor(constraint = ""): Refusal | undefined {
  return constraintRefusals.get(constraint);
}
