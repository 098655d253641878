import type { Account, Draft, Membership } from "@lambkin/contract";
import { isEqual } from "es-toolkit";
import { useEffect, useRef } from "react";
import {
  defineRead,
  overlaid,
  useDirectWrite,
  useQueuedWrite,
  useRead,
  useStanding,
  type DirectWrite,
  type QueuedWrite,
} from "./core";

function withCurrent(account: Account, change: (current: Membership) => Partial<Membership>): Account {
  return { ...account, current: account.current && overlaid(account.current, change(account.current)) };
}

const accountRead = defineRead("getAccount", {
  pending: {
    updateProfile: (account, changes) =>
      withCurrent(account, ({ member }) => ({ member: overlaid(member, changes) })),
    updateMinistry: (account, changes) =>
      withCurrent(account, ({ ministry }) => ({ ministry: overlaid(ministry, changes) })),
  },
});

/** Keeps the session in step with the server: a new role, a renamed ministry, an invitation that arrives. */
export function useAccountSync(): void {
  const { client, session, workspace } = useStanding();
  const mine = session?.kind === "account" ? session : undefined;
  const { data: account } = useRead(accountRead, {}, { enabled: mine !== undefined });

  useEffect(() => {
    if (mine && account && !isEqual(mine.account, account)) void client.update({ ...mine, account });
  }, [client, mine, account]);

  // Someone with no ministry has no live socket to hear of an invitation on.
  const waiting = mine?.account.current === null;
  useEffect(() => {
    const poll = waiting ? setInterval(() => workspace.reads.refresh(), 4_000) : undefined;
    return () => clearInterval(poll);
  }, [waiting, workspace]);
}

export function useRequestCodeMutation(): DirectWrite<"requestCode"> {
  return useDirectWrite("requestCode");
}

export function useVerifyCodeMutation(): (draft: Draft<"verifyCode">) => Promise<void> {
  const { client, workspace } = useStanding();
  // A code works once, so its token is kept for a retry in case loading the account fails.
  const verified = useRef<{ draft: Draft<"verifyCode">; token: string }>(undefined);
  return async (draft) => {
    if (!verified.current || !isEqual(verified.current.draft, draft)) {
      const { token } = await workspace.line.call("verifyCode", draft);
      verified.current = { draft, token };
    }
    await client.enterAccount(verified.current.token);
  };
}

/** Creates or chooses a ministry, and moves into it. */
export function useEnterMinistryMutation<Name extends "createMinistry" | "chooseMinistry">(
  route: Name,
): (draft: Draft<Name>) => Promise<void> {
  const { client, session, workspace } = useStanding();
  return async (draft) => {
    await workspace.line.call(route, draft);
    if (session) await client.enterAccount(session.token);
  };
}

export function useUpdateProfileMutation(): QueuedWrite<"updateProfile"> {
  return useQueuedWrite("updateProfile", () => ({ label: "Change my profile", records: [] }));
}

export function useUpdateMinistryMutation(): QueuedWrite<"updateMinistry"> {
  return useQueuedWrite("updateMinistry", () => ({ label: "Change the ministry's details", records: [] }));
}

/**
 * A write that ends this session along with others, after which the device returns to sign-in.
 * The outbox is cleared only on success, so a refused or offline request loses no entry.
 */
export function useLeavingMutation<Name extends "signOutEverywhere" | "deleteAccount" | "deleteMinistry">(
  route: Name,
): (draft: Draft<Name>) => Promise<void> {
  const { client, workspace } = useStanding();
  return async (draft) => {
    await workspace.line.call(route, draft);
    for (const { id } of workspace.outbox.entries.getState()) await workspace.outbox.remove(id);
    await client.enter(null);
  };
}
