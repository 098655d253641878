import { clsx } from "clsx";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "../basics/icon";

/** The look of a checkbox or radio. The row around it is the control. */
export function Tick({ checked }: { checked: boolean }): ReactElement {
  return (
    <View
      className={clsx(
        "h-7 w-7 items-center justify-center rounded-full border-2",
        checked ? "border-clay bg-clay" : "border-edge bg-transparent",
      )}
    >
      {checked && <Icon name="checkmark" color="on-clay" size={18} />}
    </View>
  );
}
