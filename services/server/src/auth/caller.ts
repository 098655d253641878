import type { Membership, Ministry } from "@lambkin/contract";
import type { Grant } from "@lambkin/domain";

/** Anybody with a verified email. */
export interface AccountCaller {
  sessionId: string;
  email: string;
  grants: Grant[];
  member?: Membership["member"];
}

/** An admin, volunteer or portal parent, within one ministry. */
export interface MemberCaller extends Omit<AccountCaller, "member">, Membership {
  kiosk?: undefined;
}

export interface KioskCaller {
  kiosk: { id: string };
  ministry: Ministry;
  grants: Grant[];
  member?: undefined;
}

export type MinistryCaller = MemberCaller | KioskCaller;
export type Caller = MinistryCaller | (AccountCaller & { ministry?: undefined });
