import { isAvailableAsync, sendSMSAsync } from "expo-sms";
import type { Texting } from "../texting";
import { copy } from "./clipboard";

export const texting: Texting = {
  ability: async () => ((await isAvailableAsync().catch(() => false)) ? "group" : "none"),
  compose: (phones, body) =>
    sendSMSAsync(phones, body).then(
      // Android answers "unknown" as soon as the app is back in front, whether or not the text went.
      ({ result }) => (result === "unknown" ? "opened" : result),
      () => "failed",
    ),
  copy,
};
