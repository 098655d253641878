import { randomUUID as uuid } from "node:crypto";
import type { MinistryEvent } from "@lambkin/contract";
import {
  daysBetween,
  shiftDate,
  wallTimesOf,
  weeklyDates,
  weekOf,
  type DateRange,
  type LocalDate,
} from "@lambkin/domain";
import { attendance } from "@lambkin/server/tables";
import { addMinutes } from "date-fns";
import { chance } from "./chance";
import type { Demo } from "./demo";
import { rota, turnout } from "./turnout";

const schedule = [
  {
    weekday: 0,
    type: "Sunday",
    time: "09:00",
    comes: (surname: string) => chance(surname, "service") < 0.55,
  },
  {
    weekday: 0,
    type: "Sunday",
    time: "11:00",
    comes: (surname: string) => chance(surname, "service") >= 0.55,
  },
  {
    weekday: 3,
    type: "Wednesday Club",
    time: "18:30",
    comes: (surname: string) => chance(surname, "club") < 0.45,
  },
];

const daysSinceDrifting: Record<string, number> = { Bennett: 22, Harper: 29, Murphy: 36 };
const daysSinceJoining: Record<string, number> = { Park: 0, Tadesse: 15, Mbeki: 36, Quinn: 64 };

function attends(surname: string, date: LocalDate, today: LocalDate): boolean {
  const daysAgo = daysBetween(date, today);
  if (surname in daysSinceDrifting) return daysAgo >= (daysSinceDrifting[surname] ?? 0);
  if (surname in daysSinceJoining) return daysAgo < (daysSinceJoining[surname] ?? 0);
  const faithfulness = surname === "Alvarez" ? 1 : 0.66 + 0.26 * chance(surname);
  return chance(surname, date) < faithfulness;
}

type Service = (typeof schedule)[number];

async function addAttendance(demo: Demo, { time, comes }: Service, event: MinistryEvent): Promise<void> {
  const { db, ministry, today } = demo;
  const { id: eventId, date, startsAt, endsAt, roomIds } = event;
  const after = (minutes: number): string => addMinutes(startsAt, minutes).toISOString();
  const stay = {
    ministryId: ministry.id,
    eventId,
    status: "checked_out" as const,
    arrivedAt: after(2),
    checkoutAt: endsAt,
  };
  const kids = turnout(demo, date, (surname) => comes(surname) && attends(surname, date, today));
  const rows = [
    ...rota(demo).map((duty) => ({ ...stay, ...duty, via: "manual" as const, checkinAt: after(-25) })),
    ...kids.map(({ kid, roomId }) => ({
      ...stay,
      roomId,
      personId: kid.id,
      via: "kiosk" as const,
      checkinAt: after(-Math.floor(chance(kid.last, time, date) * 18)),
    })),
  ];
  // A room that was added after the event was planned is not one of its rooms.
  await db.insertAll(
    attendance,
    rows.filter(({ roomId }) => roomIds.includes(roomId)),
  );
}

/** Plans each service up to `range.to`, unless its type already has an event after today. */
async function planServices({ admin, setup, today }: Demo, range: DateRange): Promise<void> {
  const { items: events } = await admin.listEvents(range);
  const roomIds = setup.rooms.filter((room) => !room.archived).map((room) => room.id);
  for (const { weekday, type, time } of schedule) {
    const eventTypeId = setup.eventTypes.find(({ name }) => name === type)?.id;
    const plannedDates = events.filter((event) => event.eventTypeId === eventTypeId).map(({ date }) => date);
    if (!eventTypeId || plannedDates.some((date) => date > today)) continue;

    const dates = weeklyDates({ from: shiftDate(range.from, { days: weekday }), to: range.to });
    const date = dates.find((candidate) => plannedDates.every((planned) => planned < candidate));
    if (date)
      await admin.planEvents({
        id: uuid(),
        eventTypeId,
        roomIds,
        date,
        times: [time],
        minutes: 75,
        repeatUntil: range.to,
      });
  }
}

/**
 * Six months of regulars, newcomers and drifters, and two months of events to come.
 * A later call fills the services that have ended since, which would otherwise reset every streak.
 */
export async function addHistory(demo: Demo): Promise<void> {
  const { admin, db, ministry, setup, today } = demo;
  const range = { from: shiftDate(weekOf(today), { weeks: -25 }), to: shiftDate(today, { days: 60 }) };
  await planServices(demo, range);

  const attended = await db.orm.selectDistinct({ eventId: attendance.eventId }).from(attendance);
  for (const event of (await admin.listEvents(range)).items) {
    const hasEnded = event.endsAt <= new Date().toISOString();
    if (!hasEnded || event.cancelled || attended.some(({ eventId }) => eventId === event.id)) continue;

    const typeName = setup.eventTypes.find(({ id }) => id === event.eventTypeId)?.name;
    const { time } = wallTimesOf(event, ministry.timezone);
    const service = schedule.find((it) => it.type === typeName && it.time === time);
    if (service) await addAttendance(demo, service, event);
  }
}
