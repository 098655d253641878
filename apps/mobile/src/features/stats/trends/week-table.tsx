import { formatDate } from "@lambkin/domain";
import { Text } from "@lambkin/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { TrendPoint } from "./lines";

const figureColumn = "w-[28%] text-right";

export function WeekHeadings(): ReactElement {
  return (
    <View className="-mb-1 flex-row px-4 pt-2">
      <Text variant="caps" className="flex-1">
        Week of
      </Text>
      <Text variant="caps" className={figureColumn}>
        Kids
      </Text>
      <Text variant="caps" className={figureColumn}>
        Before
      </Text>
    </View>
  );
}

export function WeekRow({ point: { week, ended, kids, before } }: { point: TrendPoint }): ReactElement {
  const day = formatDate(week, "withYear");
  const gap = ended ? "No event" : "Not yet";
  return (
    <View role="group" aria-label={`Week of ${day}`} className="flex-row items-center py-3">
      <Text className="flex-1">{day}</Text>
      <Text variant={kids === undefined ? "small" : "strong"} className={figureColumn}>
        {kids === undefined ? gap : `${kids}${ended ? "" : " so far"}`}
      </Text>
      <Text variant={before === undefined ? "small" : "body"} color="soft" className={figureColumn}>
        {before ?? "No event"}
      </Text>
    </View>
  );
}
