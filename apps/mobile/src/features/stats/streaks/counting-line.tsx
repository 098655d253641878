import type { StreakReport } from "@lambkin/contract";
import { counted, type StreakCounting } from "@lambkin/domain";
import { Chip, PickSheet, Text, type Option } from "@lambkin/ui";
import { useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { useStatsChoices } from "../use-stats-choices";

const countings: Record<StreakCounting, Option<StreakCounting>> = {
  day: { value: "day", label: "By day", detail: "Coming to any service counts for that day." },
  service: {
    value: "service",
    label: "By service",
    detail: "Each service counts, so skipping one is a miss.",
  },
};

export interface CountingLineProps {
  report: StreakReport;
  listed: number;
  search: ReactNode;
}

/** Heads the list. It offers the two ways of counting only where they would differ. */
export function CountingLine({
  report: { eventTypeId, events, by },
  listed,
  search,
}: CountingLineProps): ReactElement {
  const [choices, choose] = useStatsChoices();
  const [open, setOpen] = useState(false);
  const severalADay = events.some(({ date }, position) => date === events[position - 1]?.date);
  const { label } = countings[by];
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        {severalADay ? (
          <Text variant="small">Some days have several services.</Text>
        ) : (
          <Text variant="caps">{counted(listed, "kid")}</Text>
        )}
      </View>
      {severalADay && (
        <Chip opens label={label} aria-label={`Count streaks: ${label}`} onPress={() => setOpen(true)} />
      )}
      {search}
      {open && (
        <PickSheet
          title="Count streaks"
          options={Object.values(countings)}
          value={by}
          onPick={(chosen) => choose({ countings: { ...choices.countings, [eventTypeId]: chosen } })}
          onClose={() => setOpen(false)}
        />
      )}
    </View>
  );
}
