import { joinWithAnd } from "../words";

/** Why a record can't be deleted yet: the room would lose the kid's allergies and pickup list. */
export function stillCheckedIn(kids: readonly { first: string }[]): string {
  const names = joinWithAnd(kids.map((kid) => kid.first));
  return `${names} ${kids.length === 1 ? "is" : "are"} checked in right now. Check them out before deleting.`;
}
