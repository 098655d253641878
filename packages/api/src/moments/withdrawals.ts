import { useEffect } from "react";
import { defineRead, useDevice, useRead, useRememberedAccessor, useStanding } from "../core";

const withdrawalsRead = defineRead("countWithdrawnMoments");

/** Evicts the cached moments of closed screens once a moment has been deleted or marked sensitive. */
export function useWithdrawnMomentEviction(): void {
  const { reads } = useStanding().workspace;
  const { crashes } = useDevice();
  const count = useRead(withdrawalsRead, {}).data?.count;
  const evictedCount = useRememberedAccessor<number>("withdrawnMomentCount");

  useEffect(() => {
    if (count === undefined || count === evictedCount.getValue()) return;
    reads
      .evictUnobserved("moments")
      .then(() => evictedCount.setValue(count))
      .catch((error: unknown) => crashes.record(error));
  }, [count, evictedCount, reads, crashes]);
}
