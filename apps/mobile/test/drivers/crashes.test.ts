jest.mock("expo-constants", () => ({ expoConfig: { extra: { crashReports: true } } }));
jest.mock("@react-native-firebase/crashlytics", () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const originalErrorUtils = global.ErrorUtils;
const stackFrame = "    at openURL (address at index.android.bundle:1:52044)";
let firebase, firebaseHandler, globalHandler;

beforeEach(() => {
  jest.resetModules();
  global.ErrorUtils = {
    getGlobalHandler: () => globalHandler,
    setGlobalHandler: (handler) => (globalHandler = handler),
  };
  firebaseHandler = jest.fn();
  firebase = require("@react-native-firebase/crashlytics");
  firebase.getCrashlytics.mockImplementation(() => ErrorUtils.setGlobalHandler(firebaseHandler));
});
afterEach(() => (global.ErrorUtils = originalErrorUtils));

const loadDriver = () => require("../../../../packages/device/src/drivers/crashes").crashes;

function createHermesError(message) {
  return Object.assign(new TypeError(message), { stack: `TypeError: ${message}\n${stackFrame}` });
}

function expectRedacted(error) {
  expect(error.message).toBe("TypeError");
  expect(error.stack).toBe(`TypeError\n${stackFrame}`);
}

test.each(["Unable to open URL: tel:+16155550142", "Invalid note:\n  at Mia's house 6:30:00"])(
  "a non-fatal error is reported with its stack frames and without the message %j",
  (message) => {
    loadDriver().record(createHermesError(message));
    expectRedacted(firebase.recordError.mock.lastCall[1]);
  },
);

test("an uncaught error reaches Firebase's handler as fatal and without its message", () => {
  loadDriver();
  globalHandler(createHermesError("Unable to open URL: tel:+16155550142"), true);
  const [error, isFatal] = firebaseHandler.mock.lastCall;
  expectRedacted(error);
  expect(isFatal).toBe(true);
});

test("a thrown string is reported without its text", () => {
  loadDriver().record("Mia Alvarez");
  expect(firebase.recordError.mock.lastCall[1].message).toBe("Thrown value is not an Error");
});

test("a build without the Google service files never starts Firebase", () => {
  require("expo-constants").expoConfig.extra.crashReports = false;
  loadDriver().record(new Error("Failure"));
  expect(firebase.getCrashlytics).not.toHaveBeenCalled();
});

test.each(["getCrashlytics", "recordError"])("a failure in %s is not rethrown", (method) => {
  firebase[method].mockImplementation(() => {
    throw new Error("Firebase is unavailable");
  });
  expect(() => loadDriver().record(new Error("Failure"))).not.toThrow();
  expect(firebase[method]).toHaveBeenCalledTimes(1);
});
