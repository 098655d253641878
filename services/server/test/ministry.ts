import { randomUUID as uuid } from "node:crypto";
import { clientFor } from "./client";

export const newEmail = (name = "someone") => `${name}.${uuid().slice(0, 8)}@example.org`;

export const kid = (first = "Mia", fields = {}) => ({
  id: uuid(),
  kind: "kid",
  first,
  last: "Alvarez",
  ...fields,
});
export const parent = (first = "Rosa", fields = {}) => ({ ...kid(first), kind: "parent", ...fields });

const minutesFrom = (instant, minutes) =>
  new Date(new Date(instant).getTime() + minutes * 60_000).toISOString();

/**
 * A new ministry with small factories, all through the API. Each gives back what it sent.
 * `site` is a running server: its `url`, and `signIn(email)`, which gives a token.
 */
export async function newMinistry(site, fields = {}) {
  const signIn = async (email) => clientFor(site.url, await site.signIn(email));
  const adminEmail = newEmail("hannah");
  const admin = await signIn(adminEmail);
  const ministry = await admin.createMinistry({
    ...{ name: "Grace Kids", timezone: "America/Chicago", country: "US", adminName: "Hannah Reed" },
    ...fields,
  });

  async function add(route, fields) {
    const input = { id: uuid(), ...fields };
    return { ...input, ...(await admin[route](input)) };
  }

  const addRoom = (fields = {}) => add("addRoom", { name: "Room A", ...fields });
  const addEventType = (name = "Sunday") => add("addEventType", { name });

  return {
    ...ministry,
    admin,
    adminEmail,
    signIn,
    add,
    addRoom,
    addEventType,
    addTag: (name = `Tag ${uuid().slice(0, 8)}`) => add("addTag", { name }),
    addFamily: (people = [parent(), kid()], fields = {}) => add("addFamily", { people, ...fields }),

    /** A kid in a family of their own. */
    async addKid(first = "Mia", fields = {}) {
      const family = await add("addFamily", { people: [kid(first, fields)] });
      return { ...family.people[0], familyId: family.id };
    },

    /** Unless told otherwise it starts now, lasts 90 minutes, and has a type and a room of its own. */
    async addEvent({ eventTypeId, roomIds, startsAt = new Date().toISOString(), ...fields } = {}) {
      return add("addEvent", {
        eventTypeId: eventTypeId ?? (await addEventType()).id,
        roomIds: roomIds ?? [(await addRoom()).id],
        ...{ startsAt, endsAt: minutesFrom(startsAt, 90), ...fields },
      });
    },

    checkIn: (event, kids, { roomId = event.roomIds[0], ...fields } = {}) =>
      add("checkIn", {
        eventId: event.id,
        kids: kids.map(({ id }) => ({ personId: id, roomId })),
        ...fields,
      }),

    /** Invited and signed in; `client` calls as them. */
    async addStaff(fields = {}) {
      const member = await add("addStaff", {
        name: "Sam Lee",
        email: newEmail("sam"),
        role: "staff",
        ...fields,
      });
      return { ...member, client: member.email && (await signIn(member.email)) };
    },
  };
}
