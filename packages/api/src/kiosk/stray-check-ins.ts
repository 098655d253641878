import type { StrayCheckIn } from "@lambkin/contract";
import {
  defineRead,
  partOf,
  useMay,
  useQueuedWrite,
  useRead,
  withRemoved,
  type QueuedWrite,
  type Read,
} from "../core";

const straysRead = defineRead("listStrayCheckIns", {
  pending: { dismissStrayCheckIn: ({ items }, { id }) => ({ items: withRemoved(items, id) }) },
});

export function useStrayCheckInsQuery(): Read<StrayCheckIn[]> {
  return partOf(useRead(straysRead, {}, { enabled: useMay("listStrayCheckIns") }), ({ items }) => items);
}

export function useDismissStrayCheckInMutation(): QueuedWrite<"dismissStrayCheckIn"> {
  return useQueuedWrite("dismissStrayCheckIn", ({ id }) => ({
    label: "Dismiss a check-in that couldn't be saved",
    records: [id],
  }));
}
