import type { Group } from "@lambkin/contract";
import type { GroupRule } from "@lambkin/domain";
import type { IconName, Tone } from "@lambkin/ui";
import { groupLooks } from "./group-words";

interface Appearance {
  icon: IconName;
  tone: Tone;
}

export const ruleAppearances: Record<GroupRule["kind"], Appearance> = {
  grade: { icon: "school-outline", tone: "care" },
  age: { icon: "hourglass-outline", tone: "care" },
  gender: { icon: "male-female-outline", tone: "care" },
  school: { icon: "business-outline", tone: "care" },
  tag: { icon: "pricetag-outline", tone: "care" },
  attended: { icon: "flame-outline", tone: "clay" },
  drifting: { icon: "boat-outline", tone: "honey" },
  allergies: { icon: "warning-outline", tone: "alarm" },
  specialNeeds: { icon: "heart-outline", tone: "care" },
  birthday: { icon: "gift-outline", tone: "clay" },
};

/** A smart group takes the icon and tone of its first rule, which tells groups apart in a list. */
export function getGroupAppearance({ kind, rules }: Pick<Group, "kind" | "rules">): Appearance {
  const [firstRule] = rules;
  return firstRule ? ruleAppearances[firstRule.kind] : groupLooks[kind];
}
