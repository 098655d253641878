import type { CrashReporter } from "./crashes";
import type { Files } from "./files";
import type { Network } from "./network";
import type { Secrets, Storage } from "./storage";

/** All that the app asks of the device. An entry point hands these to `createApp`. */
export interface DeviceServices {
  crashes: CrashReporter;
  files: Files;
  network: Network;
  secrets: Secrets;
  storage: Storage;
}
