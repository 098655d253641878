import type { Grant, Place } from "@lambkin/domain";
import { z } from "zod";
import type { Topic } from "./live";

export const apiPrefix = "/api/v1";

type Method = "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
const nothing = z.object({});

interface RouteOptions<In extends z.ZodType, Out extends z.ZodType> {
  /** The caller needs any one of these. */
  callers: readonly Grant[] | "anyone";
  /** One object for path, query and body. A function where the rules depend on the ministry's place. */
  input?: In | ((place: Place) => In);
  /** Fields that this leaves out never leave the server. */
  output?: Out;
  /** A read goes stale when one of these changes. A write changes them. */
  topics?: readonly Topic[];
  /** The body is the input's `bytes`, and its other fields go in the query. */
  upload?: { contentType: string; maxBytes: number; whenTooLarge?: string };
  /** A write runs as one transaction unless it opts out here, to keep a failed try or to work at length first. */
  ownTransactions?: true;
  /** Each network address gets a limited number of calls. */
  throttled?: true;
  /** How long the app waits for an answer, where the usual wait is too short. */
  timeoutMs?: number;
}

export interface RouteSpec<In extends z.ZodType = z.ZodType, Out extends z.ZodType = z.ZodType> extends Omit<
  RouteOptions<In, Out>,
  "input" | "topics"
> {
  method: Method;
  path: string;
  input: (place: Place) => In;
  topics: readonly Topic[];
}

export function route<In extends z.ZodType = typeof nothing, Out extends z.ZodType = z.ZodVoid>(
  endpoint: `${Method} /${string}`,
  { input, topics = [], ...options }: RouteOptions<In, Out>,
): RouteSpec<In, Out> {
  const [method, path] = endpoint.split(" ") as [Method, string];
  const schemas = new Map<string, In>();

  function inputFor({ country, timezone }: Place): In {
    if (typeof input !== "function") return input ?? (nothing as z.ZodType as In);
    const schema = schemas.get(country + timezone) ?? input({ country, timezone });
    schemas.set(country + timezone, schema);
    return schema;
  }

  return { ...options, method, path, topics, input: inputFor };
}

export function mayCall({ callers }: RouteSpec, grants: readonly Grant[]): boolean {
  return callers === "anyone" || callers.some((grant) => grants.includes(grant));
}

/** Stands for the place of a caller who has no ministry yet. */
export const nowhere: Place = { timezone: "UTC", country: "ZZ" };
