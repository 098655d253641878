import { useRemoveConnectionMutation, useSaveConnectionMutation, useSetup } from "@lambkin/api";
import type { Person, StaffConnection } from "@lambkin/contract";
import { Button, confirm, optionsOf, SelectField, TextField } from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import { FormSheet, useRouteForm } from "../../../components/forms";
import { useConnectableStaff } from "./use-connectable-staff";

export interface ConnectionSheetProps {
  kid: Person;
  /** Without one, the sheet makes a new connection. */
  connection?: StaffConnection;
  onClose: () => void;
}

export function ConnectionSheet({ kid, connection, onClose }: ConnectionSheetProps): ReactElement {
  const { nameOf } = useSetup();
  const saveConnection = useSaveConnectionMutation();
  const removeConnection = useRemoveConnectionMutation();
  // As at opening, or the chosen name would drop out of the list while it is being saved.
  const [staff] = useState(useConnectableStaff(kid.id));
  const onlyChoice = staff.length === 1 ? staff[0]?.id : undefined;
  const form = useRouteForm("saveConnection", {
    kidId: kid.id,
    memberId: connection?.memberId ?? onlyChoice ?? "",
    note: connection?.note ?? "",
  });
  const pair = `${nameOf(form.values.memberId)} and ${kid.first}`;

  async function remove(): Promise<void> {
    const message = "Their note goes too. Moments stay.";
    if (!(await confirm({ title: `Disconnect ${pair}?`, message, yes: "Remove", danger: true }))) return;
    await removeConnection(form.values);
    onClose();
  }

  return (
    <FormSheet
      title={connection ? pair : `Connect staff to ${kid.first}`}
      form={form}
      onSave={(input) => saveConnection({ ...input, note: form.changesIn(input).note })}
      onClose={onClose}
    >
      {!connection && (
        <SelectField label="Staff member" options={optionsOf(staff)} {...form.field("memberId")} />
      )}
      <TextField
        label="Note"
        kind="notes"
        placeholder="Small group leader. Ask about soccer."
        hint="Optional. All staff can read it."
        {...form.field("note")}
      />
      {connection && (
        <Button variant="danger" icon="trash-outline" label="Remove connection" onPress={remove} />
      )}
    </FormSheet>
  );
}
