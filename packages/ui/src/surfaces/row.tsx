import type { ColorName } from "@lambkin/theme";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "../basics/icon";
import { Text } from "../basics/text";
import { Touchable } from "../basics/touchable";
import { Tick } from "../controls/tick";
import { useAction } from "../controls/use-action";

export interface RowProps {
  title: string;
  titleColor?: ColorName;
  /** Text, or anything else, under the title. */
  detail?: ReactNode;
  leading?: ReactNode;
  /** Outside the row's own press area, so it may hold buttons. Without it a row that opens shows a caret. */
  trailing?: ReactNode;
  /** Full width, under the row, such as a care note. */
  children?: ReactNode;
  onPress?: () => unknown;
  /** Makes the row a checkbox, or with `role` a radio. */
  checked?: boolean;
  role?: "radio";
}

export function Row({
  title,
  titleColor,
  detail,
  leading,
  trailing,
  children,
  onPress,
  checked,
  role,
}: RowProps): ReactElement {
  const { run } = useAction(() => onPress?.());
  const classes = "min-h-11 flex-1 flex-row items-center gap-3 rounded-field";
  const ticks = checked !== undefined;
  const main = (
    <>
      {leading}
      <View className="flex-1 gap-0.5">
        <Text variant="strong" color={titleColor}>
          {title}
        </Text>
        {typeof detail === "string" ? detail !== "" && <Text variant="small">{detail}</Text> : detail}
      </View>
      {ticks ? (
        <Tick checked={checked} />
      ) : (
        onPress && trailing === undefined && <Icon name="chevron-forward" color="soft" size={18} />
      )}
    </>
  );
  return (
    <View className="gap-2 py-2.5">
      <View className="flex-row items-center gap-2">
        {onPress ? (
          <Touchable
            role={role ?? (ticks ? "checkbox" : "button")}
            aria-checked={checked}
            onPress={run}
            className={classes}
          >
            {main}
          </Touchable>
        ) : (
          <View className={classes}>{main}</View>
        )}
        {trailing}
      </View>
      {children}
    </View>
  );
}
