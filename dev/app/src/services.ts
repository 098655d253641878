import { httpTransport, type AppServices } from "@lambkin/api";
import * as drivers from "@lambkin/device/drivers";
import { serverUrl } from "./dev-server";
import { withRecordingComposer } from "./recording-composer";
import { localPush } from "./local-push";
import { recordingPrinter } from "./recording-printer";
import { ownStorage } from "./this-device";

/** The real drivers, with stand-ins where a laptop has no such hardware. */
export const services: AppServices = {
  ...drivers,
  ...ownStorage(drivers),
  printer: recordingPrinter,
  push: localPush,
  texting: withRecordingComposer(drivers.texting),
  transport: httpTransport(serverUrl),
};
