import { useMe, useSetup, useStaffConnectionsQuery } from "@lambkin/api";
import type { Colleague } from "@lambkin/contract";
import { mayActFor } from "@lambkin/domain";

/** Those whom this member may still connect to a kid: anyone for an admin, and themselves for a volunteer. */
export function useConnectableStaff(kidId: string): Colleague[] {
  const me = useMe();
  const taken = useStaffConnectionsQuery().data?.filter((connection) => connection.kidId === kidId);
  return useSetup().staff.filter(({ id }) => mayActFor(me, id) && !taken?.some((it) => it.memberId === id));
}
