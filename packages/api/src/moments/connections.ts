import type { Input, StaffConnection } from "@lambkin/contract";
import { defineRead, overlaid, partOf, useQueuedWrite, useRead, type QueuedWrite, type Read } from "../core";
import { usePersonNames } from "../families";
import { useSetup } from "../setup";

type Pair = Input<"removeConnection">;

const samePair = (a: Pair, b: Pair): boolean => a.kidId === b.kidId && a.memberId === b.memberId;

const connectionsRead = defineRead("listConnections", {
  pending: {
    saveConnection: ({ items }, saved) => ({
      items: items.some((it) => samePair(it, saved))
        ? items.map((it) => (samePair(it, saved) ? overlaid(it, saved) : it))
        : [...items, { ...saved, note: saved.note ?? null, lastMoment: null }],
    }),
    addMoment: ({ items }, { kidId, type, happenedOn, body, sensitive = false }) => ({
      items: items.map((connection) => {
        const isLatest =
          connection.kidId === kidId && happenedOn >= (connection.lastMoment?.happenedOn ?? "");
        return isLatest ? { ...connection, lastMoment: { type, happenedOn, body, sensitive } } : connection;
      }),
    }),
    removeConnection: ({ items }, pair) => ({ items: items.filter((it) => !samePair(it, pair)) }),
  },
});

/** Of every kid, with the staff who still serve. */
export function useStaffConnectionsQuery(): Read<StaffConnection[]> {
  return partOf(useRead(connectionsRead, {}), ({ items }) => items);
}

export function useSaveConnectionMutation(): QueuedWrite<"saveConnection"> {
  const [kidName, { nameOf }] = [usePersonNames(), useSetup()];
  return useQueuedWrite("saveConnection", ({ kidId, memberId }) => ({
    label: `Connect ${nameOf(memberId)} to ${kidName(kidId)}`,
    records: [],
  }));
}

export function useRemoveConnectionMutation(): QueuedWrite<"removeConnection"> {
  const [kidName, { nameOf }] = [usePersonNames(), useSetup()];
  return useQueuedWrite("removeConnection", ({ kidId, memberId }) => ({
    label: `Disconnect ${nameOf(memberId)} from ${kidName(kidId)}`,
    records: [],
  }));
}
