import { Button, confirm, FieldError } from "@lambkin/ui";
import type { ReactElement, ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import type { Form } from "./use-route-form";

export interface FormFrameProps<Typed extends FieldValues, Checked> {
  title: string;
  form: Form<Typed, Checked>;
  saveLabel?: string;
  /** Return false to stay on the form, as when a person backs out of a question. */
  onSave: (checked: Checked) => unknown;
  children: ReactNode;
}

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: "Discard your changes?",
    message: "What you entered here hasn't been saved.",
    yes: "Discard",
    no: "Keep editing",
    danger: true,
  });
}

export interface FormFooterProps {
  form: { failure: string | undefined; busy: boolean };
  label?: string;
  onPress: () => Promise<unknown>;
}

export function FormFooter({ form, label = "Save", onPress }: FormFooterProps): ReactElement {
  return (
    <>
      <FieldError message={form.failure} />
      <Button label={label} busy={form.busy} onPress={() => (form.busy ? undefined : onPress())} />
    </>
  );
}
