import { Page } from "@lambkin/ui";
import { usePreventRemove } from "@react-navigation/native";
import { useRef, type ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { useNavigator } from "../../navigation/screens";
import { confirmDiscard, FormFooter, type FormFrameProps } from "./form-footer";

/** A form that is a screen of its own. Once saved it goes back, or to wherever `onSaved` leads. */
export function FormPage<Typed extends FieldValues, Checked>({
  title,
  form,
  saveLabel,
  onSave,
  onSaved,
  children,
}: FormFrameProps<Typed, Checked> & { onSaved?: () => void }): ReactElement {
  const navigator = useNavigator();
  const saved = useRef(false);

  usePreventRemove(form.dirty, ({ data }) => {
    if (saved.current) navigator.dispatch(data.action);
    else void confirmDiscard().then((discard) => discard && navigator.dispatch(data.action));
  });

  async function save(): Promise<void> {
    saved.current = await form.submit(onSave);
    if (!saved.current) return;
    if (onSaved) onSaved();
    else navigator.goBack();
  }

  return (
    <Page form title={title} footer={<FormFooter form={form} label={saveLabel} onPress={save} />}>
      {children}
    </Page>
  );
}
