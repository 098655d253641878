import { useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { useIsWide } from "../basics/palette";
import { SetCoveredContext } from "../overlays/overlay";
import { GoBackContext } from "./page-frame";

export interface SplitViewProps {
  list: ReactNode;
  /** Shown only on a wide screen. On a phone the list pushes the detail as its own screen. */
  detail: ReactNode;
}

export function SplitView({ list, detail }: SplitViewProps): ReactElement {
  // Rotating a tablet must not unmount `detail` while it has a form open in a sheet.
  const [hasOpenSheet, setHasOpenSheet] = useState(false);
  const split = (useIsWide() || hasOpenSheet) && Boolean(detail);
  return (
    <View className="flex-1 flex-row bg-page">
      <View
        className={split ? "w-[42%] min-w-[330px] max-w-[420px] border-r border-line" : "flex-1 border-line"}
      >
        {list}
      </View>
      {split && (
        <View className="flex-1">
          <GoBackContext value={undefined}>
            <SetCoveredContext value={setHasOpenSheet}>{detail}</SetCoveredContext>
          </GoBackContext>
        </View>
      )}
    </View>
  );
}
