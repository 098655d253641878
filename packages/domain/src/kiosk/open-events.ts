import { addMinutes } from "date-fns/addMinutes";
import { sortBy } from "es-toolkit";
import { shiftDate, type DateRange, type Instant, type LocalDate } from "../time";

export const opensMinutesBefore = 60;

/** The days whose events a kiosk holds, and so how long it can go without a network. */
export function kioskCalendar(today: LocalDate): DateRange {
  return { from: shiftDate(today, { days: -1 }), to: shiftDate(today, { weeks: 5 }) };
}

/** The event that a leader picked. It is remembered whole, since the kiosk runs on long after it is over. */
export interface PickedEvent {
  id: string;
  eventTypeId: string;
  startsAt: Instant;
}

interface Scheduled extends PickedEvent {
  date: LocalDate;
  endsAt: Instant;
  cancelled: boolean;
}

interface Clock {
  now: Date;
  today: LocalDate;
}

/** An event that runs past midnight keeps its day going until it ends. */
export function canStillOpen({ cancelled, date, endsAt }: Scheduled, { now, today }: Clock): boolean {
  return !cancelled && (today <= date || now.toISOString() < endsAt);
}

/** The picked event and the later ones of its type: those that are open now, and the next to open. */
export function kioskSchedule<Event extends Scheduled>(
  events: readonly Event[],
  picked: PickedEvent,
  clock: Clock,
): { open: Event[]; next: Event | undefined } {
  const isLater = (event: Event): boolean =>
    event.eventTypeId === picked.eventTypeId && event.startsAt > picked.startsAt;
  const ours = sortBy(
    events.filter((event) => (event.id === picked.id || isLater(event)) && canStillOpen(event, clock)),
    ["startsAt"],
  );
  const soon = addMinutes(clock.now, opensMinutesBefore).toISOString();
  const opened = ours.filter((event) => event.id === picked.id || event.startsAt <= soon);
  const unfinished = opened.filter((event) => clock.now.toISOString() < event.endsAt);
  return {
    open: unfinished.length > 0 ? unfinished : sortBy(opened, ["endsAt"]).slice(-1),
    next: ours.find((event) => !opened.includes(event)),
  };
}
