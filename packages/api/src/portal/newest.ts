import { mostNewest, newestStep, type Draft, type RouteName } from "@lambkin/contract";
import { useState } from "react";
import { useMay, useRead, type Read, type ReadDefinition } from "../core";

export interface GrowingRead<Data> extends Read<Data> {
  /** Set while there are older rows to fetch. */
  loadMore?: () => void;
}

/** A list's newest rows, and more on request. It asks nothing of a route that this member may not call. */
export function useNewest<Name extends RouteName, Data extends { items: unknown[]; more: boolean }>(
  definition: ReadDefinition<Name, Data>,
  input: Draft<Name>,
): GrowingRead<Data> {
  const [limit, setLimit] = useState(newestStep);
  const enabled = useMay(definition.route);
  const first = useRead(definition, input, { enabled });
  const longer = useRead(
    definition,
    { ...input, limit },
    { enabled: limit > newestStep, keepPrevious: true },
  );
  // The first rows are on the device, so they stay on show where the longer list can't be had.
  const read = longer.data ? longer : first;
  const next = Math.min(2 * (read.data?.items.length ?? 0), mostNewest);
  const loadMore = (): void => (next > limit ? setLimit(next) : longer.retry());
  return { ...read, loadMore: read.data?.more && read.data.items.length < mostNewest ? loadMore : undefined };
}
