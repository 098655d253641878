import type { ReactElement } from "react";
import { View } from "react-native";
import { Chip } from "../controls/chip";
import { toggled, type Option } from "../controls/option";
import { Field, type FieldProps, type ValueProps } from "./field";

interface Choices<Value> {
  options: readonly Option<Value>[];
}

interface ChipsProps<Value> extends FieldProps, Choices<Value> {
  role: "radio" | "checkbox";
  chosen: readonly (Value | null)[];
  onPress: (value: Value) => void;
}

function Chips<Value>({ role, options, chosen, onPress, ...field }: ChipsProps<Value>): ReactElement {
  return (
    <Field {...field}>
      <View
        role={role === "radio" ? "radiogroup" : "group"}
        aria-label={field.label}
        className="flex-row flex-wrap gap-2"
      >
        {options.map(({ value, label }) => (
          <Chip
            key={String(value)}
            role={role}
            label={label}
            selected={chosen.includes(value)}
            onPress={() => onPress(value)}
          />
        ))}
      </View>
    </Field>
  );
}

/** One of a few, as chips. */
export function ChoiceField<Value>({
  value = null,
  onChange,
  ...rest
}: ValueProps<NoInfer<Value>> & Choices<Value>): ReactElement {
  return <Chips {...rest} role="radio" chosen={[value]} onPress={onChange} />;
}

/** Any number of a few, as chips. */
export function ChoicesField<Value>({
  value,
  onChange,
  ...rest
}: ValueProps<NoInfer<Value>[]> & Choices<Value>): ReactElement {
  const chosen = value ?? [];
  return (
    <Chips
      {...rest}
      role="checkbox"
      chosen={chosen}
      onPress={(option) => onChange(toggled(chosen, option))}
    />
  );
}
