// What a phone build takes from its environment. docs/phones.md describes each.
const {
  EXPO_PUBLIC_SERVER_URL: serverUrl,
  APP_ID,
  GOOGLE_SERVICES_JSON,
  GOOGLE_SERVICES_PLIST,
} = process.env;

module.exports = {
  appId: APP_ID ?? "app.lambkin",
  /** Firebase throws at launch without its files, so it is linked and configured only where both are named. */
  googleFiles:
    GOOGLE_SERVICES_JSON && GOOGLE_SERVICES_PLIST
      ? { android: GOOGLE_SERVICES_JSON, ios: GOOGLE_SERVICES_PLIST }
      : undefined,

  requireServerUrl() {
    if (!/^https:\/\/[^/\s]+$/.test(serverUrl ?? "")) {
      throw new Error(
        "EXPO_PUBLIC_SERVER_URL must be the server's https address, like https://kids.example.org",
      );
    }
  },
};
