import { usePersonNames, useSetup } from "@lambkin/api";
import { formatDate, type MomentFilter } from "@lambkin/domain";
import { Chip, ChipRow } from "@lambkin/ui";
import type { ReactElement } from "react";
import { momentTypeOptions } from "../../components/moment-types";

export interface FilterChipsProps {
  filter: MomentFilter;
  onChange: (filter: MomentFilter) => void;
  onMore: () => void;
}

/** The types are one tap away. Whatever else the sheet has set shows here, and a tap takes it off. */
export function FilterChips({ filter, onChange, onMore }: FilterChipsProps): ReactElement {
  const kidName = usePersonNames();
  const { nameOf } = useSetup();
  const { kidId, authorId, from, to, type } = filter;
  const inForce = {
    kidId: kidId && kidName(kidId),
    authorId: authorId && `By ${nameOf(authorId)}`,
    from: from && `From ${formatDate(from, "withYear")}`,
    to: to && `To ${formatDate(to, "withYear")}`,
  };
  return (
    <ChipRow>
      <Chip icon="options-outline" label="Filter" onPress={onMore} />
      {Object.entries(inForce).map(([key, label]) =>
        label ? (
          <Chip
            key={key}
            selected
            icon="close"
            label={label}
            onPress={() => onChange({ ...filter, [key]: null })}
          />
        ) : null,
      )}
      {momentTypeOptions.map(({ value, label }) => (
        <Chip
          key={value}
          label={label}
          selected={type === value}
          onPress={() => onChange({ ...filter, type: type === value ? null : value })}
        />
      ))}
    </ChipRow>
  );
}
