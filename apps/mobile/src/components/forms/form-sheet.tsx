import { Sheet } from "@lambkin/ui";
import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { confirmDiscard, FormFooter, type FormFrameProps } from "./form-footer";

/** A short form. It closes once saved, and asks before dropping changes. */
export function FormSheet<Typed extends FieldValues, Checked>({
  title,
  form,
  saveLabel,
  onSave,
  onClose,
  children,
}: FormFrameProps<Typed, Checked> & { onClose: () => void }): ReactElement {
  async function save(): Promise<void> {
    if (await form.submit(onSave)) onClose();
  }
  async function close(): Promise<void> {
    if (!form.dirty || (await confirmDiscard())) onClose();
  }
  return (
    <Sheet
      title={title}
      held={form.dirty}
      onClose={close}
      footer={<FormFooter form={form} label={saveLabel} onPress={save} />}
    >
      {children}
    </Sheet>
  );
}
