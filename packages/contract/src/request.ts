import { apiPrefix } from "./route";
import { specOf, type RouteName } from "./routes";

export interface HttpRequest {
  method: string;
  /** From the server's root, with the query. */
  path: string;
  headers: Record<string, string>;
  body?: string | Uint8Array;
}

export interface Call {
  route: RouteName;
  input?: object;
  token?: string;
  idempotencyKey?: string;
}

/** Lays a call's one input object out over path, query and body. */
export function requestOf({ route, input, token, idempotencyKey }: Call): HttpRequest {
  const { method, path: pattern, upload } = specOf(route);
  const { bytes, ...fields }: Record<string, unknown> = { ...input };
  const encode = (value: unknown): string => encodeURIComponent(String(value));

  const path = (apiPrefix + pattern).replace(/:(\w+)/g, (_, name: string) => {
    const value = fields[name];
    fields[name] = undefined;
    return encode(value);
  });
  const headers = {
    ...(token && { authorization: `Bearer ${token}` }),
    ...(idempotencyKey && { "idempotency-key": idempotencyKey }),
  };

  if (!upload && method !== "GET" && method !== "DELETE") {
    return {
      method,
      path,
      headers: { ...headers, "content-type": "application/json" },
      body: JSON.stringify(fields),
    };
  }
  const query = Object.entries(fields).flatMap(([name, value]) =>
    value == null ? [] : `${name}=${encode(value)}`,
  );
  const request = { method, path: query.length > 0 ? `${path}?${query.join("&")}` : path, headers };
  if (!upload) return request;
  return {
    ...request,
    headers: { ...headers, "content-type": upload.contentType },
    body: bytes as Uint8Array,
  };
}
