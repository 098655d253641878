import type { Account, Ministry } from "@lambkin/contract";
import type { DeviceServices } from "@lambkin/device";
import type { Grant, PickedEvent } from "@lambkin/domain";

export interface AccountSession {
  kind: "account";
  token: string;
  account: Account;
}

export interface KioskSession {
  kind: "kiosk";
  token: string;
  ministry: Ministry;
  event: PickedEvent;
  /** The admin's email, which sign-in is given when the kiosk is unlocked. */
  lockedBy: string;
  /** The server no longer knows the token. The device stays locked, and keeps its queue. */
  revoked?: boolean;
}

export type Session = AccountSession | KioskSession;

export function ministryOf(session: Session | null): Ministry | undefined {
  return session?.kind === "kiosk" ? session.ministry : session?.account.current?.ministry;
}

export function grantsIn(session: Session | null): readonly Grant[] {
  return session?.kind === "kiosk" ? ["kiosk"] : (session?.account.current?.grants ?? []);
}

/** Whose cache and outbox a session opens. A kiosk's are its ministry's, so that any admin can pair it again. */
export function ownerOf(session: Session | null): string {
  if (session?.kind === "kiosk") return `kiosk-${session.ministry.id}`;
  return session?.account.current?.member.id ?? "nobody";
}

type Stores = Pick<DeviceServices, "secrets" | "storage">;

/** It takes both halves: iOS keeps secrets through a reinstall, and those alone must sign nobody in. */
export async function loadSession({ secrets, storage }: Stores): Promise<Session | null> {
  const [token, rest] = await Promise.all([secrets.get("token"), storage.get("session")]);
  if (token && !rest) await secrets.remove("token");
  return token && rest ? { ...(JSON.parse(rest) as Session), token } : null;
}

export async function saveSession({ secrets, storage }: Stores, session: Session | null): Promise<void> {
  if (!session) {
    await storage.remove("session");
    return secrets.remove("token");
  }
  const { token, ...rest } = session;
  // If this is cut short, the device must not wake as a kiosk that holds an admin's token.
  if ((await secrets.get("token")) !== token) await secrets.remove("token");
  await storage.set("session", JSON.stringify(rest));
  await secrets.set("token", token);
}
