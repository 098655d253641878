import { clsx } from "clsx";
import type { ReactElement } from "react";
import { Icon, type IconName } from "../basics/icon";
import { Text } from "../basics/text";
import { Touchable } from "../basics/touchable";
import { fieldBox, type FieldProps } from "./field";

export interface FieldOpenerProps extends Pick<FieldProps, "label" | "error"> {
  shown: string | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
}

/** The box of a field whose value is picked, not typed. */
export function FieldOpener({
  label,
  error,
  shown,
  placeholder = "Choose",
  icon = "chevron-down",
  onPress,
}: FieldOpenerProps): ReactElement {
  return (
    <Touchable
      aria-label={shown ? `${label}: ${shown}` : label}
      onPress={onPress}
      className={clsx(fieldBox(error), "flex-row items-center gap-2 py-2")}
    >
      <Text color={shown ? "ink" : "soft"} className="flex-1">
        {shown ?? placeholder}
      </Text>
      <Icon name={icon} color="soft" size={18} />
    </Touchable>
  );
}
