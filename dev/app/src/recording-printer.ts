import type { LabelSize, Pairing, PrinterService } from "@lambkin/device";
import type { PaperTag } from "@lambkin/domain";
import { create } from "zustand";

interface PrinterState {
  pairing: Pairing | null;
  jammed: boolean;
  jobs: { tags: readonly PaperTag[]; size: LabelSize }[];
}

const name = "Recording printer";

export const usePrinterState = create<PrinterState>(() => ({
  pairing: { name, size: "4x2" },
  jammed: false,
  jobs: [],
}));

/** Keeps tags for the drawer in place of printing them. It starts out paired. */
export const recordingPrinter: PrinterService = {
  pairing: () => Promise.resolve(usePrinterState.getState().pairing),
  setPairing: (pairing) => Promise.resolve(usePrinterState.setState({ pairing })),
  choose: () => Promise.resolve({ name }),
  print(tags, { size }) {
    if (usePrinterState.getState().jammed) return Promise.reject(new Error("The printer is jammed"));
    usePrinterState.setState(({ jobs }) => ({ jobs: [...jobs, { tags, size }] }));
    return Promise.resolve();
  },
};

// For browser tests.
Object.assign(globalThis, { printerState: usePrinterState });
