import { useMinistry, useResendInvitationMutation, useUpdateStaffMutation } from "@lambkin/api";
import type { StaffMember } from "@lambkin/contract";
import { formatPhone } from "@lambkin/domain";
import { Button, confirm, toast } from "@lambkin/ui";
import type { ReactElement } from "react";
import { Linking, View } from "react-native";

/** What an admin can do about someone's place on the staff. */
export function StaffStanding({ member, onDone }: { member: StaffMember; onDone: () => void }): ReactElement {
  const { id, name, phone, status } = member;
  const { country } = useMinistry();
  const update = useUpdateStaffMutation();
  const resend = useResendInvitationMutation();
  const ending =
    status === "invited"
      ? { title: `Cancel the invitation to ${name}?`, yes: "Cancel invitation", no: "Keep it" }
      : {
          title: `Disable ${name}?`,
          message: "Their staff access ends at once. What they recorded stays.",
          yes: "Disable",
        };

  return (
    <View className="flex-row flex-wrap gap-2 pt-1">
      {phone && (
        <Button
          variant="quiet"
          size="small"
          icon="call-outline"
          label={formatPhone(phone, country)}
          onPress={() => Linking.openURL(`tel:${phone}`)}
        />
      )}
      {status === "invited" && (
        <Button
          variant="quiet"
          size="small"
          icon="mail-outline"
          label="Resend"
          onPress={() => resend({ id }).then(() => toast("Invitation sent"))}
        />
      )}
      {status === "disabled" ? (
        <Button
          variant="outline"
          size="small"
          label="Enable"
          onPress={() => update({ id, disabled: false }).then(onDone)}
        />
      ) : (
        <Button
          variant="danger"
          size="small"
          label={ending.yes}
          onPress={async () =>
            (await confirm({ ...ending, danger: true })) && update({ id, disabled: true }).then(onDone)
          }
        />
      )}
    </View>
  );
}
