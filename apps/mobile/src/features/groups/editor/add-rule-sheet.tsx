import { regularsRule, type GroupRule } from "@lambkin/domain";
import { MenuSheet, type IconName, type MenuItem } from "@lambkin/ui";
import type { ReactElement } from "react";
import { useRuleChoices } from "./use-rule-choices";

export interface AddRuleSheetProps {
  onAdd: (rule: GroupRule) => void;
  onClose: () => void;
}

/** Offers only rules that have something to name: no tag rule before there is a tag. */
export function AddRuleSheet({ onAdd, onClose }: AddRuleSheetProps): ReactElement {
  const choices = useRuleChoices();
  const [[school], [tagId], [eventTypeId]] = [choices.schools, choices.tagIds, choices.eventTypeIds];
  const item = (label: string, icon: IconName, rule: GroupRule, detail?: string): MenuItem => ({
    ...{ label, icon, detail },
    onPress: () => onAdd(rule),
  });
  const byAttendance = eventTypeId
    ? [
        item(
          "Attendance",
          "calendar-outline",
          regularsRule(eventTypeId),
          "Came at least, or at most, so often",
        ),
        item("Drifting", "boat-outline", { kind: "drifting", eventTypeId }, "Used to come, and has stopped"),
      ]
    : [];

  return (
    <MenuSheet
      title="Add a rule"
      onClose={onClose}
      items={[
        item("Grade", "school-outline", { kind: "grade", from: 1, to: 1 }),
        item("Age", "hourglass-outline", { kind: "age", from: 5, to: 10 }),
        item("Gender", "male-female-outline", { kind: "gender", gender: "f" }),
        school !== undefined && item("School", "business-outline", { kind: "school", school }),
        tagId !== undefined && item("Tag", "pricetag-outline", { kind: "tag", tagId }),
        ...byAttendance,
        item("Allergies", "warning-outline", { kind: "allergies", present: true }),
        item("Special needs", "heart-outline", { kind: "specialNeeds", present: true }),
        item("Birthday", "gift-outline", { kind: "birthday", month: "this" }),
      ]}
    />
  );
}
