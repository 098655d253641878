import type { DeviceServices, Secrets } from "@lambkin/device";
import { Platform } from "react-native";

export const inBrowser = Platform.OS === "web";

/** A link can name a device of its own (`?device=`) and someone to sign in as (`?as=`). Both are read once. */
function takeFromLink(name: string): string | null {
  if (!inBrowser) return null;
  const url = new URL(location.href);
  const value = url.searchParams.get(name);
  url.searchParams.delete(name);
  history.replaceState(history.state, "", url);
  return value;
}

export const linkedLogin = takeFromLink("as");

function deviceName(): string {
  const named = takeFromLink("device");
  if (named) sessionStorage.setItem("device", named);
  return (inBrowser && sessionStorage.getItem("device")) || "first";
}

type Stores = Pick<DeviceServices, "secrets" | "storage">;

/** Each pretend device keeps to its own corner of the browser's storage, so one browser can be kiosk and room. */
export function ownStorage({ secrets, storage }: Stores): Stores {
  const prefix = `${deviceName()}.`;
  const within = (store: Secrets): Secrets => ({
    get: (key) => store.get(prefix + key),
    set: (key, value) => store.set(prefix + key, value),
    remove: (key) => store.remove(prefix + key),
  });
  return {
    secrets: within(secrets),
    storage: {
      ...within(storage),
      keys: async () =>
        (await storage.keys()).flatMap((key) => (key.startsWith(prefix) ? key.slice(prefix.length) : [])),
      exclusively: (name, work) => storage.exclusively(prefix + name, work),
      onExternalChange: (listener) =>
        storage.onExternalChange((key) => {
          if (key.startsWith(prefix)) listener(key.slice(prefix.length));
        }),
    },
  };
}

export function openAnotherDevice(): void {
  window.open(`/?device=${Date.now()}`, "_blank", "noopener");
}
