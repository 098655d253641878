import { randomUUID as uuid } from "node:crypto";
import { kioskCheckIn, pairKiosk } from "./kiosk";
import { kid, newMinistry, parent } from "./ministry";

export const minutesAgo = (minutes) => new Date(Date.now() - minutes * 60_000).toISOString();

/** An event that is running in two rooms, the second of which holds one kid, and a family of four. */
export async function sundayMorning(site) {
  const ministry = await newMinistry(site);
  const { admin } = ministry;
  const [hall, nook] = [await ministry.addRoom(), await ministry.addRoom({ name: "Nook", capacity: 1 })];
  const event = await ministry.addEvent({ roomIds: [hall.id, nook.id], startsAt: minutesAgo(60) });
  const [rosa, marc, mia, eli] = [parent("Rosa"), parent("Marc"), kid("Mia"), kid("Eli")];
  await ministry.addFamily([rosa, marc, mia, eli]);
  const kiosk = await pairKiosk(site, ministry);

  const eventId = event.id;
  const seats = (kids, roomId = hall.id) => kids.map(({ id }) => ({ personId: id, roomId }));
  const rows = async () => (await admin.listAttendance({ eventId })).items;
  const notes = async () => (await admin.listAttendanceNotes({ eventId })).items.reverse();
  return {
    ...{ ministry, admin, event, eventId, hall, nook, rosa, marc, mia, eli, seats, rows, notes },
    rowOf: async ({ id }) => (await rows()).find((row) => row.personId === id),
    checkIn: (kids, fields) => ministry.checkIn(event, kids, fields),
    checkOut: async (kids, fields) =>
      (await admin.checkOut({ id: uuid(), eventId, kids: seats(kids), ...fields })).verdict,
    bar: ({ id: kidId }, fields) => ministry.add("addPickupAdult", { kidId, kind: "barred", ...fields }),

    /** A kiosk's check-in whose tags are already out. */
    printed: (kids, fields) => kiosk.kioskCheckIn(kioskCheckIn(event, kids, { printed: true, ...fields })),
  };
}
