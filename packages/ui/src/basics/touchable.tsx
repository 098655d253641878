import { clsx } from "clsx";
import type { KeyboardEvent, ReactElement } from "react";
import { Platform, Pressable, type PressableProps } from "react-native";

export interface TouchableProps extends Omit<PressableProps, "onPress"> {
  onPress: () => unknown;
  /** Phones have no such state, so there it is exposed as "selected". */
  "aria-current"?: "page" | "date";
}

/** The base of everything that can be tapped: a role, a pressed state and visible focus. */
export function Touchable({ role = "button", className, onPress, ...props }: TouchableProps): ReactElement {
  // In a browser only buttons answer the space bar by themselves.
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== " " || role === "button") return;
    event.preventDefault();
    onPress();
  };
  return (
    <Pressable
      {...props}
      {...(Platform.OS === "web" && { onKeyDown })}
      {...(Platform.OS !== "web" && props["aria-current"] && { "aria-selected": true })}
      role={role}
      onPress={() => onPress()}
      className={clsx(
        "active:opacity-60 web:outline-offset-2 web:outline-ink web:focus-visible:outline web:focus-visible:outline-2",
        props.disabled && "opacity-50",
        className,
      )}
    />
  );
}
