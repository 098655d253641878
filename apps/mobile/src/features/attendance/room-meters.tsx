import type { Room } from "@lambkin/contract";
import { formatRatio, hasSpace } from "@lambkin/domain";
import { Meter, Text, Touchable } from "@lambkin/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import { statsOf, type Roster } from "./roster";

export interface RoomMetersProps {
  roster: Roster;
  onPress: (room: Room) => void;
}

/** How full each room is. A room with no capacity shows its share of the event's kids. */
export function RoomMeters({ roster, onPress }: RoomMetersProps): ReactElement {
  const everyKid = statsOf(roster).kids;
  return (
    <View>
      {roster.rooms.map((room) => {
        const stats = statsOf(roster, room);
        return (
          <Touchable
            key={room.id}
            className="min-h-11 gap-1 rounded-field py-1.5"
            onPress={() => onPress(room)}
          >
            <View className="flex-row items-baseline gap-3">
              <Text variant="strong" className="flex-1">
                {room.name}
              </Text>
              {stats.kids > 0 && (
                <Text variant="small" color={stats.staff > 0 ? "soft" : "alarm"}>
                  {formatRatio(stats)}
                </Text>
              )}
              <Text variant="strong">
                {stats.kids}
                {room.capacity !== null && (
                  <Text variant="smallStrong" color="soft">{` / ${room.capacity}`}</Text>
                )}
              </Text>
            </View>
            <Meter
              value={stats.kids}
              of={room.capacity ?? everyKid}
              color={hasSpace(room, stats.kids) ? "meadow" : "clay"}
            />
          </Touchable>
        );
      })}
    </View>
  );
}
