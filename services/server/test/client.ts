import {
  requestOf,
  routes,
  type Call,
  type Draft,
  type Output,
  type Problem,
  type RouteName,
} from "@lambkin/contract";

/** Each route as a method. A refusal rejects with an error that carries the problem's fields. */
export type Client = {
  [Name in RouteName]: (input?: Draft<Name>, idempotencyKey?: string) => Promise<Output<Name>>;
} & {
  token: string;
};

export function send(serverUrl: string, call: Call): Promise<Response> {
  const { path, ...request } = requestOf(call);
  return fetch(serverUrl + path, request as RequestInit);
}

export function clientFor(serverUrl: string, token = ""): Client {
  const method = (route: RouteName) => async (input?: object, idempotencyKey?: string) => {
    const response = await send(serverUrl, { route, input, token, idempotencyKey });
    const contentType = response.headers.get("content-type") ?? "";
    if (response.status === 204) return undefined;
    if (!contentType.includes("json"))
      return { contentType, bytes: Buffer.from(await response.arrayBuffer()) };
    const body = await response.json();
    if (response.ok) return body;
    throw Object.assign(new Error(`${route}: ${JSON.stringify(body)}`), body as Problem);
  };
  const methods = Object.keys(routes).map((route) => [route, method(route as RouteName)]);
  return { ...Object.fromEntries(methods), token };
}
