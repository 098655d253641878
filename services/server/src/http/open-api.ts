import { apiPrefix, download, nowhere, problem, routes, type RouteSpec } from "@lambkin/contract";
import { omit } from "es-toolkit";
import { z } from "zod";

const schemaOf = (schema: z.ZodType): z.core.JSONSchema.BaseSchema =>
  z.toJSONSchema(schema, { io: "input", unrepresentable: "any" });

const json = (schema: object, type = "application/json"): object => ({ content: { [type]: { schema } } });

function operationOf(
  operationId: string,
  { method, path, callers, input, output, upload }: RouteSpec,
): object {
  const { properties = {}, required = [] } = schemaOf(input(nowhere));
  const inPath = (name: string): boolean => path.split("/").includes(`:${name}`);
  const hasJsonBody = !upload && method !== "GET" && method !== "DELETE";
  const inUrl = Object.keys(properties).filter((name) => inPath(name) || (!hasJsonBody && name !== "bytes"));
  const body = {
    type: "object",
    properties: omit(properties, inUrl),
    required: required.filter((it) => !inPath(it)),
  };

  return {
    operationId,
    description: `For: ${[callers].flat().join(", ")}.`,
    security: callers === "anyone" ? [] : [{ bearer: [] }],
    parameters: inUrl.map((name) => ({
      name,
      in: inPath(name) ? "path" : "query",
      required: required.includes(name),
      schema: properties[name],
    })),
    requestBody: hasJsonBody ? json(body) : upload && { content: { [upload.contentType]: {} } },
    responses: {
      [output ? 200 : 204]: {
        description: "Done",
        ...(output && output !== download && json(schemaOf(output))),
      },
      default: {
        description: "Refused",
        ...json({ $ref: "#/components/schemas/Problem" }, "application/problem+json"),
      },
    },
  };
}

export function describeApi(): Record<string, unknown> {
  const paths: Record<string, object> = {};
  for (const [name, spec] of Object.entries<RouteSpec>(routes)) {
    const path = spec.path.replace(/:(\w+)/g, "{$1}");
    paths[path] = { ...paths[path], [spec.method.toLowerCase()]: operationOf(name, spec) };
  }
  return {
    openapi: "3.1.0",
    info: { title: "Lambkin", version: "1" },
    servers: [{ url: apiPrefix }],
    components: {
      securitySchemes: { bearer: { type: "http", scheme: "bearer" } },
      schemas: { Problem: schemaOf(problem) },
    },
    paths,
  };
}
