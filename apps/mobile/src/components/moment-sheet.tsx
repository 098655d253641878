import {
  useAddMomentMutation,
  useDeleteMomentMutation,
  useMe,
  useSetup,
  useUpdateMomentMutation,
  type MomentView,
} from "@lambkin/api";
import { newId } from "@lambkin/device";
import { formatDay } from "@lambkin/domain";
import { Button, ChoiceField, confirm, DateTimeField, SwitchField, TextField, toast } from "@lambkin/ui";
import { omit } from "es-toolkit";
import type { ReactElement } from "react";
import { FormSheet, useRouteForm } from "./forms";
import { KidField } from "./kid-field";
import { momentTypeOptions } from "./moment-types";
import { useClock } from "./use-clock";

export interface MomentSheetProps {
  /** The kid that a new moment starts with. */
  kidId?: string;
  /** The moment to edit. Without one, the sheet adds a moment. */
  moment?: MomentView;
  onClose: () => void;
}

export function MomentSheet({ kidId = "", moment, onClose }: MomentSheetProps): ReactElement {
  const { today } = useClock();
  const { nameOf } = useSetup();
  const me = useMe();
  const addMoment = useAddMomentMutation();
  const updateMoment = useUpdateMomentMutation();
  const deleteMoment = useDeleteMomentMutation();
  const form = useRouteForm(
    "addMoment",
    moment
      ? omit(moment, ["kid"])
      : { id: newId(), kidId, type: "conversation", body: "", happenedOn: today, sensitive: false },
  );
  const author = moment && moment.authorId !== me.id ? nameOf(moment.authorId) : "you";

  async function remove({ id, kid, happenedOn }: MomentView): Promise<void> {
    const agreed = await confirm({
      title: "Delete this moment?",
      message: `The moment with ${kid.first} on ${formatDay(happenedOn, today)} will be gone for everyone.`,
      yes: "Delete",
      danger: true,
    });
    if (!agreed) return;
    await deleteMoment({ id });
    onClose();
  }

  return (
    <FormSheet
      title={moment ? "Edit moment" : "New moment"}
      form={form}
      onSave={async (checked) => {
        const { sent } = await (moment
          ? updateMoment({ ...form.changesIn(checked), id: moment.id })
          : addMoment(checked));
        if (sent) toast("Moment saved");
      }}
      onClose={onClose}
    >
      <KidField label="Kid" {...form.field("kidId")} />
      <TextField
        label="What happened"
        kind="notes"
        placeholder="What would you want to remember a year from now?"
        autoFocus={kidId !== ""}
        {...form.field("body")}
      />
      <ChoiceField label="Type" options={momentTypeOptions} {...form.field("type")} />
      <SwitchField
        label="Sensitive"
        hint={
          form.values.sensitive ? `Only ${author} and admins can read it.` : "Off: all staff can read it."
        }
        {...form.field("sensitive")}
      />
      <DateTimeField label="Date" mode="date" {...form.field("happenedOn")} />
      {moment && (
        <Button variant="danger" icon="trash-outline" label="Delete moment" onPress={() => remove(moment)} />
      )}
    </FormSheet>
  );
}
