import { clsx } from "clsx";
import type { ReactElement, SyntheticEvent } from "react";
import type { DateTimeFieldProps } from "./date-time-props";
import { Field, fieldBox, typedText } from "./field";

export function DateTimeField({ mode, value = null, onChange, ...field }: DateTimeFieldProps): ReactElement {
  // A half-typed date reads as blank and fires no change, so it is looked at again on leaving.
  function report({ currentTarget: input }: SyntheticEvent<HTMLInputElement>): void {
    const typed = input.value || (input.validity.badInput ? "" : null);
    if (typed !== value) onChange(typed);
  }
  return (
    <Field {...field}>
      <input
        type={mode}
        aria-label={field.label}
        max={mode === "date" ? "9999-12-31" : undefined}
        value={value ?? ""}
        onChange={report}
        onBlur={report}
        className={clsx(fieldBox(field.error), typedText, "w-full min-w-0 appearance-none")}
      />
    </Field>
  );
}
