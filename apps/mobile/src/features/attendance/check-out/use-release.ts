import { useCheckOutMutation, useRefusedPickupMutation } from "@lambkin/api";
import { collectorName, type Person, type Room } from "@lambkin/contract";
import { newId } from "@lambkin/device";
import {
  gravestVerdict,
  joinWithAnd,
  releaseVerdict,
  suggestRoom,
  type Collector,
  type Instant,
  type PickupLists,
  type ReleaseVerdict,
} from "@lambkin/domain";
import { useState } from "react";
import { pickupListsFor } from "../contacts";
import { isIn, stayOf, type KidStay, type Roster } from "../roster";
import type { Claim } from "./use-claim";

export interface Claimed {
  kid: Person;
  /** Empty where this device knows of no check-in that is still open. */
  stay?: KidStay;
  /** Set where the kid was already checked out. */
  checkoutAt?: Instant | null;
  lists: PickupLists;
  leaving: boolean;
}

export interface ReleaseStep {
  claimed: Claimed[];
  leavers: Claimed[];
  names: string;
  needsAdult: boolean;
  adult?: Collector;
  /** The adult was picked from those who must not collect. */
  turningAway: boolean;
  setAdult: (adult: Collector | undefined) => void;
  /** Why the last try released nobody. */
  refusal?: string;
  /** Resolves to whether the kids may go. */
  release: () => Promise<boolean>;
  reset: () => void;
}

function refusalFor(verdict: ReleaseVerdict, adult?: Collector): string {
  if (verdict === "barred") return `Do not release. ${adult?.name} must not collect. Get an admin now.`;
  if (verdict === "mismatch") return "That code was already used or replaced. Nobody was released.";
  return "Say who is collecting.";
}

/** The second half of a check-out: whether these kids may go with this adult. It follows the live lists. */
export function useRelease(roster: Roster, room: Room | undefined, claim: Claim | undefined): ReleaseStep {
  const { event, directory, rooms } = roster;
  const checkOut = useCheckOutMutation();
  const recordRefusal = useRefusedPickupMutation();
  const [adult, setAdult] = useState<Collector>();
  const [refusal, setRefusal] = useState<string>();
  const [serverDoubts, setServerDoubts] = useState(false);

  const { kidIds = [], leavingIds = [], claimCode } = claim ?? {};
  const claimed = kidIds.flatMap((id): Claimed[] => {
    const [kid, stay] = [directory.personById.get(id), stayOf(roster, id)];
    if (!kid) return [];
    const status = stay && isIn(stay) ? { stay } : { checkoutAt: stay?.checkoutAt };
    return [{ ...status, kid, lists: pickupListsFor(directory, kid), leaving: leavingIds.includes(id) }];
  });
  const leavers = claimed.filter(({ leaving }) => leaving);
  const verdictOf = ({ stay, lists }: Claimed, named?: Collector): ReleaseVerdict =>
    releaseVerdict(stay, lists, { claimCode, adult: named });
  const own = gravestVerdict(leavers.map((leaver) => verdictOf(leaver, adult)));

  async function askServer(): Promise<ReleaseVerdict> {
    const kids = leavers.map(({ kid, stay }) => ({
      personId: kid.id,
      checkInId: stay?.checkInId,
      roomId: stay?.roomId ?? (room ?? suggestRoom(kid, rooms, event.date) ?? rooms[0])?.id ?? "",
    }));
    const delivery = await checkOut({ id: newId(), eventId: event.id, kids, claimCode, adult });
    const verdict = delivery.sent ? delivery.answer.verdict : "released";
    setServerDoubts(verdict !== "released");
    return verdict;
  }

  async function release(): Promise<boolean> {
    const complaint = adult && collectorName.safeParse(adult.name).error?.issues[0]?.message;
    setRefusal(complaint);
    if (complaint) return false;

    const verdict = own === "released" ? await askServer() : own;
    if (verdict !== "released") setRefusal(refusalFor(verdict, adult));
    if (own === "barred") {
      const personIds = leavers
        .filter((each) => verdictOf(each, adult) === "barred")
        .map(({ kid }) => kid.id);
      await recordRefusal({ kind: "barred_adult", eventId: event.id, personIds, adultName: adult?.name });
    }
    return verdict === "released";
  }

  function choose(next: Collector | undefined): void {
    setAdult(next);
    setRefusal(undefined);
  }

  return {
    ...{ claimed, leavers, adult, refusal, release, setAdult: choose },
    names: joinWithAnd(leavers.map(({ kid }) => kid.first)),
    needsAdult: serverDoubts || leavers.some((leaver) => verdictOf(leaver) !== "released"),
    turningAway: adult?.id !== undefined && own === "barred",
    reset() {
      choose(undefined);
      setServerDoubts(false);
    },
  };
}
