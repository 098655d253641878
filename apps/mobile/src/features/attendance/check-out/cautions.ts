import { formatTime } from "@lambkin/domain";
import type { Claimed } from "./use-release";

export const cannotVerify = "Can't verify: match the letters and name the adult.";

/** Why the code alone won't release a kid. */
export function getCautions(
  { kid, stay, checkoutAt, lists }: Claimed,
  claimCode: string | undefined,
  timezone: string,
): string[] {
  const { first } = kid;
  const alert = lists.barred.length > 0 ? [`${first} has a pickup alert.`] : [];
  if (checkoutAt)
    return [
      `${first} was already checked out at ${formatTime(checkoutAt, timezone)}.`,
      cannotVerify,
      ...alert,
    ];
  if (!stay) return [cannotVerify, ...alert];
  if (stay.twoTags) return [`Two tags are out for ${first}, so neither is proof.`, ...alert];
  if (stay.claimCodes.length === 0) return [`${first} was checked in without a code.`, ...alert];
  if (!claimCode) return ["There is no claim tag. Ask for ID unless you know them.", ...alert];
  return stay.claimCodes.includes(claimCode) ? alert : [`That code is not ${first}'s. Ask for ID.`, ...alert];
}
