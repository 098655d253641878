import { useSetup } from "@lambkin/api";
import { streakKinds } from "@lambkin/domain";
import { Page, Segmented } from "@lambkin/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { ScreenProps } from "../../navigation/screens";
import { NoEvents } from "./no-events";
import { StreaksTab } from "./streaks/streaks-tab";
import { TrendsTab } from "./trends/trends-tab";
import { useStatsChoices } from "./use-stats-choices";

const tabOptions = [
  { value: "trends", label: "Trends" },
  { value: "streaks", label: "Streaks" },
];

/** What a link asks for comes before what is remembered. */
export function StatsScreen({ route: { params }, navigation }: ScreenProps<"Stats">): ReactElement {
  const { eventTypes, all } = useSetup();
  const [choices, choose] = useStatsChoices();
  const tab = (params?.tab ?? choices.tab) === "trends" ? "trends" : "streaks";
  const askedTypeId = params?.eventTypeId ?? choices.streakTypeId;
  const eventType = all.eventTypes.find(({ id }) => id === askedTypeId) ?? eventTypes[0] ?? all.eventTypes[0];

  function chooseTab(chosen: string): void {
    choose({ tab: chosen });
    navigation.setParams({ tab: chosen });
  }

  function chooseType(eventTypeId: string): void {
    choose({ streakTypeId: eventTypeId });
    navigation.setParams({ eventTypeId: undefined });
  }

  if (!eventType) {
    return (
      <Page title="Stats">
        <NoEvents title="Nothing to count yet" message="Streaks and trends begin with your first event." />
      </Page>
    );
  }
  const tabs = (
    <View className="wide:w-96">
      <Segmented options={tabOptions} value={tab} onChange={chooseTab} />
    </View>
  );
  if (tab === "trends") return <TrendsTab tabs={tabs} />;
  return (
    <StreaksTab
      tabs={tabs}
      eventType={eventType}
      onEventType={chooseType}
      kind={streakKinds.find((kind) => kind === params?.show)}
      onKind={(show) => navigation.setParams({ show })}
    />
  );
}
