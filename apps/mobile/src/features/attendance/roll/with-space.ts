import { isRefusal } from "@lambkin/api";
import type { Person, Room } from "@lambkin/contract";
import { hasSpace } from "@lambkin/domain";
import { confirm } from "@lambkin/ui";
import { kidsIn, type Roster } from "../roster";

/** Sends a kid to a room, asking first where this device or the server finds it full. Gives nothing on a no. */
export async function withSpaceIn<Result>(
  roster: Roster,
  room: Room,
  kid: Person,
  send: (overrideCapacity: boolean) => Promise<Result>,
): Promise<Result | undefined> {
  try {
    if (roster.stage === "past" || hasSpace(room, kidsIn(roster, room))) return await send(false);
  } catch (error) {
    if (!isRefusal(error, "room_full")) throw error;
  }
  const agreed = await confirm({
    title: `${room.name} is full`,
    message: `You can still let ${kid.first} in. It goes on the event's record.`,
    yes: "Let in anyway",
  });
  return agreed ? send(true) : undefined;
}
