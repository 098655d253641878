import { useSetup, type FoundMoments } from "@lambkin/api";
import { localDate, mostMomentsCounted } from "@lambkin/contract";
import { counted, type MomentFilter } from "@lambkin/domain";
import { Button, ChoiceField, DateTimeField, optionsOf, SelectField, Sheet } from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { KidField } from "../../components/kid-field";
import { momentTypeOptions } from "../../components/moment-types";

/** "12 moments", "over 1,000 moments". */
export function countOf({ total, uncounted }: FoundMoments): string {
  return uncounted ? `over ${counted(mostMomentsCounted, "moment")}` : counted(total, "moment");
}

export interface FilterSheetProps {
  filter: MomentFilter;
  found: FoundMoments | undefined;
  onChange: (filter: MomentFilter) => void;
  onClose: () => void;
}

/** Each choice applies at once, so the button can say how many moments it leads to. */
export function FilterSheet({ filter, found, onChange, onClose }: FilterSheetProps): ReactElement {
  const { staff } = useSetup().all;
  // A date stays here while it is half typed.
  const [typed, setTyped] = useState(filter);

  function apply(next: MomentFilter): void {
    setTyped(next);
    onChange({ ...next, from: localDate.safeParse(next.from).data, to: localDate.safeParse(next.to).data });
  }

  function field<Key extends keyof MomentFilter>(
    key: Key,
  ): { value: MomentFilter[Key]; onChange: (value: MomentFilter[Key]) => void } {
    return { value: typed[key], onChange: (value) => apply({ ...typed, [key]: value }) };
  }

  const backwards = filter.from && filter.to && filter.to < filter.from;
  const footer = (
    <View className="flex-row gap-2">
      <Button variant="quiet" label="Clear" onPress={() => apply({ search: filter.search })} />
      <Button label={`Show ${found ? countOf(found) : "moments"}`} className="flex-1" onPress={onClose} />
    </View>
  );

  return (
    <Sheet title="Filter moments" onClose={onClose} footer={footer}>
      <KidField label="Kid" noneLabel="Any kid" {...field("kidId")} />
      <SelectField
        label="Author"
        options={[{ value: null, label: "Anyone" }, ...optionsOf(staff)]}
        {...field("authorId")}
      />
      <ChoiceField
        label="Type"
        options={[{ value: null, label: "Any" }, ...momentTypeOptions]}
        {...field("type")}
      />
      <View className="flex-row gap-3">
        <DateTimeField optional mode="date" label="From" className="flex-1" {...field("from")} />
        <DateTimeField
          optional
          mode="date"
          label="To"
          className="flex-1"
          error={backwards ? "This is before the start." : undefined}
          {...field("to")}
        />
      </View>
    </Sheet>
  );
}
