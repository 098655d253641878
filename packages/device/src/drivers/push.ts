import { pushChannel } from "@lambkin/domain";
import { once } from "es-toolkit";
import { isRunningInExpoGo } from "expo";
import Constants from "expo-constants";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import type { PushService } from "../push";

// Once for each launch, because Android would ask again as soon as its own dialog had closed.
const askOnce = once(() => Notifications.requestPermissionsAsync());

const allows = ({ granted, ios }: Notifications.NotificationPermissionsStatus): boolean =>
  granted || ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL;

async function isPermitted(): Promise<boolean> {
  const permission = await Notifications.getPermissionsAsync();
  if (allows(permission) || !permission.canAskAgain) return allows(permission);
  await askOnce();
  return allows(await Notifications.getPermissionsAsync());
}

export const push: PushService = {
  async register() {
    if (isRunningInExpoGo()) return null;
    // Android shows no permission prompt until a channel exists.
    if (Platform.OS === "android") {
      const channel = await Notifications.setNotificationChannelAsync(pushChannel, {
        name: "Announcements and messages",
        importance: Notifications.AndroidImportance.HIGH,
      });
      // Google reports a push to a blocked channel as delivered, which would suppress the fallback mail.
      if (channel?.importance === Notifications.AndroidImportance.NONE) return null;
    }
    if (!(await isPermitted())) return null;
    const token = String((await Notifications.getDevicePushTokenAsync()).data);
    return Platform.OS === "ios"
      ? { platform: "ios", token, bundleId: Constants.expoConfig?.ios?.bundleIdentifier }
      : { platform: "android", token };
  },

  onReceive(handler) {
    function pass({ request }: Notifications.Notification, tapped: boolean): void {
      // Otherwise the same tap would come again to whoever listens next.
      if (tapped) Notifications.clearLastNotificationResponse();
      const path = request.content.data?.path;
      if (typeof path === "string") handler({ path, tapped });
    }

    // Without a handler, one that arrives while the app is open is dropped.
    Notifications.setNotificationHandler({
      handleNotification: () =>
        Promise.resolve({
          shouldShowBanner: true,
          shouldShowList: true,
          shouldPlaySound: true,
          shouldSetBadge: false,
        }),
    });
    const launchedBy = Notifications.getLastNotificationResponse();
    if (launchedBy) pass(launchedBy.notification, true);
    const subscriptions = [
      Notifications.addNotificationReceivedListener((notification) => pass(notification, false)),
      Notifications.addNotificationResponseReceivedListener(({ notification }) => pass(notification, true)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },

  async unregister() {
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  },
};
