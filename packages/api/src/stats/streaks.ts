import type { Draft, EventType, KidStreak, StreakReport } from "@lambkin/contract";
import { useEffect, useEffectEvent } from "react";
import { defineRead, derived, partOf, useRead, type Read, type ReadOptions } from "../core";
import { useSetup } from "../setup";
import { pendingStreakLists, pendingStreaks } from "./pending-streaks";

const streaksRead = defineRead("listStreaks", { requiresFocus: true, pending: pendingStreaks });
const driftingRead = defineRead("listDrifting", { requiresFocus: true, pending: pendingStreakLists });
const personStreaksRead = defineRead("listPersonStreaks", {
  requiresFocus: true,
  pending: pendingStreakLists,
});

const longestWaitMs = 60 * 60 * 1000;

/** The end of an event turns "not yet" into a miss. Nothing is written then, so no change announces it. */
function useRecountOnTime({ retry, updatedAt }: Read<unknown>, reports: readonly StreakReport[] = []): void {
  const recount = useEffectEvent(retry);
  const waits = reports.flatMap(({ events, asOf }) =>
    events.filter(({ endsAt }) => endsAt > asOf).map(({ endsAt }) => Date.parse(endsAt) - Date.parse(asOf)),
  );
  const dueAt = updatedAt && updatedAt + Math.min(longestWaitMs, ...waits);
  useEffect(() => {
    const timer = dueAt > Date.now() ? setTimeout(() => recount(), dueAt - Date.now()) : undefined;
    return () => clearTimeout(timer);
  }, [dueAt]);
}

export function useStreaksQuery(asked: Draft<"listStreaks">, options?: ReadOptions): Read<StreakReport> {
  const read = useRead(streaksRead, asked, options);
  useRecountOnTime(read, read.data && [read.data]);
  return read;
}

/** A report for each event type that has drifting kids. */
export function useDriftingQuery(): Read<StreakReport[]> {
  const read = partOf(useRead(driftingRead, {}), ({ items }) => items);
  useRecountOnTime(read, read.data);
  return read;
}

/** A report of the last 12 months for each event type that the kid has been to. */
export function usePersonStreaksQuery(personId: string): Read<StreakReport[]> {
  const read = partOf(useRead(personStreaksRead, { personId }), ({ items }) => items);
  useRecountOnTime(read, read.data);
  return read;
}

export const streaksByKid = derived(
  ({ items }: StreakReport): ReadonlyMap<string, KidStreak> =>
    new Map(items.map((kid) => [kid.personId, kid])),
);

interface MainStreaks {
  /** The ministry's first event type. */
  eventType: EventType | undefined;
  /** Over the last 12 months. There is none until it has loaded, nor for an archived kid. */
  streakOf: (kidId: string) => KidStreak | undefined;
}

/** For lists and cards that show a streak in passing, and do without it while it loads. */
export function useMainStreaks(): MainStreaks {
  const [eventType] = useSetup().eventTypes;
  const asked = { eventTypeId: eventType?.id ?? "", period: "12-months" } as const;
  const { data } = useRead(streaksRead, asked, { enabled: eventType !== undefined });
  return { eventType, streakOf: (kidId) => data && streaksByKid(data).get(kidId) };
}
