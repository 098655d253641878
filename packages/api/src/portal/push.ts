import { newId, type DeviceServices } from "@lambkin/device";
import type { PushAddress } from "@lambkin/domain";
import { noop } from "es-toolkit";
import { useEffect } from "react";
import { useConnection, useMay, useStanding } from "../core";
import { useNoticeSettingsQuery } from "./notices";

/** Outside any member's shelf: it stays until the phone has really given up its token. */
const deviceIdKey = "push-device";

async function register({ push, storage }: DeviceServices): Promise<PushAddress | null> {
  const deviceId = (await storage.get(deviceIdKey)) ?? newId();
  await storage.set(deviceIdKey, deviceId);
  return push.register(deviceId);
}

async function unregister({ push, storage }: DeviceServices): Promise<void> {
  if (!(await storage.get(deviceIdKey))) return;
  await push.unregister();
  await storage.remove(deviceIdKey);
}

/**
 * Keeps this device on push for as long as a parent is signed in. It registers each time that the app comes
 * to the front, since the token or the permission may have changed. A failure only waits for the next time.
 */
export function usePushSync(inFront: boolean): void {
  const { client, workspace } = useStanding();
  const isParent = useMay("setPushAddress");
  const { online } = useConnection();
  const { push = "unavailable" } = useNoticeSettingsQuery().data ?? {};
  const due = online && inFront && push !== "unavailable";

  useEffect(() => {
    if (!isParent) unregister(client.services).catch(noop);
    else if (due) {
      register(client.services)
        .then((address) => workspace.writeNow("setPushAddress", { address }))
        .catch(noop);
    }
  }, [client, workspace, isParent, due, online]);
}
