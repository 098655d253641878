jest.mock("expo-constants", () => ({ expoConfig: { extra: {} } }));
jest.mock("@react-native-firebase/crashlytics", () => ({
  getCrashlytics: jest.fn(() => "crashlytics"),
  recordError: jest.fn(),
}));

beforeEach(() => jest.resetModules());

async function recordErrorInBuild({ crashReports }, configureMock = () => {}) {
  require("expo-constants").expoConfig.extra.crashReports = crashReports;
  const firebase = require("@react-native-firebase/crashlytics");
  configureMock(firebase);
  require("../../../../packages/device/src/drivers/crashes").crashes.record(new Error("Broken"));
  await new Promise(setImmediate);
  return firebase;
}

test("a build with the Google service files reports an error", async () => {
  expect((await recordErrorInBuild({ crashReports: true })).recordError).toHaveBeenCalledWith(
    "crashlytics",
    new Error("Broken"),
  );
});

test("a build without them never starts Firebase", async () => {
  expect((await recordErrorInBuild({ crashReports: false })).getCrashlytics).not.toHaveBeenCalled();
});

test.each(["getCrashlytics", "recordError"])("a failure in %s is not rethrown", async (method) => {
  const throwError = () => {
    throw new Error("Unreachable");
  };
  const firebase = await recordErrorInBuild({ crashReports: true }, (mock) =>
    mock[method].mockImplementation(throwError),
  );
  expect(firebase[method]).toHaveBeenCalledTimes(1);
});
