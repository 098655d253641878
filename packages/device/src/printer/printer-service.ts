import type { PaperTag } from "@lambkin/domain";
import type { LabelSize } from "./label-sizes";

export interface Pairing {
  name: string;
  /** Where the system can print with no dialog. */
  address?: string;
  size: LabelSize;
}

export interface PrinterService {
  /** It belongs to the device, so it lasts through sign-out and kiosk mode. */
  pairing(): Promise<Pairing | null>;
  setPairing(pairing: Pairing | null): Promise<void>;
  /** Asks the system for a printer. Resolves to nothing where the person backs out. */
  choose(): Promise<Omit<Pairing, "size"> | undefined>;
  /** One job, a page for each tag. Resolves once the system has it, which doesn't prove that paper came out. */
  print(tags: readonly PaperTag[], pairing: Pairing): Promise<void>;
}
