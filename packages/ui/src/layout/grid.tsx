import { Children, isValidElement, useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { useIsWide } from "../basics/palette";

export interface GridProps {
  /** The narrowest that a cell may be. */
  cellWidth?: number;
  mostColumns?: number;
  children: ReactNode;
}

/** As many equal columns as fit: one on a phone. */
export function Grid({ cellWidth = 300, mostColumns = 2, children }: GridProps): ReactElement {
  const [fittingColumns, setFittingColumns] = useState(useIsWide() ? mostColumns : 1);
  const columns = Math.min(mostColumns, fittingColumns);
  return (
    <View
      className="-m-1.5 flex-row flex-wrap"
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0) setFittingColumns(Math.max(1, Math.floor(layout.width / cellWidth)));
      }}
    >
      {Children.toArray(children).map((cell, index) => (
        <View
          key={isValidElement(cell) ? cell.key : index}
          className="p-1.5"
          style={{ width: `${99.99 / columns}%` }}
        >
          {cell}
        </View>
      ))}
    </View>
  );
}
