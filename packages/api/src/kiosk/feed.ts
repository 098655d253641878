import type { KioskPlan, KioskTurnout } from "@lambkin/contract";
import { dateIn, getCheckInIdPrefix, guestOnRoster, type RosterFamily } from "@lambkin/domain";
import { isEqual, unionBy } from "es-toolkit";
import { useEffect } from "react";
import { allOf, defineRead, partOf, useRead, useStanding, withAdded, type Read } from "../core";
import { catchUp, type Copy } from "../families";
import { useKioskSession } from "./lock";

const rosterRead = defineRead<"syncRoster", Copy<RosterFamily>>("syncRoster", {
  live: true,
  load: (line, _input, copy) => catchUp((since) => line.call("syncRoster", { since }), copy),
  pending: {
    kioskCheckIn: (copy, { guest }, { queuedAt, timezone }) =>
      guest
        ? { ...copy, items: withAdded(copy.items, guestOnRoster(guest, dateIn(timezone, queuedAt))) }
        : copy,
  },
});

const planRead = defineRead("getKioskPlan", { live: true });

const turnoutRead = defineRead("getKioskTurnout", {
  live: true,
  pending: {
    kioskCheckIn: ({ present, spentCodes }, { id, eventId, kids, claimCode = null }) => ({
      present: unionBy(
        present,
        kids.map(({ personId, roomId }) => ({
          eventId,
          personId,
          roomId,
          checkInIdPrefix: getCheckInIdPrefix(id),
        })),
        (row) => row.eventId + row.personId,
      ),
      spentCodes: unionBy(spentCodes, [{ eventId, claimCode }], (row) => row.eventId + row.claimCode),
    }),
  },
});

/** All that a locked kiosk knows, with its own unsent check-ins counted in. */
export interface KioskFeed extends KioskPlan, KioskTurnout {
  families: RosterFamily[];
}

const reportEveryMs = 60_000;

export function useKioskFeedQuery(): Read<KioskFeed> {
  const { client, workspace } = useStanding();
  const session = useKioskSession();
  const plan = useRead(planRead, {});
  const ministry = plan.data?.ministry;

  // A quiet kiosk still tells admins that it is there, and moves its calendar along.
  useEffect(() => {
    const timer = setInterval(() => workspace.reads.refresh({ topics: ["events"] }), reportEveryMs);
    return () => clearInterval(timer);
  }, [workspace]);

  useEffect(() => {
    if (ministry && !isEqual(ministry, session.ministry)) void client.update({ ...session, ministry });
  }, [client, ministry, session]);

  const parts = allOf({ plan, roster: useRead(rosterRead, {}), turnout: useRead(turnoutRead, {}) });
  return partOf(parts, (all) => ({ ...all.plan, ...all.turnout, families: all.roster.items }));
}
