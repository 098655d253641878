import { useState, type ReactElement } from "react";
import type { Option } from "../controls/option";
import { PickSheet } from "../overlays/pick-sheet";
import { Field, type ValueProps } from "./field";
import { FieldOpener } from "./field-opener";

export interface SelectFieldProps<Value> extends ValueProps<NoInfer<Value>> {
  options: readonly Option<Value>[];
  placeholder?: string;
}

/** One of many. For a handful, `ChoiceField` saves a tap. */
export function SelectField<Value>({
  options,
  value = null,
  onChange,
  placeholder,
  ...field
}: SelectFieldProps<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  const shown = options.find((option) => option.value === value)?.label;
  return (
    <Field {...field}>
      <FieldOpener {...field} shown={shown} placeholder={placeholder} onPress={() => setOpen(true)} />
      {open && (
        <PickSheet
          title={field.label}
          options={options}
          value={value}
          onPick={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}
