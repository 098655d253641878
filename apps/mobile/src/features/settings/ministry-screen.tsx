import { useLeavingMutation, useMinistry, useUpdateMinistryMutation } from "@lambkin/api";
import { Button, Callout, Section, TextField } from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import { FormPage, FormSheet, useRouteForm } from "../../components/forms";
import { PlaceFields } from "../../components/place-fields";
import { useEmptyOutbox } from "../../components/use-empty-outbox";

function DeleteMinistrySheet({ onClose }: { onClose: () => void }): ReactElement {
  const { name } = useMinistry();
  const emptyOutbox = useEmptyOutbox();
  const deleteMinistry = useLeavingMutation("deleteMinistry");
  const form = useRouteForm("deleteMinistry", { name: "" });
  return (
    <FormSheet
      title={`Delete ${name}?`}
      form={form}
      saveLabel="Delete everything"
      onSave={async (typed) => (await emptyOutbox()) && deleteMinistry(typed)}
      onClose={onClose}
    >
      <Callout
        tone="alarm"
        icon="warning"
        lead="This can't be undone."
        text="Every family, photo, event, moment and message goes, and all staff, parents and kiosks are signed out. To keep a copy, export everything first."
      />
      <TextField label="Ministry name" hint={`Type ${name} to confirm.`} {...form.field("name")} />
    </FormSheet>
  );
}

export function MinistryScreen(): ReactElement {
  const update = useUpdateMinistryMutation();
  const form = useRouteForm("updateMinistry", useMinistry());
  const [deleting, setDeleting] = useState(false);
  return (
    <FormPage title="Ministry" form={form} onSave={(checked) => update(form.changesIn(checked))}>
      <TextField
        label="Name"
        kind="name"
        hint="Shown at the kiosk, on claim tags and in the portal."
        {...form.field("name")}
      />
      <PlaceFields timezone={form.field("timezone")} country={form.field("country")} />
      <Section title="Closing down">
        <Button
          variant="danger"
          size="small"
          icon="trash-outline"
          label="Delete this ministry"
          className="self-start"
          onPress={() => setDeleting(true)}
        />
      </Section>
      {deleting && <DeleteMinistrySheet onClose={() => setDeleting(false)} />}
    </FormPage>
  );
}
