import { useKioskCheckInMutation, type KioskFeed } from "@lambkin/api";
import type { KioskEvent } from "@lambkin/contract";
import { newId } from "@lambkin/device";
import { fullName, type Guest, type RosterKid } from "@lambkin/domain";
import { pick } from "es-toolkit";
import { usePrintTags } from "../../../components/use-print-tags";
import { goTo, useVisit } from "../visit";

interface Seat {
  kid: RosterKid;
  room: { id: string; name: string };
}

/** Checks the kids in, starts printing for those admitted, and moves on without waiting for the printer. */
export function useConfirm(
  feed: KioskFeed,
  event: KioskEvent,
  guest?: Guest,
): (seats: Seat[]) => Promise<void> {
  const checkIn = useKioskCheckInMutation(feed);
  const printTags = usePrintTags();
  const overrideCapacity = useVisit((visit) => visit.overrideCapacity);

  return async (seats) => {
    const id = newId();
    const answer = await checkIn({
      ...{ id, eventId: event.id, guest, overrideCapacity },
      kids: seats.map(({ kid, room }) => ({
        personId: kid.id,
        kidName: fullName(kid),
        roomId: room.id,
        roomName: room.name,
      })),
    });
    const { claimCode } = answer;
    const kids = seats.map(({ kid, room }) => ({
      ...pick(kid, ["id", "first", "last", "allergies", "hasSpecialNeeds", "hasPickupAlert"]),
      room: room.name,
      outcome: answer.kids.find(({ personId }) => personId === kid.id)?.outcome ?? "already_checked_in",
    }));
    const admitted = kids.filter((kid) => kid.outcome === "admitted");
    const printing =
      admitted.length > 0
        ? printTags({ checkInId: id, claimCode, startsAt: event.startsAt, kids: admitted })
        : undefined;
    goTo({ name: "done", receipt: { claimCode, kids, printing } });
  };
}
