import { useMinistry } from "@lambkin/api";
import { dateIn, type LocalDate } from "@lambkin/domain";
import { useEffect, useReducer } from "react";

/** The time now, and the ministry's day. The component draws again as time passes, so call it above a list. */
export function useClock(everyMs = 30_000): { now: Date; today: LocalDate; timezone: string } {
  const { timezone } = useMinistry();
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);

  const now = new Date();
  return { now, today: dateIn(timezone, now), timezone };
}
