import { clsx } from "clsx";
import { useEffect, type ReactElement } from "react";
import { AccessibilityInfo, View } from "react-native";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";
import { Icon } from "../basics/icon";
import { Text } from "../basics/text";
import { useWindowInsets } from "../basics/window-insets";

const icons = { meadow: "checkmark-circle", honey: "cloud-offline", alarm: "alert-circle" } as const;
type ToastTone = keyof typeof icons;

let latestToast: { message: string; tone: ToastTone; hideAtMs: number } | undefined;

/** Shows `latestToast` in the topmost `ToastHost`, for the time that it has left. */
function showLatestToast(): void {
  if (!latestToast) return;
  const { message, tone, hideAtMs } = latestToast;
  const visibilityTime = hideAtMs - performance.now();
  if (visibilityTime > 0) Toast.show({ type: "notice", text1: message, props: { tone }, visibilityTime });
}

/** A short notice: meadow for done, honey for waiting, alarm for failed. */
export function toast(message: string, tone: ToastTone = "meadow"): void {
  AccessibilityInfo.announceForAccessibility(message);
  latestToast = { message, tone, hideAtMs: performance.now() + (tone === "alarm" ? 6_000 : 3_500) };
  showLatestToast();
}

const config: ToastConfig = {
  notice: ({ text1, isVisible, props: { tone } }: ToastConfigParams<{ tone: ToastTone }>) =>
    isVisible && (
      <View
        role="status"
        className={clsx(
          `pointer-events-none mx-5 max-w-md flex-row items-center gap-2 rounded-card px-4 py-3 shadow-lg bg-${tone}-wash`,
          // Clears the sync bar, which is visible whenever a write is queued.
          tone === "honey" && "mt-9",
        )}
      >
        <Icon name={icons[tone]} color={tone} />
        <Text variant="smallStrong" color={tone} className="shrink">
          {text1}
        </Text>
      </View>
    ),
};

export function ToastHost(): ReactElement {
  const { top } = useWindowInsets();
  // A sheet often closes right after showing a toast, so on unmount the host below takes it over.
  useEffect(() => showLatestToast, []);
  return (
    // A notice must never stand between a thumb and the buttons under it.
    <View className="pointer-events-none absolute inset-x-0 top-0 web:[&_*]:!pointer-events-none">
      <Toast type="notice" config={config} swipeable={false} topOffset={top + 16} />
    </View>
  );
}
