import { Button, EmptyState, type EmptyStateProps } from "@lambkin/ui";
import type { ReactElement } from "react";
import { useOpenTab } from "../../navigation/screens";

export function NoEvents(words: EmptyStateProps): ReactElement {
  const openTab = useOpenTab();
  return (
    <EmptyState {...words}>
      <Button
        variant="quiet"
        icon="calendar-outline"
        label="Open the calendar"
        onPress={() => openTab("Events")}
      />
    </EmptyState>
  );
}

export function NoEventsInRange(): ReactElement {
  return (
    <NoEvents
      icon="calendar-clear-outline"
      title="No events in this range"
      message="Try a longer range, or another event type."
    />
  );
}
