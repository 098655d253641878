import { clsx } from "clsx";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "../basics/text";
import { Touchable } from "../basics/touchable";
import type { Option } from "./option";

export interface SegmentedProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segmented<Value>({ options, value, onChange }: SegmentedProps<Value>): ReactElement {
  return (
    <View role="tablist" className="flex-row rounded-full bg-well p-1">
      {options.map((option) => (
        <Touchable
          key={option.label}
          role="tab"
          aria-selected={option.value === value}
          onPress={() => onChange(option.value)}
          className={clsx(
            "min-h-11 flex-1 items-center justify-center rounded-full px-2",
            option.value === value ? "bg-card" : "bg-well",
          )}
        >
          <Text variant="smallStrong" color={option.value === value ? "ink" : "soft"} className="text-center">
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
