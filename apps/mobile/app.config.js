const { withGradleProperties, withInfoPlist } = require("expo/config-plugins");
const tsx = require("tsx/cjs/api");
const { appId, googleFiles, requireServerUrl } = require("./build-settings");
const { version } = require("./package.json");

const { light, dark } = tsx.require("@lambkin/theme", __filename).palettes;

const cameraPermission = "Lambkin uses the camera for family photos and to scan claim tags at pickup.";
const photosPermission = "Lambkin adds the photo that you choose to a family's record.";

/** These run only when native projects are written, so the web app needs no address. */
function withNativeSettings(config) {
  withInfoPlist(config, (ios) => {
    requireServerUrl();
    return ios;
  });
  return withGradleProperties(config, (android) => {
    requireServerUrl();
    // The default 6 MB would fill with a large directory, and then refuse a check-in's write.
    const key = "AsyncStorage_db_size_in_MB";
    android.modResults = [
      ...android.modResults.filter((it) => it.key !== key),
      { type: "property", key, value: "200" },
    ];
    return android;
  });
}

module.exports = {
  name: "Lambkin",
  slug: "lambkin",
  scheme: "lambkin",
  version,
  icon: "./assets/icon.png",
  orientation: "default",
  userInterfaceStyle: "automatic",
  extra: { crashReports: googleFiles !== undefined },
  web: { output: "single", favicon: "./assets/favicon.png", themeColor: light.page },
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    googleServicesFile: googleFiles?.ios,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    allowBackup: false,
    googleServicesFile: googleFiles?.android,
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: light.clay },
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
  },
  plugins: [
    withNativeSettings,
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 160,
        backgroundColor: light.page,
        dark: { backgroundColor: dark.page },
      },
    ],
    ["expo-camera", { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    ["expo-image-picker", { cameraPermission, photosPermission, microphonePermission: false }],
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    ["expo-notifications", { icon: "./assets/adaptive-icon.png", color: light.clay }],
    // Firebase comes through Swift Package Manager, which needs dynamic frameworks.
    ...(googleFiles
      ? [
          "@react-native-firebase/app",
          "@react-native-firebase/crashlytics",
          ["expo-build-properties", { ios: { useFrameworks: "dynamic" } }],
        ]
      : []),
  ],
};
