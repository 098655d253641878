import { counted } from "@lambkin/domain";
import { rowOf, type Handlers } from "../handlers";

const noLimits = { minGrade: null, maxGrade: null, minAgeMonths: null, maxAgeMonths: null, capacity: null };

export default {
  getSetup: (_input, { db }) => ({
    rooms: [...db.rooms.values()],
    eventTypes: [...db.eventTypes.values()],
    tags: [...db.tags.values()],
    staff: [...db.members.values()].filter((member) => member.role !== "parent"),
  }),
  addRoom: (room, { db }) => db.rooms.set(room.id, { ...noLimits, tagIds: [], archived: false, ...room }),
  updateRoom: (changes, { db }) => Object.assign(rowOf(db.rooms, changes.id), changes),
  addEventType: (type, { db }) => db.eventTypes.set(type.id, { streaksBy: "day", archived: false, ...type }),
  updateEventType: (changes, { db }) => Object.assign(rowOf(db.eventTypes, changes.id), changes),
  addTag: (tag, { db }) => db.tags.set(tag.id, tag),
  renameTag: (tag, { db }) => Object.assign(rowOf(db.tags, tag.id), tag),
  orderRooms({ ids }, { db }) {
    for (const room of ids.map((id) => rowOf(db.rooms, id))) {
      db.rooms.delete(room.id);
      db.rooms.set(room.id, room);
    }
  },
  listUses({ id }, { db }) {
    const events = [...db.events.values()].filter((event) => JSON.stringify(event).includes(id));
    return { items: events.length > 0 ? [counted(events.length, "event")] : [] };
  },
  deleteRoom: ({ id }, { db }) => void db.rooms.delete(id),
  deleteEventType: ({ id }, { db }) => void db.eventTypes.delete(id),
  deleteTag: ({ id }, { db }) => void db.tags.delete(id),
} satisfies Handlers;
