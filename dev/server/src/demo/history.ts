import { randomUUID as uuid } from "node:crypto";
import { daysBetween, plannedEvents, shiftDate, weekOf, type LocalDate } from "@lambkin/domain";
import { attendance } from "@lambkin/server/tables";
import { addMinutes } from "date-fns";
import { chance } from "./chance";
import { idOf, type Demo } from "./demo";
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

/** Six months of regulars, newcomers and drifters, and two months of events to come. */
export async function addHistory(demo: Demo): Promise<void> {
  const { admin, db, ministry, setup, today } = demo;
  for (const { weekday, type, time, comes } of schedule) {
    const plan = {
      ...{
        id: uuid(),
        eventTypeId: idOf(type, setup.eventTypes),
        roomIds: setup.rooms.map((room) => room.id),
      },
      ...{ date: shiftDate(weekOf(today), { weeks: -25, days: weekday }), times: [time], minutes: 75 },
      repeatUntil: shiftDate(today, { days: 60 }),
    };
    await admin.planEvents(plan);
    for (const { id: eventId, date, startsAt } of plannedEvents(plan, ministry.timezone)) {
      const after = (minutes: number): string => addMinutes(startsAt, minutes).toISOString();
      if (after(75) > new Date().toISOString()) continue;

      const stay = {
        ministryId: ministry.id,
        eventId,
        status: "checked_out" as const,
        arrivedAt: after(2),
        checkoutAt: after(75),
      };
      const kids = turnout(demo, date, (surname) => comes(surname) && attends(surname, date, today));
      await db.insertAll(attendance, [
        ...rota(demo).map((duty) => ({ ...stay, ...duty, via: "manual" as const, checkinAt: after(-25) })),
        ...kids.map(({ kid, roomId }) => ({
          ...stay,
          roomId,
          personId: kid.id,
          via: "kiosk" as const,
          checkinAt: after(-Math.floor(chance(kid.last, time, date) * 18)),
        })),
      ]);
    }
  }
}
