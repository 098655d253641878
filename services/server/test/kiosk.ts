import { randomUUID as uuid } from "node:crypto";
import { clientFor } from "./client";

export async function pairKiosk(site, ministry, fields = {}) {
  const { id, token } = await ministry.admin.addKiosk({ name: "Lobby", ...fields });
  return { id, ...clientFor(site.url, token) };
}

/** What a kiosk sends when a family confirms. */
export const kioskCheckIn = (event, kids, { roomId = event.roomIds[0], ...fields } = {}) => ({
  id: uuid(),
  eventId: event.id,
  kids: kids.map(({ id, first, last }) => ({
    personId: id,
    kidName: `${first} ${last}`,
    roomId,
    roomName: "Room A",
  })),
  ...fields,
});
