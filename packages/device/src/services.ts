import type { CrashReporter } from "./crashes";
import type { Files } from "./files";
import type { Network } from "./network";
import type { Photos } from "./photos";
import type { PrinterService } from "./printer";
import type { PushService } from "./push";
import type { Secrets, Storage } from "./storage";
import type { Texting } from "./texting";

/** All that the app asks of the device. An entry point hands these to `createApp`. */
export interface DeviceServices {
  crashes: CrashReporter;
  files: Files;
  network: Network;
  photos: Photos;
  printer: PrinterService;
  push: PushService;
  secrets: Secrets;
  storage: Storage;
  texting: Texting;
}
