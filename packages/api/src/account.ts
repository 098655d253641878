import type { Draft } from "@lambkin/contract";
import { isEqual } from "es-toolkit";
import { useEffect } from "react";
import { defineRead, useDirectWrite, useRead, useStanding, type DirectWrite } from "./core";

const accountRead = defineRead("getAccount", { passing: true });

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
  return async (draft) => client.enterAccount((await workspace.line.call("verifyCode", draft)).token);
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
