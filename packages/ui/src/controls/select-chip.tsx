import { useState, type ReactElement } from "react";
import type { IconName } from "../basics/icon";
import { PickSheet } from "../overlays/pick-sheet";
import { Chip, type ChipProps } from "./chip";
import type { Option } from "./option";

export interface SelectChipProps<Value> extends Pick<ChipProps, "tinted"> {
  /** Shown while the value is null, and as the list's title. */
  label: string;
  icon?: IconName;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SelectChip<Value>({
  label,
  icon,
  tinted,
  options,
  value,
  onChange,
}: SelectChipProps<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  const chosen = value === null ? undefined : options.find((option) => option.value === value);
  return (
    <>
      <Chip
        opens
        icon={icon}
        label={chosen?.label ?? label}
        aria-label={chosen ? `${label}: ${chosen.label}` : label}
        tinted={tinted}
        selected={chosen !== undefined && !tinted}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PickSheet
          title={label}
          options={options}
          value={value}
          onPick={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
