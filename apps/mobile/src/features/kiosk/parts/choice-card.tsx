import { Avatar, Card, Icon, Text, type IconName, type TextVariant } from "@lambkin/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useKioskScale } from "./use-kiosk-scale";

export interface ChoiceCardProps {
  title: string;
  titleVariant?: TextVariant;
  detail: string;
  /** In place of the title's initial. */
  icon?: IconName;
  onPress: () => void;
}

export function ChoiceCard({ title, titleVariant, detail, icon, onPress }: ChoiceCardProps): ReactElement {
  const { roomy, text } = useKioskScale();
  return (
    <Card onPress={onPress} className="grow flex-row items-center gap-4">
      <Avatar name={title.split(" ")[0]} icon={icon} size={roomy ? "hero" : "large"} />
      <View className="flex-1">
        <Text variant={titleVariant ?? (roomy ? "title" : "heading")}>{title}</Text>
        <Text variant={text.body} color="soft">
          {detail}
        </Text>
      </View>
      <Icon name="chevron-forward" color="soft" />
    </Card>
  );
}
