import type { Draft, Input, Output, RouteName } from "@lambkin/contract";
import type { Line } from "./line";
import type { OutboxEntry } from "./outbox-entries";

/**
 * How each waiting write shows in a read. The server's data may already hold the write,
 * so applying one twice must change nothing.
 */
export type PendingRules<Name extends RouteName, Data> = {
  [Write in RouteName]?: (
    data: Data,
    write: Input<Write>,
    context: { read: Draft<Name>; queuedAt: string; timezone: string },
  ) => Data;
};

export interface ReadDefinition<Name extends RouteName, Data> {
  route: Name;
  pending?: PendingRules<Name, Data>;
  /** Polls while the live socket is down, and refetches without pause on a change. */
  live?: boolean;
  /** Refetches only while its screen is focused. For aggregates that every check-in invalidates. */
  requiresFocus?: boolean;
  /** Kept in memory only, such as the results for each keystroke of a search. */
  passing?: boolean;
  /** In place of one plain call, for a read that builds on what it already has. */
  load?: (line: Line, input: Draft<Name>, previous: Data | undefined) => Promise<Data>;
}

type AnyRead = ReadDefinition<RouteName, unknown>;

const definitions = new Map<RouteName, AnyRead>();

/** Declares, once for each route, how it is read and how waiting writes show in it. */
export function defineRead<Name extends RouteName, Data = Output<Name>>(
  route: Name,
  options: Omit<ReadDefinition<Name, NoInfer<Data>>, "route"> = {},
): ReadDefinition<Name, Data> {
  const definition = { ...options, route };
  definitions.set(route, definition as unknown as AnyRead);
  return definition;
}

export function definitionOf(route: RouteName): AnyRead | undefined {
  return definitions.get(route);
}

export type ReadKey = readonly [route: RouteName, input: object];

export function withWrite<Data>([route, read]: ReadKey, data: Data, entry: OutboxEntry): Data {
  type Rule = (data: Data, write: object, context: object) => Data;
  const rule = definitionOf(route)?.pending?.[entry.route] as Rule | undefined;
  const { input, refusal, queuedAt, timezone } = entry;
  return rule && !refusal ? rule(data, input, { read, queuedAt, timezone }) : data;
}
