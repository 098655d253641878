import type { Pairing, PrinterService } from "../printer";
import { storage } from "./storage";

export const storedPairing: Pick<PrinterService, "pairing" | "setPairing"> = {
  pairing: async () => JSON.parse((await storage.get("printer")) ?? "null") as Pairing | null,
  setPairing: (pairing) => storage.set("printer", JSON.stringify(pairing)),
};
