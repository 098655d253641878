import { execFile } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { promisify } from "node:util";
import { expect, test as base } from "@playwright/test";

const root = resolve(import.meta.dirname, "../..");
const settings = ["package.json", "app.config.js", "build-settings.js", "react-native.config.js", "assets"];

const test = base.extend({
  /** A copy of the app's settings, since prebuild writes into its project. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  app: async ({}, use) => {
    const cwd = mkdtempSync(join(tmpdir(), "lambkin-"));
    for (const name of settings)
      cpSync(join(root, "apps/mobile", name), join(cwd, name), { recursive: true });
    symlinkSync(join(root, "node_modules"), join(cwd, "node_modules"));
    const offline = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", CI: "1" };
    const run = (tool, args, env) =>
      promisify(execFile)(join(root, "node_modules/.bin", tool), args, { cwd, env: { ...offline, ...env } });
    await use({
      prebuild: (env) =>
        run("expo", ["prebuild", "--no-install"], {
          EXPO_PUBLIC_SERVER_URL: "https://kids.example.org",
          ...env,
        }),
      linked: async (env) =>
        Object.keys(
          JSON.parse(
            (
              await run(
                "expo-modules-autolinking",
                ["react-native-config", "--json", "--platform", "android"],
                env,
              )
            ).stdout,
          ).dependencies,
        ),
      read: (path) => readFileSync(join(cwd, path), "utf8"),
      write: (path, text) => writeFileSync(join(cwd, path), text),
    });
    rmSync(cwd, { recursive: true });
  },
});

test("the native projects have Lambkin's name, ids, icons and permissions, no microphone and no backup", async ({
  app,
}) => {
  await app.prebuild();
  const plist = app.read("ios/Lambkin/Info.plist");
  expect(plist).toMatch(/CFBundleDisplayName<\/key>\s*<string>Lambkin/);
  expect(plist).toMatch(/NSCameraUsageDescription<\/key>\s*<string>Lambkin uses the camera/);
  expect(plist).toMatch(/NSPhotoLibraryUsageDescription<\/key>\s*<string>Lambkin adds/);
  expect(plist).not.toMatch(/Microphone|FaceID/);
  expect(app.read("ios/Lambkin.xcodeproj/project.pbxproj")).toMatch(
    /PRODUCT_BUNDLE_IDENTIFIER = "?app.lambkin[^]*TARGETED_DEVICE_FAMILY = "1,2"/,
  );
  expect(app.read("ios/Lambkin/Images.xcassets/AppIcon.appiconset/Contents.json")).toContain(".png");

  const manifest = app.read("android/app/src/main/AndroidManifest.xml");
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain('RECORD_AUDIO" tools:node="remove"');
  expect(app.read("android/app/build.gradle")).toContain("applicationId 'app.lambkin'");
  expect(app.read("android/app/src/main/res/values/colors.xml")).toMatch(/splashscreen_background">#F7EEDF/i);
  expect(app.read("android/gradle.properties")).toContain("AsyncStorage_db_size_in_MB=200");

  const linked = await app.linked();
  expect(linked).toContain("@react-native-async-storage/async-storage");
  expect(linked.join()).not.toContain("firebase");
});

test("crash reports are built in where the Google service files are named", async ({ app }) => {
  const files = { GOOGLE_SERVICES_JSON: "./google.json", GOOGLE_SERVICES_PLIST: "./google.plist" };
  app.write("google.json", "{}");
  app.write("google.plist", '<?xml version="1.0"?><plist version="1.0"><dict/></plist>');
  await app.prebuild(files);
  expect(app.read("android/app/build.gradle")).toContain("com.google.firebase.crashlytics");
  expect(JSON.parse(app.read("ios/Podfile.properties.json"))["ios.useFrameworks"]).toBe("dynamic");
  expect(await app.linked(files)).toContain("@react-native-firebase/crashlytics");
});

test("a phone build refuses a server address that isn't https", async ({ app }) => {
  await expect(app.prebuild({ EXPO_PUBLIC_SERVER_URL: "http://kids.example.org" })).rejects.toThrow(
    "must be the server's https address",
  );
});
