import { complaintsOf, nowhere, specOf, type RouteName, type RouteSpec } from "@lambkin/contract";
import {
  applyDecorators,
  createParamDecorator,
  HttpCode,
  RequestMapping,
  RequestMethod,
  UseGuards,
  type ExecutionContext,
} from "@nestjs/common";
import { RouteConfig } from "@nestjs/platform-fastify";
import { ThrottlerGuard } from "@nestjs/throttler";
import { isPlainObject } from "es-toolkit";
import type { FastifyRequest } from "fastify";
import type { Caller } from "../auth/caller";
import { Refusal } from "./refusal";

declare module "fastify" {
  interface FastifyContextConfig {
    spec?: RouteSpec;
  }
  interface FastifyRequest {
    caller?: Caller;
  }
}

/** Serves one entry of the route table. */
export function Route(name: RouteName): MethodDecorator {
  const spec = specOf(name);
  return applyDecorators(
    RequestMapping({ path: spec.path, method: RequestMethod[spec.method] }),
    HttpCode(spec.output ? 200 : 204),
    RouteConfig({ spec }),
    ...(spec.throttled ? [UseGuards(ThrottlerGuard)] : []),
  );
}

/** The request and its entry in the route table. A handler with no entry is closed. */
export function callOf(context: ExecutionContext): { request: FastifyRequest; spec: RouteSpec } {
  const request = context.switchToHttp().getRequest<FastifyRequest>();
  const { spec } = request.routeOptions.config;
  if (!spec) throw new Refusal("forbidden", "This route is closed.");
  return { request, spec };
}

/** The caller, already checked against the route's `callers`. */
export const Who = createParamDecorator((_, context) => callOf(context).request.caller);

/** The route's input from path, query and body, checked and tidied by its schema. */
export const Given = createParamDecorator((_, context) => {
  const { request, spec } = callOf(context);
  const body: unknown = spec.upload ? { bytes: request.body } : (request.body ?? {});
  if (!isPlainObject(body)) throw new Refusal("bad_request", "The body must be a JSON object.");
  const result = spec
    .input(request.caller?.ministry ?? nowhere)
    .safeParse({ ...(request.query as object), ...body, ...(request.params as object) });
  if (result.success) return result.data;
  const { detail, fields } = complaintsOf(result.error);
  throw new Refusal("invalid", detail, fields);
});
