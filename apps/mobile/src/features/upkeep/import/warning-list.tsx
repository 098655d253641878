import type { ImportWarning } from "@lambkin/contract";
import { Badge, List, Text, type ListProps } from "@lambkin/ui";
import type { ReactElement } from "react";
import { View } from "react-native";

export interface WarningListProps extends Pick<ListProps<ImportWarning>, "before" | "column"> {
  warnings: readonly ImportWarning[];
}

export function WarningList({ warnings, ...list }: WarningListProps): ReactElement {
  return (
    <List
      {...list}
      joined
      items={warnings}
      keyOf={({ row, message }) => `${row} ${message}`}
      renderItem={({ row, message }) => (
        <View className="flex-row items-start gap-3 py-3">
          <Badge tone="honey" label={`Row ${row}`} />
          <Text variant="small" color="ink" className="flex-1 pt-0.5">
            {message}
          </Text>
        </View>
      )}
    />
  );
}
