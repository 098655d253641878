import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useIsWide } from "../basics/palette";
import { GoBackContext } from "./page-frame";

export interface SplitViewProps {
  list: ReactNode;
  /** Shown only on a wide screen. On a phone the list pushes the detail as its own screen. */
  detail: ReactNode;
}

export function SplitView({ list, detail }: SplitViewProps): ReactElement {
  const split = useIsWide() && Boolean(detail);
  return (
    <View className="flex-1 flex-row bg-page">
      <View
        className={split ? "w-[42%] min-w-[330px] max-w-[420px] border-r border-line" : "flex-1 border-line"}
      >
        {list}
      </View>
      {split && (
        <View className="flex-1">
          <GoBackContext value={undefined}>{detail}</GoBackContext>
        </View>
      )}
    </View>
  );
}
