import { Text } from "@lambkin/ui";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

export interface FactProps {
  label: string;
  value: string | null;
  /** In lighter type after the value. */
  detail?: string | null;
  /** Buttons that act on it. */
  children?: ReactNode;
}

/** One labelled field of a record, as a row of a card. */
export function Fact({ label, value, detail, children }: FactProps): ReactElement {
  return (
    <View role="group" aria-label={label} className="flex-row items-center gap-2 py-2.5">
      <View className="flex-1 gap-0.5">
        <Text variant="caps">{label}</Text>
        <View className="flex-row flex-wrap gap-x-1.5">
          {value ? (
            <Text selectable variant="strong" className="max-w-full">
              {value}
            </Text>
          ) : null}
          {detail || !value ? <Text color="soft">{detail ?? "None on record"}</Text> : null}
        </View>
      </View>
      {children}
    </View>
  );
}
