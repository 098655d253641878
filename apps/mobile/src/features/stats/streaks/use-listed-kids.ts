import { useDirectoryQuery } from "@lambkin/api";
import type { StreakReport } from "@lambkin/contract";
import { streakTests, type StreakKind } from "@lambkin/domain";
import { useMemo } from "react";
import { peopleNamed } from "../../../components/person-picker";
import {
  gatheringsInRange,
  passesFilter,
  rankKids,
  type KidFilter,
  type ListedKid,
  type StreakOrder,
} from "./listing";

interface Listing {
  order: StreakOrder;
  filter: KidFilter;
  kind: StreakKind | undefined;
  search: string;
}

/** `filtered` is what the tiles count. `listed` is what a tile and the search leave of it. */
export function useListedKids(
  report: StreakReport | undefined,
  { order, filter, kind, search }: Listing,
): { filtered: ListedKid[]; listed: ListedKid[] } {
  const kids = useDirectoryQuery().data?.kids;

  const filtered = useMemo(() => {
    if (!kids || !report || gatheringsInRange(report).length === 0) return [];
    return rankKids(kids, report, order).filter(({ kid }) => passesFilter(filter, kid));
  }, [kids, report, order, filter]);

  const listed = useMemo(() => {
    const ofKind = kind ? filtered.filter(({ streak }) => streakTests[kind](streak)) : filtered;
    if (!search) return ofKind;
    const named = new Set(peopleNamed(search, kids ?? []));
    return ofKind.filter(({ kid }) => named.has(kid));
  }, [kids, filtered, kind, search]);

  return { filtered, listed };
}
