import { useSetup } from "@lambkin/api";
import type { MinistryEvent } from "@lambkin/contract";
import { Text, tones } from "@lambkin/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useTypeTone } from "./use-type-tone";

/** Names the colours of a month that has more than one event type. */
export function EventTypeLegend({ events }: { events: readonly MinistryEvent[] }): ReactNode {
  const getTone = useTypeTone();
  const eventTypes = useSetup().all.eventTypes.filter(({ id }) =>
    events.some(({ eventTypeId }) => eventTypeId === id),
  );
  if (eventTypes.length < 2) return null;
  return (
    <View
      aria-hidden
      className="mx-3 mt-1 flex-row flex-wrap justify-center gap-x-4 gap-y-1 border-t border-line pb-0.5 pt-2 wide:mx-0"
    >
      {eventTypes.map(({ id, name }) => (
        <View key={id} className="max-w-full flex-row items-center gap-1.5">
          <View className={`h-2 w-2 rounded-full bg-${tones[getTone(id)].ink}`} />
          <Text variant="tiny" color="soft" numberOfLines={1} className="shrink">
            {name}
          </Text>
        </View>
      ))}
    </View>
  );
}
