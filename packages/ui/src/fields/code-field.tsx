import { clsx } from "clsx";
import type { ReactElement, Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { Field, type ValueProps } from "./field";

export interface CodeFieldProps
  extends
    ValueProps<string>,
    Pick<TextInputProps, "autoFocus" | "autoComplete" | "secureTextEntry" | "onSubmitEditing"> {
  length: number;
  inputRef?: Ref<TextInput>;
}

/** A few large digits. One real input, so that paste, autofill and keyboard-style scanners all work. */
export function CodeField({
  label,
  hint,
  error,
  className,
  value,
  onChange,
  length,
  inputRef,
  ...input
}: CodeFieldProps): ReactElement {
  return (
    <Field {...{ label, hint, error, className }}>
      <TextInput
        ref={inputRef}
        aria-label={label}
        inputMode="numeric"
        autoComplete="off"
        // A scanner ends each code with Enter, and the next code must land here too.
        blurOnSubmit={false}
        {...input}
        value={value ?? ""}
        onChangeText={(typed) => onChange(typed.replace(/\D/g, "").slice(0, length))}
        style={{ textAlign: "center" }}
        className={clsx(
          "min-h-[72px] rounded-card border-2 bg-card font-figure text-title tracking-[10px] text-ink web:outline-none",
          error ? "border-alarm" : "border-edge focus:border-clay",
        )}
      />
    </Field>
  );
}
