import { Badge, Button, Card, Meter, Text } from "@lambkin/ui";
import type { ReactElement } from "react";
import { View } from "react-native";

export interface Tally {
  foundCount: number;
  totalCount: number;
}

export interface RollCallProgressProps extends Tally {
  missingOnly: boolean;
  onToggleFilter: () => void;
}

export function RollCallProgress({
  foundCount,
  totalCount,
  missingOnly,
  onToggleFilter,
}: RollCallProgressProps): ReactElement {
  const complete = foundCount === totalCount;
  return (
    <Card tone={complete ? "meadow" : undefined} className="gap-2">
      <View className="min-h-11 flex-row items-center gap-3">
        <View role="status" className="flex-1">
          <Text variant="strong" color={complete ? "meadow" : "ink"}>
            {complete ? `All ${totalCount} accounted for` : `${totalCount - foundCount} to find`}
          </Text>
          {!complete && <Text variant="small">{`${foundCount} of ${totalCount} accounted for`}</Text>}
        </View>
        {foundCount > 0 && !complete && (
          <Button
            variant="quiet"
            size="small"
            label={missingOnly ? "Show all" : "Who's left?"}
            onPress={onToggleFilter}
          />
        )}
      </View>
      <Meter value={foundCount} of={totalCount} />
    </Card>
  );
}

export function RoomHeading({ name, foundCount, totalCount }: Tally & { name: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-3 pb-2 pt-4">
      <Text role="heading" aria-level={2} variant="heading" className="flex-1">
        {name}
      </Text>
      <Badge tone={foundCount === totalCount ? "meadow" : "honey"} label={`${foundCount} of ${totalCount}`} />
    </View>
  );
}
