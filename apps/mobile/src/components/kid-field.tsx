import { usePersonNames } from "@lambkin/api";
import { Button, Field, FieldOpener, type ValueProps } from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import { PersonPicker } from "./person-picker";

export interface KidFieldProps extends ValueProps<string | null> {
  /** Where no kid is a choice too, what that is called. */
  noneLabel?: string;
}

export function KidField({ value, onChange, noneLabel, ...field }: KidFieldProps): ReactElement {
  const nameOf = usePersonNames();
  const [open, setOpen] = useState(false);

  function pick(kidId: string | null): void {
    setOpen(false);
    onChange(kidId);
  }

  return (
    <Field {...field}>
      <FieldOpener
        {...field}
        shown={value ? nameOf(value) : undefined}
        placeholder={noneLabel}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PersonPicker
          title={field.label}
          footer={noneLabel ? <Button variant="quiet" label={noneLabel} onPress={() => pick(null)} /> : null}
          onPick={(kid) => pick(kid.id)}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}
