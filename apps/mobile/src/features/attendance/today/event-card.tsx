import { counted, formatRatio, isOver } from "@lambkin/domain";
import { Badge, Card, Loaded, Text, Touchable } from "@lambkin/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useNavigator } from "../../../navigation/screens";
import { RoomMeters } from "../room-meters";
import { kidsIn, statsOf, useRoster, type Roster } from "../roster";
import { StageBadge } from "../roster-state";

function summaryOf(roster: Roster): string {
  if (!roster.confirmedAt) return "Counts will load once you're online";
  const stats = statsOf(roster);
  const kids = counted(stats.kids, "kid") + (isOver(roster.stage) ? " attended" : "");
  return [kids, stats.staff > 0 && `${stats.staff} staff`, stats.kids > 0 && formatRatio(stats)]
    .filter(Boolean)
    .join(" · ");
}

/** Live counts for each room. Showing it also saves the rooms' lists on the device. */
export function EventCard({ eventId }: { eventId: string }): ReactElement {
  const navigator = useNavigator();
  return (
    <Loaded query={useRoster(eventId)} as="section">
      {(roster) => (
        <Card role="group" aria-label={roster.name} className="gap-1.5">
          <Touchable
            className="flex-row items-center gap-3 rounded-field"
            onPress={() => navigator.navigate("Event", { eventId })}
          >
            <View className="flex-1">
              <Text variant="heading">{roster.name}</Text>
              <Text variant="small">{summaryOf(roster)}</Text>
            </View>
            <StageBadge roster={roster} />
          </Touchable>
          <RoomMeters
            roster={roster}
            onPress={({ id: roomId }) => navigator.navigate("Room", { eventId, roomId })}
          />
          {isOver(roster.stage) && kidsIn(roster) > 0 && (
            <Badge
              tone="honey"
              icon="time"
              label={`${counted(kidsIn(roster), "kid")} not checked out`}
              className="self-start"
            />
          )}
        </Card>
      )}
    </Loaded>
  );
}
