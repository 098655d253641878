import { dateIn, type Instant } from "../time";

/** An event that has `ended` still has pickups to come. It is `past` once the day of its end is over. */
export type EventStage = "coming" | "running" | "ended" | "past";

export function stageOf(
  { startsAt, endsAt }: { startsAt: Instant; endsAt: Instant },
  now: Instant,
  timezone: string,
): EventStage {
  if (now < startsAt) return "coming";
  if (now < endsAt) return "running";
  return dateIn(timezone, endsAt) < dateIn(timezone, now) ? "past" : "ended";
}

export function isOver(stage: EventStage): boolean {
  return stage === "ended" || stage === "past";
}
