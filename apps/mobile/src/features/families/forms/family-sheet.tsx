import { useEditFamilyMutation, useMinistry } from "@lambkin/api";
import type { Family, Input } from "@lambkin/contract";
import { formatPhone } from "@lambkin/domain";
import { TextField } from "@lambkin/ui";
import type { ReactElement } from "react";
import { FormSheet, useRouteForm } from "../../../components/forms";
import { PhotoField } from "../photos/photo-field";
import { usePhotoDrafts } from "../photos/use-photo-drafts";
import { HomeFields } from "./home-fields";

export function FamilySheet({ family, onClose }: { family: Family; onClose: () => void }): ReactElement {
  const { id, address, emergencyName, emergencyPhone, reviewNote } = family;
  const { country } = useMinistry();
  const edit = useEditFamilyMutation();
  const photos = usePhotoDrafts();
  const form = useRouteForm("updateFamily", {
    ...{ id, address, emergencyName, reviewNote },
    emergencyPhone: emergencyPhone && formatPhone(emergencyPhone, country),
  });

  async function save(checked: Input<"updateFamily">): Promise<void> {
    if (form.dirty) await edit({ ...form.changesIn(checked), id });
    await photos.save([family]);
  }

  return (
    <FormSheet title="Edit family" form={photos.guarding(form)} onSave={save} onClose={onClose}>
      <PhotoField label="Family photo" {...photos.field(family)} />
      <HomeFields field={form.field} />
      {reviewNote ? (
        <TextField
          label="From the family"
          kind="notes"
          hint="Clear this once it has a better place."
          {...form.field("reviewNote")}
        />
      ) : null}
    </FormSheet>
  );
}
