import type { Membership, Ministry } from "@lambkin/contract";
import type { Grant } from "@lambkin/domain";

interface OnDevice {
  /** How far the device's clock runs ahead of ours, where it said what time it has. */
  deviceAheadMs?: number;
}

/** Anybody with a verified email. */
export interface AccountCaller extends OnDevice {
  sessionId: string;
  email: string;
  grants: Grant[];
  member?: Membership["member"];
}

/** An admin, volunteer or portal parent, within one ministry. */
export interface MemberCaller extends Omit<AccountCaller, "member">, Membership {
  kiosk?: undefined;
}

export interface KioskCaller extends OnDevice {
  kiosk: { id: string };
  ministry: Ministry;
  grants: Grant[];
  member?: undefined;
}

export type MinistryCaller = MemberCaller | KioskCaller;
export type Caller = MinistryCaller | (AccountCaller & { ministry?: undefined });
