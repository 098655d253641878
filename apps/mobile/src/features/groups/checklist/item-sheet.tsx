import {
  useAddChecklistItemMutation,
  useDeleteChecklistItemMutation,
  useRenameChecklistItemMutation,
} from "@lambkin/api";
import type { ChecklistItem } from "@lambkin/contract";
import { newId } from "@lambkin/device";
import { Button, confirm, TextField } from "@lambkin/ui";
import type { ReactElement } from "react";
import { FormSheet, useRouteForm } from "../../../components/forms";

export interface ItemSheetProps {
  groupId: string;
  /** Without one, the sheet adds an item. */
  item?: ChecklistItem;
  onAdded: (itemId: string) => void;
  onClose: () => void;
}

export function ItemSheet({ groupId, item, onAdded, onClose }: ItemSheetProps): ReactElement {
  const addItem = useAddChecklistItemMutation();
  const renameItem = useRenameChecklistItemMutation();
  const deleteItem = useDeleteChecklistItemMutation();
  const form = useRouteForm("addChecklistItem", { id: newId(), groupId, title: "", ...item });

  async function remove({ id, title }: ChecklistItem): Promise<void> {
    const message = "Every tick for it goes too.";
    if (!(await confirm({ title: `Delete ${title}?`, message, yes: "Delete", danger: true }))) return;
    await deleteItem({ id });
    onClose();
  }

  return (
    <FormSheet
      title={item ? "Edit item" : "New checklist item"}
      form={form}
      onSave={(checked) => (item ? renameItem(checked) : addItem(checked).then(() => onAdded(checked.id)))}
      onClose={onClose}
    >
      <TextField label="Item" placeholder="Permission form" autoFocus={!item} {...form.field("title")} />
      {item && (
        <Button variant="danger" icon="trash-outline" label="Delete item" onPress={() => remove(item)} />
      )}
    </FormSheet>
  );
}
