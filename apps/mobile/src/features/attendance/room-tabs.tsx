import type { Room } from "@lambkin/contract";
import { Chip, ChipRow } from "@lambkin/ui";
import type { ReactElement } from "react";
import { View } from "react-native";

export interface RoomTabsProps {
  rooms: readonly Room[];
  room?: Room;
  withoutAll?: boolean;
  onChange: (roomId: string | undefined) => void;
}

/** The room that a screen's `roomId` stands for. An event with one room has no "All rooms". */
export function chosenRoom(rooms: readonly Room[], roomId?: string): Room | undefined {
  return rooms.find((room) => room.id === roomId || rooms.length === 1);
}

export function RoomTabs({ rooms, room, withoutAll, onChange }: RoomTabsProps): ReactElement {
  const tabs = rooms.length > 1 && !withoutAll ? [undefined, ...rooms] : rooms;
  const selectedIndex = tabs.findIndex((tab) => tab?.id === room?.id);
  return (
    <View role="tablist" aria-label="Rooms">
      <ChipRow selectedIndex={selectedIndex}>
        {tabs.map((tab, index) => (
          <Chip
            key={tab?.id ?? "all"}
            role="tab"
            label={tab?.name ?? "All rooms"}
            selected={index === selectedIndex}
            onPress={() => onChange(tab?.id)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
