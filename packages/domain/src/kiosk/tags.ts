import { matchLetters } from "../attendance";
import { hasPickupAlert, type Named } from "../people";
import { dateIn, formatDate, formatTime, type Instant } from "../time";

/** All that a name tag says of a kid. Special needs and pickup are flags, since anyone can read a shirt. */
export interface TagFacts extends Named {
  allergies: string | null;
  hasSpecialNeeds: boolean;
  hasPickupAlert: boolean;
}

interface OnBothTags {
  letters: string;
  when: string;
}

export type NameTag = { kind: "name"; room: string } & TagFacts & OnBothTags;
export type ClaimTag = { kind: "claim"; code: string; ministry: string; kids: number } & OnBothTags;
export type PaperTag = NameTag | ClaimTag;

export interface CheckInToPrint {
  checkInId: string;
  /** Without one there is no claim tag. */
  claimCode: string | null;
  /** When the event starts. */
  startsAt: Instant;
  kids: readonly (TagFacts & { room: string })[];
}

type KidOnRecord = Named &
  Parameters<typeof hasPickupAlert>[0] & { allergies: string | null; specialNeeds: string | null };

export function tagFactsOf(kid: KidOnRecord): TagFacts {
  const { first, last, allergies, specialNeeds } = kid;
  return {
    first,
    last,
    allergies,
    hasSpecialNeeds: specialNeeds !== null,
    hasPickupAlert: hasPickupAlert(kid),
  };
}

/** A name tag for each kid, then the one claim tag. Only that carries the code, and it names no kid or room. */
export function tagsFor(
  { checkInId, claimCode, startsAt, kids }: CheckInToPrint,
  { name, timezone }: { name: string; timezone: string },
): PaperTag[] {
  const when = `${formatDate(dateIn(timezone, startsAt))} · ${formatTime(startsAt, timezone)}`;
  const shared = { letters: matchLetters(checkInId), when };
  const nameTags = kids.map((kid): NameTag => ({ ...kid, ...shared, kind: "name" }));
  if (claimCode === null) return nameTags;
  return [...nameTags, { ...shared, kind: "claim", code: claimCode, ministry: name, kids: kids.length }];
}
