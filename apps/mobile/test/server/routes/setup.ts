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
  addStaff: (member, { db }) =>
    db.members.set(member.id, { phone: null, status: "active", canText: false, ...member }),
} satisfies Handlers;
