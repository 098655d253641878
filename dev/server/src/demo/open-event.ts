import { randomUUID as uuid } from "node:crypto";
import { shiftDate } from "@lambkin/domain";
import { attendance } from "@lambkin/server/tables";
import { addHours, roundToNearestMinutes, subMinutes } from "date-fns";
import { eq } from "drizzle-orm";
import { groupBy, noop } from "es-toolkit";
import { chance } from "./chance";
import type { Demo } from "./demo";
import { rota, turnout } from "./turnout";

/** A type of its own, so that an event made up for today breaks nobody's Sunday streak. */
const anyDayType = "Kids Day";

const stillOnTheWay = ["Alvarez", "Park"];
/** Left for whoever tries the kiosk. */
const notYetHere = ["Chen", "Bennett", "Núñez", "Harper", "Murphy"];

async function addEventForNow({ admin, setup }: Demo): Promise<string> {
  const known = setup.eventTypes.find((type) => type.name === anyDayType);
  const [id, eventTypeId] = [uuid(), known?.id ?? uuid()];
  if (!known) await admin.addEventType({ id: eventTypeId, name: anyDayType });

  const start = roundToNearestMinutes(new Date(), { nearestTo: 30, roundingMethod: "floor" });
  const roomIds = setup.rooms.filter((room) => !room.archived).map((room) => room.id);
  await admin.addEvent({
    id,
    eventTypeId,
    roomIds,
    startsAt: start.toISOString(),
    endsAt: addHours(start, 3).toISOString(),
  });
  return id;
}

/** Gives the event a checked-out kid and a line on its record. */
async function checkOutOneKid({ admin }: Demo, eventId: string): Promise<void> {
  const { items } = await admin.listAttendance({ eventId });
  const [kid] = items.flatMap(({ personId, roomId }) => (personId ? { personId, roomId } : []));
  if (kid) await admin.checkOut({ id: uuid(), eventId, kids: [kid], adult: { name: "Ruth Ellison" } });
}

export async function ensureOpenEvent(demo: Demo): Promise<void> {
  const { admin, db, ministry, today } = demo;
  const now = new Date().toISOString();
  const { items } = await admin.listEvents({ from: shiftDate(today, { days: -1 }), to: today });
  const open = items.find((event) => !event.cancelled && event.startsAt <= now && now < event.endsAt);
  const eventId = open?.id ?? (await addEventForNow(demo));
  if ((await admin.listAttendance({ eventId })).items.length > 0) return;

  const checkinAt = subMinutes(now, 25).toISOString();
  const onDuty = {
    ministryId: ministry.id,
    eventId,
    via: "manual" as const,
    checkinAt,
    arrivedAt: checkinAt,
  };
  await db.insertAll(
    attendance,
    rota(demo).map((duty) => ({ ...onDuty, ...duty })),
  );

  const came = (surname: string): boolean =>
    [...stillOnTheWay, "Nguyen", "Dawson"].includes(surname) ||
    (!notYetHere.includes(surname) && chance(surname, "now") < 0.4);
  for (const [surname, seats] of Object.entries(groupBy(turnout(demo, today, came), ({ kid }) => kid.last))) {
    const [id, incoming] = [uuid(), stillOnTheWay.includes(surname)];
    const at = subMinutes(now, incoming ? 0 : 3 + Math.floor(chance(surname, "at") * 15)).toISOString();
    // A room that somebody has since made smaller may turn a family away.
    await admin
      .checkIn({ id, eventId, at, kids: seats.map(({ kid, roomId }) => ({ personId: kid.id, roomId })) })
      .catch(noop);
    if (incoming)
      await db.orm
        .update(attendance)
        .set({ via: "kiosk", arrivedAt: null })
        .where(eq(attendance.checkInId, id));
  }
  await checkOutOneKid(demo, eventId);
}
