import { useMe, useMinistry, useUpdateProfileMutation } from "@lambkin/api";
import { formatPhone } from "@lambkin/domain";
import { TextField } from "@lambkin/ui";
import type { ReactElement } from "react";
import { FormSheet, useRouteForm } from "../forms";

export function ProfileSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { name, phone } = useMe();
  const { country } = useMinistry();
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
      <TextField label="Phone" kind="phone" autoComplete="tel" {...form.field("phone")} />
    </FormSheet>
  );
}
