import { clsx } from "clsx";
import type { ReactElement } from "react";
import { Icon, type IconName } from "../basics/icon";
import { Text } from "../basics/text";
import { Touchable, type TouchableProps } from "../basics/touchable";
import { useAction } from "./use-action";

export interface ChipProps extends TouchableProps {
  label: string;
  icon?: IconName;
  selected?: boolean;
  /** It opens a list of choices, and shows a caret. */
  opens?: boolean;
}

export function Chip({
  label,
  icon,
  selected,
  opens,
  role,
  onPress,
  className,
  ...props
}: ChipProps): ReactElement {
  const { run } = useAction(onPress);
  const ink = selected ? "on-clay" : "soft";
  const toggles = selected !== undefined && !opens && role !== "tab";
  return (
    <Touchable
      aria-label={label}
      {...props}
      role={role ?? (toggles ? "checkbox" : "button")}
      aria-checked={toggles ? selected : undefined}
      aria-selected={role === "tab" ? selected : undefined}
      onPress={run}
      className={clsx(
        "min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-full border px-4",
        selected ? "border-clay bg-clay" : "border-edge bg-transparent",
        className,
      )}
    >
      {icon && <Icon name={icon} color={ink} size={17} />}
      <Text variant="smallStrong" color={ink} numberOfLines={1} className="shrink">
        {label}
      </Text>
      {opens && <Icon name="chevron-down" color={ink} size={15} />}
    </Touchable>
  );
}
