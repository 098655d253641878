import type { Gender } from "../people";
import type { Instant } from "../time";
import type { HeadCount } from "./ratio";
import { isOver, type EventStage } from "./stage";

export interface QuickStats extends HeadCount {
  genders: Record<Gender | "unknown", number>;
}

/** Until the event ends, who is checked in now. Afterwards, everyone who attended. */
export function countsAsPresent({ checkoutAt }: { checkoutAt: Instant | null }, stage: EventStage): boolean {
  return checkoutAt === null || isOver(stage);
}

export function quickStatsOf(
  attendees: readonly { personId: string | null; checkoutAt: Instant | null }[],
  stage: EventStage,
  genderOf: (personId: string) => Gender | null | undefined,
): QuickStats {
  const present = attendees.filter((attendee) => countsAsPresent(attendee, stage));
  const kidIds = present.flatMap((attendee) => attendee.personId ?? []);
  const genders = { m: 0, f: 0, unknown: 0 };
  for (const id of kidIds) genders[genderOf(id) ?? "unknown"] += 1;
  return { kids: kidIds.length, staff: present.length - kidIds.length, genders };
}
