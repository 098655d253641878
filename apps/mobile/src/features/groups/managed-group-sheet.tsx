import { useAddGroupMutation, useUpdateGroupMutation } from "@lambkin/api";
import type { Group } from "@lambkin/contract";
import { newId } from "@lambkin/device";
import { ChoiceField, TextField } from "@lambkin/ui";
import type { ReactElement } from "react";
import { FormSheet, useRouteForm } from "../../components/forms";
import { audienceOptions } from "./group-words";

export interface ManagedGroupSheetProps {
  /** The group to rename. Without one, the sheet adds a group. */
  group?: Group;
  onAdded?: (groupId: string) => void;
  onClose: () => void;
}

export function ManagedGroupSheet({ group, onAdded, onClose }: ManagedGroupSheetProps): ReactElement {
  const addGroup = useAddGroupMutation();
  const updateGroup = useUpdateGroupMutation();
  const form = useRouteForm("addGroup", {
    id: newId(),
    name: group?.name ?? "",
    kind: "managed",
    audience: "kids",
  });

  return (
    <FormSheet
      title={group ? "Rename group" : "New managed group"}
      form={form}
      onSave={(checked) =>
        group
          ? updateGroup({ id: group.id, name: checked.name })
          : addGroup(checked).then(() => onAdded?.(checked.id))
      }
      onClose={onClose}
    >
      <TextField label="Name" placeholder="Summer camp" autoFocus {...form.field("name")} />
      {!group && <ChoiceField label="Members" options={audienceOptions} {...form.field("audience")} />}
    </FormSheet>
  );
}
