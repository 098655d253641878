import type { EventType, Room, Setup } from "@lambkin/contract";
import { sortBy } from "es-toolkit";
import {
  defineRead,
  derived,
  overlaid,
  useRead,
  withAdded,
  withChanged,
  withRemoved,
  type Read,
} from "../core";

const blankRoom: Room = {
  ...{ id: "", name: "", minGrade: null, maxGrade: null, minAgeMonths: null, maxAgeMonths: null },
  ...{ capacity: null, tagIds: [], archived: false },
};
const blankEventType: EventType = { id: "", name: "", streaksBy: "day", archived: false };

const setupRead = defineRead("getSetup", {
  pending: {
    addRoom: (setup, room) => ({ ...setup, rooms: withAdded(setup.rooms, overlaid(blankRoom, room)) }),
    updateRoom: (setup, changes) => ({ ...setup, rooms: withChanged(setup.rooms, changes) }),
    addEventType: (setup, type) => ({
      ...setup,
      eventTypes: withAdded(setup.eventTypes, overlaid(blankEventType, type)),
    }),
    updateEventType: (setup, changes) => ({ ...setup, eventTypes: withChanged(setup.eventTypes, changes) }),
    addTag: (setup, tag) => ({ ...setup, tags: withAdded(setup.tags, tag) }),
    orderRooms: (setup, { ids }) => ({
      ...setup,
      rooms: sortBy(setup.rooms, [({ id }) => (ids.includes(id) ? ids.indexOf(id) : ids.length)]),
    }),
    deleteRoom: (setup, { id }) => ({ ...setup, rooms: withRemoved(setup.rooms, id) }),
    deleteEventType: (setup, { id }) => ({ ...setup, eventTypes: withRemoved(setup.eventTypes, id) }),
    deleteTag: (setup, { id }) => ({ ...setup, tags: withRemoved(setup.tags, id) }),
    renameTag: (setup, tag) => ({ ...setup, tags: withChanged(setup.tags, tag) }),
  },
});

export function useSetupQuery(): Read<Setup> {
  return useRead(setupRead, {});
}

export interface SetupView extends Setup {
  /** The same lists with what is archived or disabled, for looking at history. */
  all: Setup;
  /** The name of any room, event type, tag or staff member, past or present. */
  nameOf: (id: string | null) => string;
}

const viewOf = derived((all: Setup): SetupView => {
  const named = [...all.rooms, ...all.eventTypes, ...all.tags, ...all.staff];
  const names = new Map<string | null, string>(named.map(({ id, name }) => [id, name]));
  return {
    all,
    rooms: all.rooms.filter((room) => !room.archived),
    eventTypes: all.eventTypes.filter((type) => !type.archived),
    tags: all.tags,
    staff: all.staff.filter((member) => member.status !== "disabled"),
    nameOf: (id) => names.get(id) ?? "",
  };
});

const nothingYet: Setup = { rooms: [], eventTypes: [], tags: [], staff: [] };

/** The rooms, event types, tags and staff in use. Staff screens open only once these have loaded. */
export function useSetup(): SetupView {
  return viewOf(useSetupQuery().data ?? nothingYet);
}
