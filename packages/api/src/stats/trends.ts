import type { Draft, TrendReport } from "@lambkin/contract";
import { defineRead, useRead, type Read } from "../core";

const trendsRead = defineRead("getTrends", { requiresFocus: true });

export function useTrendsQuery(asked: Draft<"getTrends">): Read<TrendReport> {
  return useRead(trendsRead, asked);
}
