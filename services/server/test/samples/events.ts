import { randomUUID as uuid } from "node:crypto";
import { plannedEvents } from "@lambkin/domain";
import { admins, staff } from "../roles";

const year = new Date().getFullYear();

async function weeklyPlan(ministry) {
  const { eventTypeId, roomIds } = await ministry.addEvent();
  const when = { date: "2027-03-07", repeatUntil: "2027-03-28", times: ["09:00"], minutes: 75 };
  return { id: uuid(), eventTypeId, roomIds, ...when };
}

async function series(ministry) {
  const plan = await ministry.add("planEvents", await weeklyPlan(ministry));
  return { seriesId: plannedEvents(plan, ministry.timezone)[0].seriesId, from: "2027-03-14" };
}

export default {
  listEvents: { by: staff, input: () => ({ from: `${year - 1}-01-01`, to: `${year + 1}-12-31` }) },
  getEvent: { by: staff, input: async (ministry) => ({ eventId: (await ministry.addEvent()).id }) },
  addEvent: { by: admins, input: async (ministry) => ({ ...(await ministry.addEvent()), id: uuid() }) },
  updateEvent: {
    by: admins,
    input: async (ministry) => ({ eventId: (await ministry.addEvent()).id, cancelled: true }),
  },
  deleteEvent: { by: admins, input: async (ministry) => ({ eventId: (await ministry.addEvent()).id }) },
  getEventLoss: { by: admins, input: async (ministry) => ({ id: (await ministry.addEvent()).id }) },
  listLatestEvents: { by: staff },
  planEvents: { by: admins, input: weeklyPlan },
  updateSeries: { by: admins, input: async (ministry) => ({ ...(await series(ministry)), time: "09:30" }) },
  deleteSeries: { by: admins, input: series },
};
