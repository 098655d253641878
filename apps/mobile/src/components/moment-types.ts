import { momentTypes, type MomentType } from "@lambkin/domain";
import type { IconName, Option, Tone } from "@lambkin/ui";

/** One look for each type of moment, wherever it appears. */
export const momentLooks: Record<MomentType, { label: string; tone: Tone; icon: IconName }> = {
  conversation: { label: "Conversation", tone: "meadow", icon: "chatbubble-ellipses" },
  decision: { label: "Decision", tone: "honey", icon: "sparkles" },
  prayer: { label: "Prayer", tone: "care", icon: "leaf" },
  other: { label: "Other", tone: "clay", icon: "bookmark" },
};

export const momentTypeOptions: Option<MomentType>[] = momentTypes.map((value) => ({
  value,
  label: momentLooks[value].label,
}));
