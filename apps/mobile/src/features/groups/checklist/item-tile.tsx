import { Meter, Text, Touchable } from "@lambkin/ui";
import { clsx } from "clsx";
import type { ReactElement } from "react";
import { columnWidthRange } from "./grid";

export interface ItemTileProps {
  title: string;
  done: number;
  of: number;
  chosen: boolean;
  /** The grid column's width. Without it the tile is sized by `title`. */
  width?: number;
  onPress: () => void;
}

/** An item and its progress. In the grid it is the head of its column. */
export function ItemTile({ title, done, of, chosen, width, onPress }: ItemTileProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-label={`${title}: ${done} of ${of}`}
      aria-checked={chosen}
      onPress={onPress}
      style={width ? { width } : columnWidthRange}
      className={clsx(
        "gap-1 rounded-field border-2 bg-card p-2",
        chosen ? "border-clay" : "border-transparent",
      )}
    >
      <Text variant="smallStrong" numberOfLines={chosen ? undefined : 2} className="grow">
        {title}
      </Text>
      <Text variant="small">{`${done} of ${of}`}</Text>
      <Meter value={done} of={of} />
    </Touchable>
  );
}
