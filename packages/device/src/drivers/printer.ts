import { noop, withTimeout } from "es-toolkit";
import { printAsync, selectPrinterAsync } from "expo-print";
import { Platform } from "react-native";
import { labelSizes, tagsHtml, type PrinterService } from "../printer";
import { storedPairing } from "./stored-pairing";

const jobTimeoutMs = 20_000;
const margins = { top: 0, right: 0, bottom: 0, left: 0 };

let lastJob = Promise.resolve();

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

  print(tags, { address, size }) {
    const { width, height } = labelSizes[size];
    const send = (): Promise<void> =>
      printAsync({ html: tagsHtml(tags, size), printerUrl: address, width, height, margins });
    // expo-print throws where jobs overlap, and one that hangs must not hold up the next family.
    const job = lastJob.then(() => withTimeout(send, jobTimeoutMs));
    lastJob = job.catch(noop);
    return job;
  },
};
