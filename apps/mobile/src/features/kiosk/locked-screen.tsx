import { useKioskFeedQuery, useKioskSession } from "@lambkin/api";
import { kioskSchedule } from "@lambkin/domain";
import { Loaded } from "@lambkin/ui";
import { useEffect, type ReactElement } from "react";
import { useClock } from "../../components/use-clock";
import { CurrentStep } from "./flow/current-step";
import { RevokedNotice } from "./flow/notices";
import { LeaderSheet } from "./leader/leader-sheet";
import { KioskFrame } from "./parts/kiosk-frame";
import { useHeldOpen } from "./parts/use-held-open";
import { startOver, useVisit } from "./visit";

function PairedKiosk(): ReactElement {
  const query = useKioskFeedQuery();
  const schedule = kioskSchedule(query.data?.events ?? [], useKioskSession().event, useClock(10_000));
  const { number, leaderIn } = useVisit();
  useEffect(() => startOver, []);

  return (
    <KioskFrame events={schedule.open} onLeader={() => useVisit.setState({ leaderIn: true })}>
      <Loaded query={query}>{(feed) => <CurrentStep key={number} feed={feed} {...schedule} />}</Loaded>
      {leaderIn && (
        <LeaderSheet
          feed={query.data}
          open={schedule.open}
          onClose={() => useVisit.setState({ leaderIn: false })}
        />
      )}
    </KioskFrame>
  );
}

export function LockedScreen(): ReactElement {
  useHeldOpen();
  if (!useKioskSession().revoked) return <PairedKiosk />;
  return (
    <KioskFrame events={[]}>
      <RevokedNotice />
    </KioskFrame>
  );
}
