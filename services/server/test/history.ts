import { dateIn, instantIn, shiftDate } from "@lambkin/domain";

/**
 * Weekly events at 9:00, the last of them yesterday, and kids who came as their marks say, oldest first:
 * `addHistory(ministry, { Mia: "0111" })`.
 */
export async function addHistory(ministry, marksByKid, fieldsByKid = {}) {
  const [type, room] = [await ministry.addEventType(), await ministry.addRoom()];
  const today = dateIn(ministry.timezone, new Date());
  const [kids, events] = [{}, []];
  for (const name of Object.keys(marksByKid)) kids[name] = await ministry.addKid(name, fieldsByKid[name]);

  async function addService(date, time, fields = {}) {
    const startsAt = instantIn(ministry.timezone, date, time);
    return {
      date,
      ...(await ministry.addEvent({ eventTypeId: type.id, roomIds: [room.id], startsAt, ...fields })),
    };
  }

  const { length } = Object.values(marksByKid)[0];
  for (let week = 0; week < length; week++) {
    const event = await addService(shiftDate(today, { weeks: week + 1 - length, days: -1 }), "09:00");
    const came = Object.values(kids).filter(({ first }) => marksByKid[first][week] === "1");
    if (came.length > 0) await ministry.checkIn(event, came);
    events.push(event);
  }
  return { type, room, kids, events, today, addService };
}
