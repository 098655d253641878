import { useState, type ReactElement } from "react";
import type { ValueProps } from "./field";
import { TextField, type TextFieldProps } from "./text-field";

export type NumberFieldProps = ValueProps<number | null> & Pick<TextFieldProps, "placeholder" | "inputRef">;

const numberIn = (typed: string): number | null => (typed.trim() === "" ? null : Number(typed));

/** Blank is null, never 0. What isn't a number stays on show, as NaN, for the form to explain. */
export function NumberField({ value = null, onChange, ...field }: NumberFieldProps): ReactElement {
  const [typed, setTyped] = useState("");
  return (
    <TextField
      {...field}
      kind="digits"
      value={Object.is(numberIn(typed), value) ? typed : String(value ?? "")}
      onChange={(text) => {
        setTyped(text);
        onChange(numberIn(text));
      }}
    />
  );
}
