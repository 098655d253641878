import { noop } from "es-toolkit";
import type { PushService } from "../push";

/** The relay reaches phones only, so a parent in a browser gets notice mails. */
export const push: PushService = {
  register: () => Promise.resolve(null),
  onReceive: () => noop,
  unregister: () => Promise.resolve(),
};
