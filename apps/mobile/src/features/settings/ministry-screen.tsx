import { useMinistry, useUpdateMinistryMutation } from "@lambkin/api";
import { Button, Callout, Section, TextField } from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import { FormPage, useRouteForm } from "../../components/forms";
import { PlaceFields } from "../../components/place-fields";
import { DeleteMinistrySheet } from "./delete-ministry-sheet";

export function MinistryScreen(): ReactElement {
  const update = useUpdateMinistryMutation();
  const ministry = useMinistry();
  const form = useRouteForm("updateMinistry", ministry);
  const [deleting, setDeleting] = useState(false);
  return (
    <FormPage title="Ministry" form={form} onSave={(checked) => update(form.changesIn(checked))}>
      <TextField
        label="Name"
        kind="name"
        hint="On the kiosk, claim tags and the portal."
        {...form.field("name")}
      />
      <PlaceFields timezone={form.field("timezone")} country={form.field("country")} />
      {form.values.timezone !== ministry.timezone && (
        <Callout
          tone="honey"
          icon="time"
          lead="Check your events afterwards."
          text="Their times shift with the clock: 9:00 in Chicago shows as 10:00 in New York."
        />
      )}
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
