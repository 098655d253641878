import { useRemoveTextTemplateMutation, useSaveTextTemplateMutation } from "@lambkin/api";
import { newId } from "@lambkin/device";
import { isStarterTemplate, mergeFields, starterTemplates, type TextTemplate } from "@lambkin/domain";
import { Button, confirm, TextField } from "@lambkin/ui";
import type { ReactElement } from "react";
import { FormSheet, useRouteForm } from "../../../components/forms";
import { BodyEditor } from "../editor/body-editor";

export interface TemplateSheetProps {
  /** Without one, the sheet adds a template, starting from `body`. */
  template?: TextTemplate;
  body?: string;
  onClose: () => void;
}

function RemoveButton({
  template,
  onRemoved,
}: {
  template: TextTemplate;
  onRemoved: () => void;
}): ReactElement {
  const removeTemplate = useRemoveTextTemplateMutation();
  const { verb, label, message } = isStarterTemplate(template.id)
    ? {
        verb: "Restore",
        label: "Restore the first wording",
        message: "Your ministry's own wording will be lost.",
      }
    : { verb: "Delete", label: "Delete template", message: "It goes for everyone in your ministry." };

  async function remove(): Promise<void> {
    if (!(await confirm({ title: `${verb} ${template.name}?`, message, yes: verb, danger: true }))) return;
    await removeTemplate({ id: template.id });
    onRemoved();
  }
  return <Button variant="danger" size="small" label={label} className="self-start" onPress={remove} />;
}

export function TemplateSheet({ template, body = "", onClose }: TemplateSheetProps): ReactElement {
  const form = useRouteForm("saveTextTemplate", template ?? { id: newId(), name: "", body });
  return (
    <FormSheet
      title={template ? "Edit template" : "New template"}
      form={form}
      onSave={useSaveTextTemplateMutation()}
      onClose={onClose}
    >
      <TextField label="Name" {...form.field("name")} />
      <BodyEditor fields={mergeFields} note="Shared with everyone who texts" {...form.field("body")} />
      {template && !starterTemplates.includes(template) && (
        <RemoveButton template={template} onRemoved={onClose} />
      )}
    </FormSheet>
  );
}
