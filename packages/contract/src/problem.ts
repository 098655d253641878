import { z } from "zod";

/** Every refusal's stable code, and its HTTP status. */
export const problemStatuses = {
  bad_request: 400,
  signed_out: 401,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  in_use: 409,
  last_admin: 409,
  care_conflict: 409,
  already_checked_in: 409,
  room_full: 409,
  too_large: 413,
  invalid: 422,
  choice_needed: 422,
  wrong_code: 422,
  code_expired: 422,
  too_many: 429,
  server_error: 500,
  unavailable: 503,
} as const;

export type ProblemCode = keyof typeof problemStatuses;

/** The body of an `application/problem+json` answer. */
export const problem = z.object({
  status: z.int(),
  code: z.string(),
  /** A sentence to show as it is. */
  detail: z.string(),
  /** Messages by field path, such as `people.0.phone`. */
  fields: z.record(z.string(), z.string()).optional(),
  /** Finds the request in the server's log. */
  reference: z.string().optional(),
});

export type Problem = z.infer<typeof problem>;

/** Why an input was refused: the first complaint about each field, and the very first as the sentence. */
export function complaintsOf(error: z.ZodError): { detail: string; fields: Record<string, string> } {
  const issues = error.issues.slice(0, 50);
  return {
    detail: issues[0]?.message ?? "Check what you entered.",
    fields: Object.fromEntries(issues.reverse().map((issue) => [issue.path.join("."), issue.message])),
  };
}
