import { AppState, Platform } from "react-native";

// expo-print's JavaScript runs. Only its native module is mocked, and it must be registered before the driver loads.
const nativeModule = { print: jest.fn(), selectPrinter: jest.fn() };
globalThis.expo.modules.ExpoPrint = nativeModule;
const { printer } = require("../../../../packages/device/src/drivers/printer");

const pairing = { name: "Brother QL", address: "ipp://brother.local", size: "4x2" };

function printClaimTag(code) {
  const tag = { kind: "claim", code, ministry: "Grace Kids", kids: 1, letters: "KFM", when: "Sun, Jan 10" };
  return printer.print([tag], pairing);
}

function emitAppState(state) {
  for (const [, listener] of AppState.addEventListener.mock.calls) listener(state);
}

beforeEach(() => {
  jest.useFakeTimers();
  AppState.addEventListener = jest.fn(() => ({ remove: jest.fn() }));
  nativeModule.print.mockClear();
});
afterEach(() => jest.useRealTimers());

test("the pairing persists on the device", async () => {
  await printer.setPairing(pairing);
  expect(await printer.pairing()).toEqual(pairing);
});

test("a job goes to the paired printer at the label's size", async () => {
  void printClaimTag("4827");
  await jest.advanceTimersByTimeAsync(0);
  expect(nativeModule.print.mock.calls).toMatchObject([
    [
      {
        printerUrl: pairing.address,
        width: 288,
        height: 144,
        orientation: "landscape",
        html: expect.stringContaining(">4827<"),
      },
    ],
  ]);
});

test("a failed job doesn't block the one queued behind it", async () => {
  nativeModule.print.mockRejectedValueOnce(new Error("ERR_PRINTING_JOB_FAILED"));
  const failedJob = printClaimTag("1111");
  void printClaimTag("2222");
  await expect(failedJob).rejects.toThrow("ERR_PRINTING_JOB_FAILED");
  await jest.advanceTimersByTimeAsync(0);
  expect(nativeModule.print.mock.lastCall[0].html).toContain(">2222<");
});

test("a job that hangs times out after 20 seconds", async () => {
  nativeModule.print.mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 30_000)));
  const onRejected = jest.fn();
  printClaimTag("4827").catch(onRejected);
  await jest.advanceTimersByTimeAsync(20_000);
  expect(onRejected).toHaveBeenCalled();
  await jest.runAllTimersAsync();
});

if (Platform.OS === "ios") {
  test("pairing returns the selected AirPrint printer", async () => {
    nativeModule.selectPrinter.mockResolvedValueOnce({ name: pairing.name, url: pairing.address });
    expect(await printer.choose()).toEqual({ name: pairing.name, address: pairing.address });
  });

  test("cancelling the AirPrint picker pairs nothing", async () => {
    nativeModule.selectPrinter.mockRejectedValueOnce({ code: "ERR_PICKER_CANCELED" });
    expect(await printer.choose()).toBeUndefined();
  });
} else {
  test("pairing selects the system print dialog", async () => {
    expect(await printer.choose()).toEqual({ name: "Android's print dialog" });
  });

  test("a job stays pending until the print dialog closes", async () => {
    const onResolved = jest.fn();
    void printClaimTag("4827").then(onResolved);
    await jest.advanceTimersByTimeAsync(0);
    emitAppState("background");
    await jest.advanceTimersByTimeAsync(45_000);
    expect(onResolved).not.toHaveBeenCalled();

    emitAppState("active");
    await jest.advanceTimersByTimeAsync(0);
    expect(onResolved).toHaveBeenCalled();
  });
}
