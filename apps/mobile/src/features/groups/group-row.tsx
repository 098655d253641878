import type { GroupView } from "@lambkin/api";
import { counted } from "@lambkin/domain";
import { Avatar, Badge, Card, Text } from "@lambkin/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import { getGroupAppearance } from "./group-appearance";
import { formatGroupSummary } from "./group-words";

export interface GroupRowProps {
  group: GroupView;
  isSelected: boolean;
  onPress: () => void;
}

export function GroupRow({ group, isSelected, onPress }: GroupRowProps): ReactElement {
  const { icon, tone } = getGroupAppearance(group);
  return (
    <Card highlighted={isSelected} onPress={onPress} className="flex-row items-center gap-3">
      <Avatar icon={icon} tone={tone} size="large" />
      <View className="flex-1 items-start gap-0.5">
        <Text variant="heading" className="max-w-full">
          {group.name}
        </Text>
        <Text variant="small">{formatGroupSummary(group)}</Text>
        {group.checklist.length > 0 && (
          <Badge icon="checkmark-done" label={counted(group.checklist.length, "checklist item")} />
        )}
      </View>
    </Card>
  );
}
