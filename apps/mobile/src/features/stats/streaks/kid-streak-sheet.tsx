import { streaksByKid, useSetup } from "@lambkin/api";
import type { Person, StreakReport } from "@lambkin/contract";
import { formatRange, fullName, marksOf } from "@lambkin/domain";
import { Button, List, Sheet, Text } from "@lambkin/ui";
import { zip } from "es-toolkit";
import { useState, type ReactNode } from "react";
import { useClock } from "../../../components/use-clock";
import { useNavigator } from "../../../navigation/screens";
import { dotsOf } from "./dots";
import { GatheringRow } from "./gathering-row";
import { gatheringsInRange } from "./listing";
import { StreakSummary } from "./streak-summary";

export interface KidStreakSheetProps {
  kid: Person;
  report: StreakReport;
  /** Offers the way to the kid's own page. */
  linked?: boolean;
  onClose: () => void;
}

/** Every gathering behind a kid's figures, newest first, each of which can be put right. */
export function KidStreakSheet({ kid, report, linked, onClose }: KidStreakSheetProps): ReactNode {
  const { today } = useClock();
  const { nameOf } = useSetup();
  const navigator = useNavigator();
  const [correctingId, setCorrectingId] = useState<string>();
  const streak = streaksByKid(report).get(kid.id);
  if (!streak) return null;

  const gatherings = gatheringsInRange(report);
  const rows = zip(gatherings, dotsOf(marksOf(streak.presence, gatherings)))
    .map(([gathering, dot]) => ({ id: gathering.events.map(({ id }) => id).join(), gathering, dot }))
    .reverse();

  function openProfile(): void {
    onClose();
    navigator.navigate("Person", { personId: kid.id });
  }

  function openEvent(eventId: string): void {
    onClose();
    navigator.navigate("Event", { eventId });
  }

  return (
    <Sheet
      fill
      title={fullName(kid)}
      footer={
        linked && <Button variant="quiet" icon="person-outline" label="Open profile" onPress={openProfile} />
      }
      onClose={onClose}
    >
      <List
        joined
        before={
          <>
            <StreakSummary kid={kid} streak={streak} today={today} />
            <Text
              variant="caps"
              className="-mb-1 pt-1"
            >{`${nameOf(report.eventTypeId)} · ${formatRange(report, today)}`}</Text>
          </>
        }
        items={rows}
        keyOf={({ id }) => id}
        renderItem={({ id, gathering, dot }) => (
          <GatheringRow
            {...{ kid, gathering, dot, today }}
            presence={streak.presence}
            correcting={id === correctingId}
            onCorrecting={(on) => setCorrectingId(on ? id : undefined)}
            onOpenEvent={openEvent}
          />
        )}
      />
    </Sheet>
  );
}
