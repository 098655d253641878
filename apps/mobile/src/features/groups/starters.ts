import type { EventType, Group } from "@lambkin/contract";
import { regularsRule } from "@lambkin/domain";

type Starter = Pick<Group, "name" | "rules">;

const byProfile: Starter[] = [
  { name: "Kids with allergies", rules: [{ kind: "allergies", present: true }] },
  { name: "Birthdays this month", rules: [{ kind: "birthday", month: "this" }] },
];

/** Smart groups that most ministries want. Those about attendance count its first event type. */
export function startersFor([eventType]: readonly EventType[]): Starter[] {
  if (!eventType) return byProfile;
  return [
    { name: "Regulars", rules: [regularsRule(eventType.id)] },
    { name: "Drifting", rules: [{ kind: "drifting", eventTypeId: eventType.id }] },
    ...byProfile,
  ];
}
