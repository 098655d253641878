import { useDirectoryQuery, useDriftingQuery, useSetup } from "@lambkin/api";
import type { StreakReport } from "@lambkin/contract";
import { alphabetical, counted, fullName, joinWithAnd, streakTests } from "@lambkin/domain";
import { Card, Icon, Text } from "@lambkin/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useOpenTab } from "../../../navigation/screens";
import { usualRange, useStatsChoices } from "../use-stats-choices";
import { everyKid, rankKids } from "./listing";

const mostNamed = 3;

function DriftingCard({ report }: { report: StreakReport }): ReactNode {
  const { nameOf } = useSetup();
  const openTab = useOpenTab();
  const [{ countings }, choose] = useStatsChoices();
  const directory = useDirectoryQuery().data;
  const driftingKids = report.items
    .filter(streakTests.drifting)
    .flatMap(({ personId }) => directory?.personById.get(personId) ?? [])
    .filter((kid) => !kid.archived);
  const kids = rankKids(alphabetical(driftingKids, fullName), report, "name");
  if (kids.length === 0) return null;

  const { eventTypeId } = report;
  const names = kids.map(({ kid }) => kid.first);
  const named =
    names.length > mostNamed
      ? [...names.slice(0, mostNamed - 1), `${names.length - mostNamed + 1} others`]
      : names;
  const misses = kids.map(({ streak }) => streak.driftingFor);
  const missed = `${Math.min(...misses)}${new Set(misses).size > 1 ? " or more" : ""}`;

  function open(): void {
    // Whatever Streaks was last set to, it must now list just these kids.
    choose({ range: usualRange, filter: everyKid, countings: { ...countings, [eventTypeId]: undefined } });
    openTab("Stats", { tab: "streaks", show: "drifting", eventTypeId });
  }

  return (
    <Card tone="clay" className="flex-row items-center gap-3" onPress={open}>
      <View className="flex-1 gap-0.5">
        <Text variant="strong" color="clay-deep">
          {`${counted(kids.length, "kid is", "kids are")} drifting from ${nameOf(eventTypeId)}`}
        </Text>
        <Text variant="small" color="clay-deep">
          {`${joinWithAnd(named)} missed the last ${missed}. Let their parents know you noticed.`}
        </Text>
      </View>
      <Icon name="chevron-forward" color="clay-deep" size={20} />
    </Card>
  );
}

/** For Home: a card for each event type that regulars have stopped coming to. */
export function DriftingPrompt(): ReactNode {
  return useDriftingQuery().data?.map((report) => <DriftingCard key={report.eventTypeId} report={report} />);
}
