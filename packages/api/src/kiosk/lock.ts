import type { Input } from "@lambkin/contract";
import type { DeviceServices } from "@lambkin/device";
import type { PickedEvent } from "@lambkin/domain";
import { noop, pick } from "es-toolkit";
import { useMe, useMinistry, useStanding, type KioskSession } from "../core";
import { Line } from "../core/line";
import { useDeviceValue } from "./device-values";

const storageKey = "last-kiosk";

const readLastKiosk = async ({ storage }: DeviceServices): Promise<Input<"addKiosk">> =>
  JSON.parse((await storage.get(storageKey)) ?? '{"name":"Lobby"}') as Input<"addKiosk">;

const asPicked = (event: PickedEvent): PickedEvent => pick(event, ["id", "eventTypeId", "startsAt"]);

/** The kiosk that this device would become: under its old name, and in place of its old self. */
export function useKioskDraft(): Input<"addKiosk"> | undefined {
  return useDeviceValue(readLastKiosk);
}

/** Trades the admin's session on this device for a kiosk's. The filter is saved on the event. */
export function useLockKioskMutation(): (
  kiosk: Input<"addKiosk">,
  event: PickedEvent & { kioskTagIds: string[] },
) => Promise<void> {
  const { client, workspace } = useStanding();
  const ministry = useMinistry();
  const { email } = useMe();
  return async (kiosk, event) => {
    await workspace.line.call("updateEvent", { eventId: event.id, kioskTagIds: event.kioskTagIds });
    const { id, token } = await workspace.line.call("addKiosk", kiosk);
    await client.services.storage.set(storageKey, JSON.stringify({ ...kiosk, replacesId: id }));
    await client.signOut({ kind: "kiosk", token, ministry, lockedBy: email, event: asPicked(event) });
  };
}

export function useKioskSession(): KioskSession {
  const { session } = useStanding();
  if (session?.kind !== "kiosk") throw new Error("This screen needs a locked kiosk");
  return session;
}

export function useSwitchKioskEventMutation(): (event: PickedEvent) => Promise<void> {
  const { client } = useStanding();
  const session = useKioskSession();
  return (event) => client.update({ ...session, event: asPicked(event) });
}

/** Goes to sign-in, offline too. Whatever is still queued stays on the device for the next pairing. */
export function useUnlockKioskMutation(): () => Promise<void> {
  const { client } = useStanding();
  const { token, lockedBy } = useKioskSession();
  return async () => {
    await client.enter(null, { email: lockedBy });
    await new Line(client.services.transport, token).call("unlockKiosk").catch(noop);
  };
}
