import { Text } from "@lambkin/ui";
import type { ReactElement } from "react";
import { View } from "react-native";

export interface TextBubbleProps {
  body: string;
  /** It didn't go. */
  faded?: boolean;
}

/** A text as a messaging app shows it. */
export function TextBubble({ body, faded }: TextBubbleProps): ReactElement {
  return (
    <View className={`ml-14 rounded-field rounded-br px-3.5 py-2.5 ${faded ? "bg-well" : "bg-meadow-wash"}`}>
      <Text selectable>{body}</Text>
    </View>
  );
}
