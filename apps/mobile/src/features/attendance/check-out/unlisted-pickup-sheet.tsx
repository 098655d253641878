import { useUnlistedPickupMutation } from "@lambkin/api";
import { Text, TextField } from "@lambkin/ui";
import type { ReactElement } from "react";
import { FormSheet, useRouteForm } from "../../../components/forms";

export interface UnlistedPickupSheetProps {
  eventId: string;
  roomId?: string;
  onSaved: (kidName: string) => void;
  onClose: () => void;
}

/** Records the pickup of a kid who has no person record on this device, such as an offline kiosk's guest. */
export function UnlistedPickupSheet({
  eventId,
  roomId,
  onSaved,
  onClose,
}: UnlistedPickupSheetProps): ReactElement {
  const recordPickup = useUnlistedPickupMutation();
  const form = useRouteForm("recordUnlistedPickup", { eventId, roomId, kidName: "", adultName: "" });
  return (
    <FormSheet
      title="Kid not listed"
      saveLabel="Record pickup"
      form={form}
      onSave={(input) => recordPickup(input).then(() => onSaved(input.kidName))}
      onClose={onClose}
    >
      <Text color="soft">
        A new family isn't listed until their kiosk is back online. Match the three letters on both tags, and
        type the kid's name as it is on theirs.
      </Text>
      <TextField kind="name" label="Kid's full name" {...form.field("kidName")} />
      <TextField kind="name" label="Adult's full name" {...form.field("adultName")} />
    </FormSheet>
  );
}
