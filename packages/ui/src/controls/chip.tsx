import { clsx } from "clsx";
import type { ReactElement } from "react";
import { Icon, type IconName } from "../basics/icon";
import { Text } from "../basics/text";
import { Touchable, type TouchableProps } from "../basics/touchable";
import { useAction } from "./use-action";

const variants = {
  outline: { box: "border-edge bg-transparent", ink: "soft" },
  tinted: { box: "border-clay-wash bg-clay-wash", ink: "clay-deep" },
  selected: { box: "border-clay bg-clay", ink: "on-clay" },
} as const;

export interface ChipProps extends TouchableProps {
  label: string;
  icon?: IconName;
  selected?: boolean;
  /** It opens a list of choices, and shows a caret. */
  opens?: boolean;
  /** A light background while unselected, for a value inside a sentence. */
  tinted?: boolean;
}

export function Chip({
  label,
  icon,
  selected,
  opens,
  tinted,
  role,
  onPress,
  className,
  ...props
}: ChipProps): ReactElement {
  const { run } = useAction(onPress);
  const unselectedVariant = tinted ? variants.tinted : variants.outline;
  const { box, ink } = selected ? variants.selected : unselectedVariant;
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
        box,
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
