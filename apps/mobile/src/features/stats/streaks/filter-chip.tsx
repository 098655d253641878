import { useDirectoryQuery, useSetup } from "@lambkin/api";
import { formatGrade, grades } from "@lambkin/domain";
import { Button, Chip, ChoiceField, ChoicesField, optionsOf, Sheet, type Option } from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import { useStatsChoices } from "../use-stats-choices";
import { countFilterTerms, everyKid, type KidFilter, type StreakOrder } from "./listing";

const orders: Option<StreakOrder>[] = [
  { value: "current", label: "Current streak" },
  { value: "longest", label: "Longest streak" },
  { value: "attended", label: "Most attended" },
  { value: "away", label: "Longest away" },
  { value: "name", label: "Name" },
];

function FilterSheet({ filtering, onClose }: { filtering: boolean; onClose: () => void }): ReactElement {
  const [{ order, filter }, choose] = useStatsChoices();
  const { tags } = useSetup();
  const kids = useDirectoryQuery().data?.kids ?? [];
  const gradesInUse = grades.filter(
    (grade) => filter.grades.includes(grade) || kids.some((kid) => kid.grade === grade),
  );
  const narrow = (changes: Partial<KidFilter>): void => choose({ filter: { ...filter, ...changes } });
  return (
    <Sheet title="Sort and filter" footer={<Button label="Done" onPress={onClose} />} onClose={onClose}>
      <ChoiceField
        label="Sort by"
        options={orders}
        value={order}
        onChange={(chosen) => choose({ order: chosen })}
      />
      {gradesInUse.length > 0 && (
        <ChoicesField
          label="Grade"
          options={gradesInUse.map((grade) => ({ value: grade, label: formatGrade(grade) }))}
          value={filter.grades}
          onChange={(chosen) => narrow({ grades: chosen })}
        />
      )}
      {tags.length > 0 && (
        <ChoicesField
          label="Tag"
          options={optionsOf(tags)}
          value={filter.tagIds}
          onChange={(tagIds) => narrow({ tagIds })}
        />
      )}
      {filtering && (
        <Button variant="text" size="small" label="Clear the filter" onPress={() => narrow(everyKid)} />
      )}
    </Sheet>
  );
}

export function FilterChip(): ReactElement {
  const [{ filter }] = useStatsChoices();
  const [open, setOpen] = useState(false);
  const count = countFilterTerms(filter);
  return (
    <>
      <Chip
        icon="options-outline"
        {...(count > 0 ? { label: `Filter · ${count}`, selected: true, opens: true } : { label: "Filter" })}
        onPress={() => setOpen(true)}
      />
      {open && <FilterSheet filtering={count > 0} onClose={() => setOpen(false)} />}
    </>
  );
}
