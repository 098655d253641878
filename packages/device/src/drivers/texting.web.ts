import type { Texting } from "../texting";
import { copy } from "./clipboard";

/** A phone's browser hands an `sms:` link to its messaging app, and hears nothing back. */
export const texting: Texting = {
  // iPhones and Android phones disagree on how a link lists several numbers.
  ability: () => Promise.resolve(/iPhone|Android.*Mobile/.test(navigator.userAgent) ? "single" : "none"),
  compose([phone], body) {
    location.assign(`sms:${phone}?body=${encodeURIComponent(body)}`);
    return Promise.resolve("opened");
  },
  copy,
};
