import type { GroupView } from "@lambkin/api";
import { audienceKinds, counted, type GroupAudience, type GroupKind } from "@lambkin/domain";
import type { IconName, Option, Tone } from "@lambkin/ui";

export const groupLooks: Record<GroupKind, { label: string; icon: IconName; tone: Tone }> = {
  smart: { label: "Smart", icon: "flash-outline", tone: "care" },
  managed: { label: "Managed", icon: "albums-outline", tone: "meadow" },
};

export const audienceOptions: Option<GroupAudience>[] = [
  { value: "kids", label: "Kids" },
  { value: "parents", label: "Parents" },
];

/** "14 kids", "1 parent". */
export function sizeOf({ audience, members }: { audience: GroupAudience; members: unknown[] }): string {
  return counted(members.length, audienceKinds[audience]);
}

/** "Smart · 14 kids". A pending membership is unknown, so it must not read as "0 kids". */
export function formatGroupSummary(group: GroupView): string {
  return `${groupLooks[group.kind].label} · ${group.isMembershipPending ? "Not counted yet" : sizeOf(group)}`;
}
