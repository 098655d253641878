import { useEnterMinistryMutation } from "@lambkin/api";
import { SelectField, Text, TextField } from "@lambkin/ui";
import type { ReactElement } from "react";
import { FormPage, useRouteForm } from "../../components/forms";
import { countryOptions, suggestedPlace, timezoneOptions } from "../../components/places";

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
      <SelectField
        label="Time zone"
        hint="Events and streaks follow this clock."
        options={timezoneOptions}
        {...form.field("timezone")}
      />
      <SelectField
        label="Country"
        hint="For reading phone numbers as people type them."
        options={countryOptions}
        {...form.field("country")}
      />
    </FormPage>
  );
}
