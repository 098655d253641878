import { clsx } from "clsx";
import { Children, isValidElement, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { Card, type CardProps } from "./card";

/** A card whose children are rows, with a line between each. */
export function Rows({ children, ...card }: Omit<CardProps, "onPress">): ReactElement {
  return (
    <Card {...card}>
      <View className="-my-2.5">
        {Children.toArray(children).map((row, index) => (
          <View
            key={isValidElement(row) ? row.key : index}
            className={clsx("border-line", index > 0 && "border-t")}
          >
            {row}
          </View>
        ))}
      </View>
    </Card>
  );
}

export interface RowSliceProps {
  first: boolean;
  last: boolean;
  children: ReactNode;
}

/** One row's share of such a card, for a long list that draws only what is on screen. */
export function RowSlice({ first, last, children }: RowSliceProps): ReactElement {
  return (
    // FlashList tolerates a 1 px error in a row's height, so each slice overlaps the next to hide the seam.
    <View
      className={clsx(
        "bg-card px-4",
        first && "rounded-t-card pt-1.5",
        last ? "rounded-b-card pb-1.5" : "-mb-px pb-px",
      )}
    >
      <View className={clsx("border-line", !first && "border-t")}>{children}</View>
    </View>
  );
}
