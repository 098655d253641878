import { noop, withTimeout } from "es-toolkit";
import { printAsync, selectPrinterAsync } from "expo-print";
import { AppState, Platform } from "react-native";
import { labelSizes, tagsHtml, type PrinterService } from "../printer";
import { storedPairing } from "./stored-pairing";

const jobTimeoutMs = 20_000;
/** Without `orientation`, Android's dialog opens in portrait and shrinks each tag to the label's short side. */
const pageOptions = { orientation: "landscape", margins: { top: 0, right: 0, bottom: 0, left: 0 } };

let lastJob = Promise.resolve();

function waitForForeground(): Promise<void> {
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state !== "active") return;
      subscription.remove();
      resolve();
    });
  });
}

/** AirPrint with no dialog on iOS. Android has no such thing, and opens its print dialog for each job. */
export const printer: PrinterService = {
  ...storedPairing,

  async choose() {
    if (Platform.OS !== "ios") return { name: "Android's print dialog" };
    try {
      const { name, url } = await selectPrinterAsync();
      return { name, address: url };
    } catch (error) {
      if ((error as { code?: string }).code === "ERR_PICKER_CANCELED") return undefined;
      throw error;
    }
  },

  async print(tags, { address, size }) {
    const { width, height } = labelSizes[size];
    const send = (): Promise<void> =>
      printAsync({ html: tagsHtml(tags, size), printerUrl: address, width, height, ...pageOptions });
    // expo-print throws where jobs overlap, and one that hangs must not hold up the next family.
    const job = lastJob.then(() => withTimeout(send, jobTimeoutMs));
    lastJob = job.catch(noop);
    await job;
    // Android resolves as its dialog opens over the app. The kiosk's reset countdown must start after it closes.
    if (Platform.OS === "android") await waitForForeground();
  },
};
