import { formatDate, timeIn } from "@lambkin/domain";
import { IconButton, Page, useIsWide } from "@lambkin/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useClock } from "../../components/use-clock";
import type { ScreenProps } from "../../navigation/screens";
import { TodayEvents } from "../attendance";
import { ReviewPrompt } from "../families";
import { StrayCheckIns } from "../kiosk";
import { LatestMoments } from "../moments";
import { DriftingPrompt } from "../stats";
import { UnfinishedTexts } from "../texting";
import { FirstSteps } from "./first-steps";
import { Shortcuts } from "./shortcuts";

function greetingAt(time: string): string {
  if (time < "12:00") return "Good morning";
  return time < "17:00" ? "Good afternoon" : "Good evening";
}

export function HomeScreen({ navigation }: ScreenProps<"Home">): ReactElement {
  const { now, today, timezone } = useClock();
  return (
    <Page
      above={formatDate(today, "long")}
      title={greetingAt(timeIn(timezone, now))}
      actions={
        !useIsWide() && (
          <IconButton
            icon="settings-outline"
            label="Settings"
            onPress={() => navigation.navigate("Settings")}
          />
        )
      }
    >
      <View className="gap-3 wide:flex-row wide:gap-5">
        <View className="gap-3 wide:flex-1">
          <StrayCheckIns />
          <UnfinishedTexts />
          <FirstSteps>
            <TodayEvents />
          </FirstSteps>
          <Shortcuts />
        </View>
        <View className="gap-3 wide:flex-1">
          <DriftingPrompt />
          <ReviewPrompt />
          <LatestMoments />
        </View>
      </View>
    </Page>
  );
}
