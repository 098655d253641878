import { useSetup } from "@lambkin/api";
import type { Family } from "@lambkin/contract";
import { Chip, ChipRow, optionsOf, SelectChip } from "@lambkin/ui";
import type { ReactElement } from "react";
import { gradeOptions } from "../../../components/grade-options";
import { anyKid, awaitsReview, isNarrowed, type FamilyFilter } from "./family-filter";

export interface FilterChipsProps {
  families: readonly Family[];
  filter: FamilyFilter;
  onChange: (filter: FamilyFilter) => void;
}

export function FilterChips({ families, filter, onChange }: FilterChipsProps): ReactElement {
  const { tags } = useSetup();
  const { allergies, specialNeeds, show } = filter;
  const set = (changes: Partial<FamilyFilter>): void => onChange({ ...filter, ...changes });
  const shelf = (
    label: string,
    name: FamilyFilter["show"],
    holds: (family: Family) => boolean,
  ): ReactElement | false =>
    (show === name || families.some(holds)) && (
      <Chip
        label={label}
        selected={show === name}
        onPress={() => set({ show: show === name ? undefined : name })}
      />
    );

  return (
    <ChipRow>
      <Chip label="All" selected={!isNarrowed(filter)} onPress={() => onChange(anyKid)} />
      {shelf("To review", "review", awaitsReview)}
      <Chip label="Allergies" selected={allergies} onPress={() => set({ allergies: !allergies })} />
      <Chip label="Needs" selected={specialNeeds} onPress={() => set({ specialNeeds: !specialNeeds })} />
      <SelectChip
        label="Grade"
        options={gradeOptions("Any grade")}
        value={filter.grade}
        onChange={(grade) => set({ grade })}
      />
      {tags.length > 0 && (
        <SelectChip
          label="Tag"
          options={[{ value: null, label: "Any tag" }, ...optionsOf(tags)]}
          value={filter.tagId}
          onChange={(tagId) => set({ tagId })}
        />
      )}
      {shelf("Archived", "archived", (family) => family.people.some((person) => person.archived))}
    </ChipRow>
  );
}
