import { Button } from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { MarkedText } from "./marked-text";

/** A body of this length exceeds `collapsedLineCount` lines in the widest card. */
const minCollapsibleLength = 600;
const collapsedLineCount = 6;

/** A long body is collapsed, except during a search, whose match may be in the hidden part. */
export function MomentBody({ body, terms }: { body: string; terms: readonly string[] }): ReactElement {
  // Not a boolean, because the list recycles this component, with its state, for other moments.
  const [expandedBody, setExpandedBody] = useState<string>();
  const isCollapsed = body.length >= minCollapsibleLength && terms.length === 0 && expandedBody !== body;
  return (
    <View className="grow">
      <MarkedText
        selectable={!isCollapsed}
        numberOfLines={isCollapsed ? collapsedLineCount : undefined}
        text={body}
        terms={terms}
      />
      {isCollapsed && (
        <Button
          variant="quiet"
          size="small"
          label="Read more"
          className="mt-2 self-start"
          onPress={() => setExpandedBody(body)}
        />
      )}
    </View>
  );
}
