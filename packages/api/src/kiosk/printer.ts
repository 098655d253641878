import type { DeviceServices, Pairing } from "@lambkin/device";
import { useDevice } from "../core";
import { rereadDeviceValues, useDeviceValue } from "./device-values";

const readPairing = ({ printer }: DeviceServices): Promise<Pairing | null> => printer.pairing();

export interface PrinterPairing {
  pairing: Pairing | null | undefined;
  setPairing: (pairing: Pairing | null) => Promise<void>;
  pair: () => Promise<void>;
}

export function usePrinterPairing(): PrinterPairing {
  const { printer } = useDevice();
  const pairing = useDeviceValue(readPairing);
  const setPairing = (next: Pairing | null): Promise<void> =>
    printer.setPairing(next).then(rereadDeviceValues);
  return {
    pairing,
    setPairing,
    async pair() {
      const chosen = await printer.choose();
      if (chosen) await setPairing({ ...chosen, size: pairing?.size ?? "4x2" });
    },
  };
}
