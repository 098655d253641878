import type { MergeField } from "@lambkin/domain";
import { Chip, useIsWide } from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import { View } from "react-native";

const labels: Record<MergeField, string> = {
  kid_first: "Kid's name",
  parent_first: "Parent's name",
  streak: "Streak",
  room: "Room",
  kid_last: "Kid's last name",
  parent_last: "Parent's last name",
  my_first: "My name",
  ministry: "Ministry",
};

const seldomUsed: MergeField[] = ["kid_last", "parent_last", "my_first", "ministry"];

export interface FieldChipsProps {
  fields: readonly MergeField[];
  onPick: (field: MergeField) => void;
}

export function FieldChips({ fields, onPick }: FieldChipsProps): ReactElement {
  const [unfolded, setUnfolded] = useState(false);
  const all = useIsWide() || unfolded;
  return (
    <View role="group" aria-label="Fields" className="flex-row flex-wrap gap-1.5">
      {fields
        .filter((field) => all || !seldomUsed.includes(field))
        .map((field) => (
          <Chip
            key={field}
            icon="add"
            label={labels[field]}
            className="!gap-0.5 !px-2.5"
            onPress={() => onPick(field)}
          />
        ))}
      {!all && (
        <Chip label="…" aria-label="More fields" className="!px-0" onPress={() => setUnfolded(true)} />
      )}
    </View>
  );
}
