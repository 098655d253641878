import { useRemembered, useSetup } from "@lambkin/api";
import type { RangeChoice, StreakCounting } from "@lambkin/domain";
import { useMemo } from "react";
import { everyKid, type KidFilter, type StreakOrder } from "./streaks/listing";

interface StatsChoices {
  tab: string;
  range: RangeChoice;
  order: StreakOrder;
  filter: KidFilter;
  streakTypeId?: string;
  trendTypeId?: string;
  /** By event type, where this member looks at it another way than its default. */
  countings: Partial<Record<string, StreakCounting>>;
}

export const usualRange: RangeChoice = { period: "12-weeks" };

const usual: StatsChoices = {
  tab: "streaks",
  range: usualRange,
  order: "current",
  filter: everyKid,
  countings: {},
};

export function useStatsChoices(): [StatsChoices, (changes: Partial<StatsChoices>) => void] {
  const [saved, save] = useRemembered<Partial<StatsChoices>>("stats");
  const { tags } = useSetup();
  const savedFilter = saved?.filter ?? everyKid;
  // A tag that was deleted after it was chosen would match no kid, and has no chip to turn it off.
  const filter = useMemo(
    () => ({
      ...savedFilter,
      tagIds: savedFilter.tagIds.filter((tagId) => tags.some(({ id }) => id === tagId)),
    }),
    [savedFilter, tags],
  );
  return [{ ...usual, ...saved, filter }, (changes) => void save({ ...saved, ...changes })];
}
