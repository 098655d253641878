import { tagsHtml, type PrinterService } from "../printer";
import { storedPairing } from "./stored-pairing";

/** Prints a hidden frame. Chromium does so with no dialog when it is started with `--kiosk-printing`. */
export const printer: PrinterService = {
  ...storedPairing,

  choose: () => Promise.resolve({ name: "This browser's printer" }),

  async print(tags, { size }) {
    const frame = document.createElement("iframe");
    frame.title = "Tags";
    frame.style.cssText = "position: fixed; width: 0; height: 0; border: 0; visibility: hidden";
    frame.srcdoc = tagsHtml(tags, size);
    await new Promise((resolve) => {
      frame.onload = resolve;
      document.body.append(frame);
    });
    frame.contentWindow?.addEventListener("afterprint", () => setTimeout(() => frame.remove()));
    frame.contentWindow?.print();
  },
};
