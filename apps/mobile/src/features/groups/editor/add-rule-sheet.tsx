import { regularsRule, type GroupRule } from "@lambkin/domain";
import { MenuSheet, type MenuItem } from "@lambkin/ui";
import type { ReactElement } from "react";
import { ruleAppearances } from "../group-appearance";
import { useRuleChoices } from "./use-rule-choices";

export interface AddRuleSheetProps {
  onAdd: (rule: GroupRule) => void;
  onClose: () => void;
}

/** Offers only rules that have something to name: no tag rule before there is a tag. */
export function AddRuleSheet({ onAdd, onClose }: AddRuleSheetProps): ReactElement {
  const choices = useRuleChoices();
  const [[school], [tagId], [eventTypeId]] = [choices.schools, choices.tagIds, choices.eventTypeIds];
  const createItem = (label: string, rule: GroupRule, detail?: string): MenuItem => ({
    label,
    detail,
    icon: ruleAppearances[rule.kind].icon,
    onPress: () => onAdd(rule),
  });
  const byAttendance = eventTypeId
    ? [
        createItem("Attendance", regularsRule(eventTypeId), "Came at least, or at most, so often"),
        createItem("Drifting", { kind: "drifting", eventTypeId }, "Used to come, and has stopped"),
      ]
    : [];

  return (
    <MenuSheet
      title="Add a rule"
      onClose={onClose}
      items={[
        createItem("Grade", { kind: "grade", from: 1, to: 1 }),
        createItem("Age", { kind: "age", from: 5, to: 10 }),
        createItem("Gender", { kind: "gender", gender: "f" }),
        school !== undefined && createItem("School", { kind: "school", school }),
        tagId !== undefined && createItem("Tag", { kind: "tag", tagId }),
        ...byAttendance,
        createItem("Allergies", { kind: "allergies", present: true }),
        createItem("Special needs", { kind: "specialNeeds", present: true }),
        createItem("Birthday", { kind: "birthday", month: "this" }),
      ]}
    />
  );
}
