import type { Family, Output, Person } from "@lambkin/contract";
import { counted, joinWithAnd } from "@lambkin/domain";

/** What a deletion takes. Without the server's counts, as when offline, it names the kinds. */
export function describeLoss(
  people: readonly Person[],
  family?: Family,
  counts?: Output<"previewDeletion">,
): string {
  const some = (count: number, what: string): string[] => (count > 0 ? [counted(count, what)] : []);
  const losses = [
    ...(family ? ["the family's details"] : ["their details"]),
    ...some([family, ...people].filter((owner) => owner?.photoKey).length, "photo"),
    ...(counts
      ? [
          ...some(counts.attendance, "check-in"),
          ...some(counts.moments, "moment"),
          ...some(counts.ticks, "checklist tick"),
          ...some(counts.messages, "message"),
        ]
      : ["all their check-ins, moments, checklist ticks", "messages"]),
  ];
  const names = joinWithAnd(people.map((person) => person.first));
  return `This deletes ${names} for good, along with ${joinWithAnd(losses)}. It can't be undone.`;
}
