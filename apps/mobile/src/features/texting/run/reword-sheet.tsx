import { requiredText } from "@lambkin/contract";
import { limits, partsOf } from "@lambkin/domain";
import { TextField } from "@lambkin/ui";
import type { ReactElement } from "react";
import { z } from "zod";
import { FormSheet, useSchemaForm } from "../../../components/forms";

export interface RewordSheetProps {
  body: string;
  onSave: (body: string) => Promise<void>;
  onClose: () => void;
}

export function RewordSheet({ body, onSave, onClose }: RewordSheetProps): ReactElement {
  const addsNoField = (typed: string): boolean =>
    partsOf(typed).every(({ kind, text }) => kind === "words" || body.includes(text));
  const schema = z.object({
    body: requiredText(limits.longText, "Write the text.").refine(
      addsNoField,
      "Fields aren't filled in here. Type the name itself.",
    ),
  });
  const form = useSchemaForm(schema, { body });
  return (
    <FormSheet
      title="Change this text"
      form={form}
      onSave={(checked) => onSave(checked.body)}
      onClose={onClose}
    >
      <TextField
        label="Text"
        kind="notes"
        hint="Only this one changes. To change the others too, tap Stop, then Edit."
        {...form.field("body")}
      />
    </FormSheet>
  );
}
