import { joinWithAnd, listDiscardedDetails } from "@lambkin/domain";
import type { Side } from "./use-sides";

interface MergePlan {
  kept: Side;
  other: Side;
  /** The merged record's email. */
  email: string | null;
  joinFamilies: boolean;
}

/** One sentence for each thing that the merge discards and that the side-by-side fields do not show. */
export function describeMergeLosses({ kept, other, email, joinFamilies }: MergePlan): string[] {
  const losses = [];
  const emptiesOtherFamily = joinFamilies || other.relatives.length === 0;
  if (emptiesOtherFamily && other.family && kept.family) {
    const details = listDiscardedDetails(other.family, kept.family);
    if (details.length > 0) losses.push(`The other family's ${joinWithAnd(details)} won't be kept.`);
  }
  for (const { person } of [kept, other]) {
    if (person.portal !== "off" && person.email !== email)
      losses.push(`${person.email} will lose portal access.`);
  }
  return losses;
}
