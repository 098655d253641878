import type { ColorName } from "@lambkin/theme";
import { clsx } from "clsx";
import type { ReactElement } from "react";
import { Icon, type IconName } from "../basics/icon";
import { Spinner } from "../basics/spinner";
import { Text, type TextVariant } from "../basics/text";
import { Touchable, type TouchableProps } from "../basics/touchable";
import { useQuestions } from "../overlays/confirm";
import { useAction } from "./use-action";

const variants = {
  main: { box: "bg-clay", ink: "on-clay" },
  outline: { box: "border-2 border-clay", ink: "clay" },
  quiet: { box: "bg-well", ink: "ink" },
  /** `quiet` for a tinted background, such as a `Callout`. */
  onTint: { box: "bg-card", ink: "ink" },
  text: { box: "", ink: "clay" },
  danger: { box: "bg-alarm-wash", ink: "alarm" },
  dashed: { box: "border-2 border-dashed border-edge", ink: "soft" },
} satisfies Record<string, { box: string; ink: ColorName }>;

const sizes = {
  small: { box: "min-h-11 gap-1.5 px-4", text: "smallStrong", icon: 18 },
  regular: { box: "min-h-[52px] gap-2 px-6", text: "strong", icon: 20 },
  kiosk: { box: "min-h-[72px] gap-3 px-7", text: "kioskStrong", icon: 26 },
} satisfies Record<string, { box: string; text: TextVariant; icon: number }>;

export interface ButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  /** A screen has one `main` button. */
  variant?: keyof typeof variants;
  size?: keyof typeof sizes;
  busy?: boolean;
}

/** An async `onPress` shows a spinner until it settles, and its failure as a toast. */
export function Button({
  label,
  icon,
  variant = "main",
  size = "regular",
  busy,
  onPress,
  className,
  ...props
}: ButtonProps): ReactElement {
  const action = useAction(onPress);
  const { box, ink } = variants[variant];
  const scale = sizes[size];
  // A handler that awaits a confirmation dialog is waiting for the user, so it shows no spinner.
  const working = useQuestions(({ asked }) => (busy === true || action.busy) && !asked);
  return (
    <Touchable
      aria-label={label}
      aria-busy={working}
      {...props}
      onPress={action.run}
      className={clsx("flex-row items-center justify-center rounded-full py-2", box, scale.box, className)}
    >
      {working ? <Spinner color={ink} /> : icon && <Icon name={icon} color={ink} size={scale.icon} />}
      <Text variant={scale.text} color={ink} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
