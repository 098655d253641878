import { formatDate, timeIn } from "@lambkin/domain";
import { EmptyState, IconButton, Page, useIsWide } from "@lambkin/ui";
import type { ReactElement } from "react";
import { useClock } from "../../components/use-clock";
import type { ScreenProps } from "../../navigation/screens";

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
      <EmptyState title="Welcome to Lambkin" message="Start with your rooms, in Settings." />
    </Page>
  );
}
