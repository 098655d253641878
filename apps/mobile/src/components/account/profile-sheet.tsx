import { useMay, useMe, useMinistry, useUpdateProfileMutation } from "@lambkin/api";
import { formatPhone } from "@lambkin/domain";
import { Callout, TextField } from "@lambkin/ui";
import type { ReactElement } from "react";
import { FormSheet, useRouteForm } from "../forms";

export function ProfileSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { name, phone } = useMe();
  const { country } = useMinistry();
  const isStaff = useMay("getSetup");
  const update = useUpdateProfileMutation();
  const form = useRouteForm("updateProfile", { name, phone: phone && formatPhone(phone, country) });
  return (
    <FormSheet
      title="My profile"
      form={form}
      onSave={(checked) => update(form.changesIn(checked))}
      onClose={onClose}
    >
      <TextField label="Name" kind="name" autoComplete="name" {...form.field("name")} />
      {isStaff ? (
        <TextField
          label="Phone"
          kind="phone"
          autoComplete="tel"
          hint="Only admins see this."
          {...form.field("phone")}
        />
      ) : (
        <Callout
          tone="care"
          text="New phone, email or address? Write to the team under Messages, and they'll update your family's record."
        />
      )}
    </FormSheet>
  );
}
