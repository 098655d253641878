import { useMainStreaks } from "@lambkin/api";
import { Badge } from "@lambkin/ui";
import type { ReactNode } from "react";
import { View } from "react-native";

/** A kid's current streak at the ministry's main event type. With none it shows nothing. */
export function StreakBadge({ kidId }: { kidId: string }): ReactNode {
  const { eventType, streakOf } = useMainStreaks();
  const current = streakOf(kidId)?.current;
  if (!eventType || !current) return null;
  return (
    <View accessible role="img" aria-label={`${eventType.name} streak: ${current}`}>
      <Badge tone="clay" icon="flame" label={String(current)} />
    </View>
  );
}
