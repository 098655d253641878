import type { Draft } from "@lambkin/contract";
import { noop } from "es-toolkit";
import { useEffect } from "react";
import { useConnection, useStanding } from "../core";

/**
 * Tells the server that something on screen has been read. It skips the outbox, since reading offline
 * is no "unsent change": the item just stays new until it is seen online.
 */
export function useReadMark<Name extends "markAnnouncementRead" | "markThreadRead" | "markMyThreadRead">(
  route: Name,
  mark: Draft<Name> | undefined,
): void {
  const { workspace } = useStanding();
  const { online } = useConnection();
  const due = online && mark && JSON.stringify(mark);
  useEffect(() => {
    if (due) workspace.writeNow(route, JSON.parse(due) as Draft<Name>).catch(noop);
  }, [workspace, route, due]);
}
