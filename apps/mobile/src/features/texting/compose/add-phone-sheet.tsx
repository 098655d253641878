import { useUpdatePersonMutation } from "@lambkin/api";
import type { Person } from "@lambkin/contract";
import { fullName } from "@lambkin/domain";
import { TextField } from "@lambkin/ui";
import type { ReactElement } from "react";
import { FormSheet, useRouteForm } from "../../../components/forms";

export function AddPhoneSheet({ parent, onClose }: { parent: Person; onClose: () => void }): ReactElement {
  const form = useRouteForm("updatePerson", { id: parent.id, phone: "" });
  return (
    <FormSheet title={fullName(parent)} form={form} onSave={useUpdatePersonMutation()} onClose={onClose}>
      <TextField
        label="Phone"
        kind="phone"
        hint="It is saved to their family's record."
        {...form.field("phone")}
      />
    </FormSheet>
  );
}
