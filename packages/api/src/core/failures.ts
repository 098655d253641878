import type { Problem, ProblemCode, RouteName } from "@lambkin/contract";

/** Our server said no. The message holds no part of its reply, since messages reach crash reports. */
export class Refused extends Error {
  constructor(
    route: RouteName,
    readonly problem: Problem,
  ) {
    super(`${route} was refused: ${problem.code}`);
  }
}

/** No answer, or one from something else, such as a wifi login page. */
export class Unreachable extends Error {
  constructor(route: RouteName) {
    super(`${route} got no answer`);
  }
}

export function isRefusal(error: unknown, code?: ProblemCode): error is Refused {
  return error instanceof Refused && (!code || error.problem.code === code);
}

/** Asking again would get the same answer. A timeout, 401, 429 or 5xx is never final. */
export function isFinal(error: unknown): error is Refused {
  return isRefusal(error) && error.problem.status < 500 && ![401, 408, 429].includes(error.problem.status);
}

/** Any error, as a sentence for a person. */
export function explainFailure(error: unknown): string {
  if (error instanceof Unreachable)
    return "You're offline, and this needs a connection. Try again once you're back.";
  if (!isRefusal(error)) return "Something went wrong on this device. Try again.";
  const { status, detail, reference } = error.problem;
  return status >= 500 && reference ? `${detail} (Reference ${reference})` : detail;
}
