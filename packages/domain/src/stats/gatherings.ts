import type { EventTimes } from "../events";
import type { Instant, LocalDate } from "../time";

/** Whether a streak counts days, on which any service will do, or every service. */
export const streakCountings = ["day", "service"] as const;
export type StreakCounting = (typeof streakCountings)[number];

/** The events of one type that streaks are counted over. */
export interface Timeline<Event extends EventTimes = EventTimes> {
  /** Oldest first, none cancelled. Those before `from` only serve to tell who is drifting. */
  events: readonly Event[];
  from: LocalDate;
  by: StreakCounting;
  asOf: Instant;
}

export interface Gathering<Event extends EventTimes = EventTimes> {
  date: LocalDate;
  events: Event[];
  /** Where its first event stands in the timeline. */
  position: number;
  ended: boolean;
}

/** One kid's character for each event of a timeline: "1" where they were checked in, else "0". */
export type Presence = string;

/** One kid's character for each gathering, oldest first. */
export type Marks = string;
export const gatheringMarks = { attended: "1", missed: "0", notOver: "-" } as const;

export function gatheringsOf<Event extends EventTimes>({
  events,
  by,
  asOf,
}: Timeline<Event>): Gathering<Event>[] {
  const gatherings: Gathering<Event>[] = [];
  events.forEach((event, position) => {
    const latest = gatherings.at(-1);
    const ended = event.endsAt <= asOf;
    if (by === "day" && latest?.date === event.date) {
      latest.events.push(event);
      latest.ended &&= ended;
    } else gatherings.push({ date: event.date, events: [event], position, ended });
  });
  return gatherings;
}

/** Drops the events that nothing looks at: those before both the range and the latest finished gatherings. */
export function trimTimeline<Event extends EventTimes>(
  timeline: Timeline<Event>,
  keepFinished: number,
): Event[] {
  const oldestKept = gatheringsOf(timeline)
    .filter((gathering) => gathering.ended)
    .at(-keepFinished);
  return timeline.events.filter(
    (event, position) => event.date >= timeline.from || position >= (oldestKept?.position ?? 0),
  );
}

/** A gathering that isn't over counts for a kid who has come, and is no miss for one who hasn't. */
export function marksOf(presence: Presence, gatherings: readonly Gathering[]): Marks {
  let marks = "";
  for (const { position, events, ended } of gatherings) {
    if (events.some((_, service) => presence[position + service] === "1")) marks += gatheringMarks.attended;
    else marks += ended ? gatheringMarks.missed : gatheringMarks.notOver;
  }
  return marks;
}
