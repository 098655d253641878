import { clsx } from "clsx";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "../basics/text";
import { Touchable } from "../basics/touchable";
import { useAction } from "../controls/use-action";
import { FieldError, type ValueProps } from "./field";

/** The whole row is the switch, which is easier to hit with a child on one hip. */
export function SwitchField({
  label,
  hint,
  error,
  className,
  value,
  onChange,
}: ValueProps<boolean>): ReactElement {
  const { run } = useAction(onChange);
  return (
    <View className={clsx("gap-1.5", className)}>
      <Touchable
        role="switch"
        aria-label={label}
        aria-checked={value === true}
        onPress={() => run(!value)}
        className="min-h-11 flex-row items-center gap-3 rounded-field px-1"
      >
        <View className="flex-1">
          <Text variant="strong">{label}</Text>
          {hint ? <Text variant="small">{hint}</Text> : null}
        </View>
        <View
          className={clsx(
            "h-8 w-[52px] justify-center rounded-full border-2 px-0.5",
            value ? "items-end border-clay bg-clay" : "items-start border-edge bg-well",
          )}
        >
          <View className={clsx("h-6 w-6 rounded-full", value ? "bg-on-clay" : "bg-edge")} />
        </View>
      </Touchable>
      <FieldError message={error} />
    </View>
  );
}
