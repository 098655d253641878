import type { EventType } from "@lambkin/contract";
import { regularsRule, type GroupRule } from "@lambkin/domain";
import type { IconName, Tone } from "@lambkin/ui";

export interface Starter {
  name: string;
  icon: IconName;
  tone: Tone;
  rules: GroupRule[];
}

const byProfile: Starter[] = [
  {
    name: "Kids with allergies",
    icon: "warning",
    tone: "alarm",
    rules: [{ kind: "allergies", present: true }],
  },
  {
    name: "Birthdays this month",
    icon: "gift",
    tone: "meadow",
    rules: [{ kind: "birthday", month: "this" }],
  },
];

/** Smart groups that most ministries want. Those about attendance count its first event type. */
export function startersFor([eventType]: readonly EventType[]): Starter[] {
  if (!eventType) return byProfile;
  return [
    { name: "Regulars", icon: "flame", tone: "clay", rules: [regularsRule(eventType.id)] },
    {
      name: "Drifting",
      icon: "boat",
      tone: "honey",
      rules: [{ kind: "drifting", eventTypeId: eventType.id }],
    },
    ...byProfile,
  ];
}
