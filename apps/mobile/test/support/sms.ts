/** A mock of the native module under expo-sms. The library and our driver run unmocked above it. */
export const nativeSms = { isAvailableAsync: jest.fn(), sendSMSAsync: jest.fn() };

// expo-sms resolves its native module on import, so the mock is registered before the driver loads.
globalThis.expo.modules.ExpoSMS = nativeSms;

export const { texting } = require("../../../../packages/device/src/drivers/texting");
