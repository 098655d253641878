import { useCheckInMutation } from "@lambkin/api";
import type { Person, Room } from "@lambkin/contract";
import { newId } from "@lambkin/device";
import { useRef, useState } from "react";
import type { KidStay, Roster } from "../roster";
import { useUndo } from "./use-undo";
import { withSpaceIn } from "./with-space";

/** A check-in made while the roll has been open. Only these ever show their code. */
export interface RollTick {
  kid: Person;
  checkInId: string;
  claimCode: string | null;
}

type RequestedTick = Omit<RollTick, "claimCode">;

interface Roll {
  latest?: RollTick;
  tickOf: (stay: KidStay) => RollTick | undefined;
  tick: (kid: Person, room: Room) => Promise<void>;
  untick: (stay: KidStay) => Promise<unknown>;
}

/** Siblings ticked in one sitting join one check-in, so that their parent carries one claim tag. */
function chooseCheckInId(kid: Person, ticks: readonly RequestedTick[]): string {
  const shared = ticks.findLast((tick) => tick.kid.familyId === kid.familyId)?.checkInId;
  // A check-in admits each kid only once, so one who was unticked needs another.
  const spent = ticks.some((tick) => tick.checkInId === shared && tick.kid.id === kid.id);
  return shared && !spent ? shared : newId();
}

export function useRoll(roster: Roster): Roll {
  const checkIn = useCheckInMutation();
  const undo = useUndo(roster);
  const [ticks, setTicks] = useState<RollTick[]>([]);
  // Includes requests in flight, so that a sibling who is tapped before the response still shares its code.
  const requestedTicks = useRef<RequestedTick[]>([]);
  const tickOf: Roll["tickOf"] = (stay) => ticks.find((tick) => tick.checkInId === stay.checkInId);

  return {
    tickOf,
    latest: ticks.find((tick) => tick.checkInId === ticks.at(-1)?.checkInId),
    untick: (stay) => undo(stay, tickOf(stay) !== undefined),
    async tick(kid, room) {
      const id = chooseCheckInId(kid, requestedTicks.current);
      requestedTicks.current.push({ kid, checkInId: id });
      const kids = [{ personId: kid.id, roomId: room.id }];
      const delivery = await withSpaceIn(roster, room, kid, (overrideCapacity) =>
        checkIn({
          id,
          eventId: roster.event.id,
          kids,
          overrideCapacity,
          withoutCode: roster.stage === "past",
        }),
      );
      const claimCode = delivery?.sent ? delivery.answer.claimCode : null;
      if (delivery) setTicks((before) => [...before, { kid, checkInId: id, claimCode }]);
    },
  };
}
