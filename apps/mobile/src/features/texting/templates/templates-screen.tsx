import type { TextTemplate } from "@lambkin/domain";
import { Button, Page } from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import { TemplateRows } from "./template-rows";
import { TemplateSheet } from "./template-sheet";

export function TemplatesScreen(): ReactElement {
  const [editing, setEditing] = useState<{ template?: TextTemplate }>();
  return (
    <Page narrow above="Shared by your ministry" title="Templates">
      <TemplateRows onPick={(template) => setEditing({ template })} />
      <Button variant="dashed" icon="add" label="Add a template" onPress={() => setEditing({})} />
      {editing && <TemplateSheet template={editing.template} onClose={() => setEditing(undefined)} />}
    </Page>
  );
}
