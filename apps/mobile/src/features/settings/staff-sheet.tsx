import { useAddStaffMutation, useUpdateStaffMutation } from "@lambkin/api";
import { email, nowhere, routes, type StaffMember } from "@lambkin/contract";
import { newId } from "@lambkin/device";
import { roleNames } from "@lambkin/domain";
import { ChoiceField, SwitchField, Text, TextField, toast } from "@lambkin/ui";
import type { ReactElement } from "react";
import { FormSheet, useSchemaForm } from "../../components/forms";
import { StaffStanding } from "./staff-standing";

const anyStaff = routes.addStaff.input(nowhere);
const invitedStaff: typeof anyStaff = anyStaff.extend({ email });

const roleHints = {
  staff: "Sees families, takes attendance, adds moments and ticks checklists.",
  admin: "Does everything, including editing families and settings.",
};
const roleOptions = (["staff", "admin"] as const).map((value) => ({ value, label: roleNames[value] }));

export interface StaffSheetProps {
  /** Without one, the sheet adds someone. */
  member?: StaffMember;
  signsIn: boolean;
  onClose: () => void;
}

export function StaffSheet({ member, signsIn, onClose }: StaffSheetProps): ReactElement {
  const add = useAddStaffMutation();
  const update = useUpdateStaffMutation();
  const form = useSchemaForm(
    signsIn ? invitedStaff : anyStaff,
    member ?? { id: newId(), name: "", email: "", role: "staff" },
  );
  const inviting = !member && signsIn;

  return (
    <FormSheet
      title={member?.name ?? (signsIn ? "Invite staff" : "New helper")}
      form={form}
      saveLabel={inviting ? "Send invitation" : "Save"}
      onSave={async (checked) => {
        await (member ? update({ ...form.changesIn(checked), id: member.id }) : add(checked));
        if (inviting) toast("Invitation sent");
      }}
      onClose={onClose}
    >
      {!signsIn && (
        <Text color="soft">
          {"A helper can't sign in, but can be checked in to a room, so that its ratio is right."}
        </Text>
      )}
      {member?.email && <Text color="soft">{`Signs in with ${member.email}`}</Text>}
      <TextField label="Name" kind="name" {...form.field("name")} />
      {inviting && <TextField label="Email" kind="email" {...form.field("email")} />}
      {signsIn && (
        <ChoiceField
          label="Role"
          hint={roleHints[form.values.role]}
          options={roleOptions}
          {...form.field("role")}
        />
      )}
      {signsIn && form.values.role === "staff" && (
        <SwitchField
          label="May text parents"
          hint="From their own number, and in portal conversations."
          {...form.field("canText")}
        />
      )}
      {member && <StaffStanding member={member} onDone={onClose} />}
    </FormSheet>
  );
}
