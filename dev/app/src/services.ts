import { httpTransport, type AppServices } from "@lambkin/api";
import * as drivers from "@lambkin/device/drivers";
import { serverUrl } from "./dev-server";
import { ownStorage } from "./this-device";

/** The real drivers, with stand-ins where a laptop has no such hardware. */
export const services: AppServices = {
  ...drivers,
  ...ownStorage(drivers),
  transport: httpTransport(serverUrl),
};
