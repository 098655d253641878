import { Platform } from "react-native";

jest.mock("expo", () => ({ isRunningInExpoGo: jest.fn(() => false) }));
jest.mock("expo-constants", () => ({ expoConfig: { ios: { bundleIdentifier: "org.example.lambkin" } } }));
// Without getExpoPushTokenAsync, which would enrol the phone with Expo's own service.
jest.mock("expo-notifications", () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  IosAuthorizationStatus: { PROVISIONAL: 3 },
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: true })),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: "own-token" })),
  setNotificationHandler: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  dismissAllNotificationsAsync: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const ownAddress = {
  token: "own-token",
  platform: Platform.OS,
  ...Platform.select({ ios: { bundleId: "org.example.lambkin" } }),
};
const about = (path) => ({ request: { content: { data: { path } } } });

let push, phone;
beforeEach(() => {
  jest.resetModules();
  phone = require("expo-notifications");
  ({ push } = require("../../../../packages/device/src/drivers/push"));
});

test("it asks, on Android only once the channel exists, and gives the phone's own token", async () => {
  let channels;
  phone.requestPermissionsAsync.mockImplementation(async () => {
    channels = phone.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    phone.getPermissionsAsync.mockResolvedValue({ granted: true });
  });
  expect(await push.register("device")).toEqual(ownAddress);
  expect(channels).toEqual(Platform.select({ ios: [], android: ["portal"] }));
});

test("a refusal gives no token and no second question, and a later yes in Settings counts", async () => {
  expect([await push.register("device"), await push.register("device")]).toEqual([null, null]);
  expect(phone.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(phone.getDevicePushTokenAsync).not.toHaveBeenCalled();

  phone.getPermissionsAsync.mockResolvedValue(
    Platform.select({ ios: { granted: false, ios: { status: 3 } }, android: { granted: true } }),
  );
  expect(await push.register("device")).toEqual(ownAddress);
});

test("a blocked notification channel gives no token on Android", async () => {
  phone.getPermissionsAsync.mockResolvedValue({ granted: true });
  phone.setNotificationChannelAsync.mockResolvedValue({ importance: phone.AndroidImportance.NONE });
  expect(await push.register("device")).toEqual(Platform.select({ ios: ownAddress, android: null }));
});

test("Expo Go, where the token call throws, is left alone", async () => {
  require("expo").isRunningInExpoGo.mockReturnValue(true);
  expect(await push.register("device")).toBeNull();
  expect(phone.getPermissionsAsync).not.toHaveBeenCalled();
});

test("the tap that launched the app, an arrival and a later tap are passed on, and a stranger's push is not", async () => {
  phone.getLastNotificationResponse.mockReturnValue({ notification: about("/first") });
  const received = [];
  const stop = push.onReceive((it) => received.push(it));
  expect(phone.clearLastNotificationResponse).toHaveBeenCalledTimes(1);

  const listeners = [phone.addNotificationReceivedListener, phone.addNotificationResponseReceivedListener];
  const [arrive, tap] = listeners.map((add) => add.mock.lastCall[0]);
  arrive(about("/second"));
  arrive(about(undefined));
  tap({ notification: about("/second") });
  expect(received).toEqual([
    { path: "/first", tapped: true },
    { path: "/second", tapped: false },
    { path: "/second", tapped: true },
  ]);
  expect(await phone.setNotificationHandler.mock.lastCall[0].handleNotification()).toMatchObject({
    shouldShowBanner: true,
  });

  stop();
  for (const add of listeners) expect(add.mock.results[0].value.remove).toHaveBeenCalled();
});

test("unregistering gives the token up and clears what is on show", async () => {
  await push.unregister();
  expect(phone.unregisterForNotificationsAsync).toHaveBeenCalledTimes(1);
  expect(phone.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});
