import { dateIn, type Instant } from "../time";

/** Keeps check-out available after midnight for an event that ends late in the evening. */
const minPickupWindowMs = 3 * 60 * 60 * 1000;

/** An `ended` event still has pickups to come. It is `past` once its last day and `minPickupWindowMs` are over. */
export type EventStage = "coming" | "running" | "ended" | "past";

export function stageOf(
  { startsAt, endsAt }: { startsAt: Instant; endsAt: Instant },
  now: Instant,
  timezone: string,
): EventStage {
  if (now < startsAt) return "coming";
  if (now < endsAt) return "running";
  if (Date.parse(now) - Date.parse(endsAt) < minPickupWindowMs) return "ended";
  return dateIn(timezone, endsAt) < dateIn(timezone, now) ? "past" : "ended";
}

export function isOver(stage: EventStage): boolean {
  return stage === "ended" || stage === "past";
}
