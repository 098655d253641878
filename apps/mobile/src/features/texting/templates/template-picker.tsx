import { useTextTemplates } from "@lambkin/api";
import type { TextTemplate } from "@lambkin/domain";
import { Button, Chip, confirm, Sheet } from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import { useNavigator } from "../../../navigation/screens";
import { TemplateRows } from "./template-rows";
import { TemplateSheet } from "./template-sheet";

export interface TemplatePickerProps {
  /** What is written so far. */
  body: string;
  onPick: (body: string) => void;
}

const replaceQuestion = { title: "Replace what you wrote?", yes: "Replace", no: "Keep mine" };

export function TemplatePicker({ body, onPick }: TemplatePickerProps): ReactElement {
  const navigator = useNavigator();
  const [open, setOpen] = useState<"list" | "save">();
  const close = (): void => setOpen(undefined);
  const ownWords = !useTextTemplates().some((template) => template.body === body) && body.trim() !== "";

  async function pick(template: TextTemplate): Promise<void> {
    if (ownWords && !(await confirm(replaceQuestion))) return;
    onPick(template.body);
    close();
  }

  return (
    <>
      <Chip label="Templates" onPress={() => setOpen("list")} />
      {open === "list" && (
        <Sheet title="Templates" onClose={close}>
          <TemplateRows onPick={pick} />
          {ownWords && (
            <Button
              variant="dashed"
              icon="add"
              label="Save mine as a template"
              onPress={() => setOpen("save")}
            />
          )}
          <Button
            variant="text"
            size="small"
            label="Edit templates"
            onPress={() => {
              close();
              navigator.navigate("TextTemplates");
            }}
          />
        </Sheet>
      )}
      {open === "save" && <TemplateSheet body={body} onClose={close} />}
    </>
  );
}
