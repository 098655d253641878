import type { ColorName } from "@lambkin/theme";
import { clsx } from "clsx";
import type { ReactElement } from "react";
import { Icon, type IconName } from "../basics/icon";
import { Spinner } from "../basics/spinner";
import { Touchable, type TouchableProps } from "../basics/touchable";
import { useAction } from "./use-action";

export interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  fill?: ColorName | "transparent";
  color?: ColorName;
  size?: "regular" | "kiosk";
}

export function IconButton({
  icon,
  label,
  fill = "well",
  color,
  size,
  onPress,
  className,
  ...props
}: IconButtonProps): ReactElement {
  const { run, busy } = useAction(onPress);
  const large = size === "kiosk";
  return (
    <Touchable
      {...props}
      aria-label={label}
      onPress={run}
      className={clsx(
        "items-center justify-center rounded-full",
        large ? "h-16 w-16" : "h-11 w-11",
        `bg-${fill}`,
        className,
      )}
    >
      {busy ? <Spinner /> : <Icon name={icon} color={color} size={large ? 26 : 21} />}
    </Touchable>
  );
}
