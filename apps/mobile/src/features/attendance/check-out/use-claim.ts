import { explainFailure, useMinistry, useRefusedPickupMutation } from "@lambkin/api";
import type { Room } from "@lambkin/contract";
import { formatTime } from "@lambkin/domain";
import { toast } from "@lambkin/ui";
import { useState } from "react";
import { inRoom, isIn, stayOf, type Roster } from "../roster";

/** The kids that an adult has come for. */
export interface Claim {
  kidIds: string[];
  /** Those who are leaving by this door. Siblings in other rooms are collected there. */
  leavingIds: string[];
  claimCode?: string;
  /** The code is valid, but for no kid in the room that it was presented to. */
  otherRoomsOnly?: boolean;
}

export interface ClaimStep {
  claim?: Claim;
  /** The last code that released nobody, and why. */
  mismatch?: { claimCode: string; message: string };
  tryCode: (claimCode: string) => void;
  /** Goes on without a matching code, which means naming the adult. */
  claimByName: (kidId: string) => void;
  setClaim: (claim: Claim | undefined) => void;
  clearMismatch: () => void;
}

const claimFor = (kidId: string, claimCode?: string): Claim => ({
  kidIds: [kidId],
  leavingIds: [kidId],
  claimCode,
});

/** The first half of a check-out: from a code to the kids. With `kidId`, only that kid's code will do. */
export function useClaim(roster: Roster, room?: Room, kidId?: string): ClaimStep {
  const { timezone } = useMinistry();
  const recordRefusal = useRefusedPickupMutation();
  const asked = kidId ? stayOf(roster, kidId) : undefined;
  const [claim, setClaim] = useState(asked?.claimCodes.length === 0 ? claimFor(asked.id) : undefined);
  const [mismatch, setMismatch] = useState<ClaimStep["mismatch"]>();

  function tryCode(claimCode: string): void {
    const holders = roster.kids.filter((stay) => stay.claimCodes.includes(claimCode));
    const waiting = holders.filter(isIn);
    const kidIds = waiting.map((stay) => stay.id);
    if (kidId ? kidIds.includes(kidId) : kidIds.length > 0) {
      const here = inRoom(waiting, room).filter((stay) => !asked || stay.roomId === asked.roomId);
      setMismatch(undefined);
      return setClaim({
        kidIds,
        leavingIds: here.map((stay) => stay.id),
        claimCode,
        otherRoomsOnly: here.length === 0,
      });
    }

    const spent = holders.filter((stay) => !kidId || stay.id === kidId);
    const [gone] = spent;
    const message = gone?.checkoutAt
      ? `That tag was already used: ${gone.kid.first} was checked out at ${formatTime(gone.checkoutAt, timezone)}.`
      : `That code doesn't match ${asked ? `${asked.kid.first}'s` : "any kid here"}. Nobody was released.`;
    setMismatch({ claimCode, message });
    const personIds = kidId ? [kidId] : spent.map((stay) => stay.id);
    // Not waited for, so that on slow wifi the next try is never held up.
    recordRefusal({ kind: "mismatch", eventId: roster.event.id, roomId: room?.id, personIds }).catch(
      (error: unknown) => toast(explainFailure(error), "alarm"),
    );
  }

  function claimByName(id: string): void {
    // A code that matched nobody goes along, so that it is also recorded against the kid it was shown for.
    setClaim(claimFor(id, kidId ? undefined : mismatch?.claimCode));
    setMismatch(undefined);
  }

  return { claim, mismatch, tryCode, claimByName, setClaim, clearMismatch: () => setMismatch(undefined) };
}
