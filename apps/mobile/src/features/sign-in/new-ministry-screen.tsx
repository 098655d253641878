import { useEnterMinistryMutation } from "@lambkin/api";
import { Text, TextField } from "@lambkin/ui";
import type { ReactElement } from "react";
import { FormPage, useRouteForm } from "../../components/forms";
import { PlaceFields } from "../../components/place-fields";
import { suggestedPlace } from "../../components/places";

export function NewMinistryScreen(): ReactElement {
  const create = useEnterMinistryMutation("createMinistry");
  const form = useRouteForm("createMinistry", { name: "", adminName: "", ...suggestedPlace() });
  return (
    // Saving moves the whole app to the new ministry's Home, so there is nowhere to go back to.
    <FormPage
      title="Your ministry"
      form={form}
      saveLabel="Create ministry"
      onSave={create}
      onSaved={() => undefined}
    >
      <Text color="soft">{"You'll be its admin, and can invite your team next."}</Text>
      <TextField label="Ministry name" kind="name" placeholder="Grace Kids" {...form.field("name")} />
      <TextField label="Your name" kind="name" autoComplete="name" {...form.field("adminName")} />
      <PlaceFields timezone={form.field("timezone")} country={form.field("country")} />
    </FormPage>
  );
}
