import { SelectField, type ValueProps } from "@lambkin/ui";
import type { ReactElement } from "react";
import { countryOptions, timezoneOptions } from "./places";

export type PlaceFieldsProps = Record<"timezone" | "country", Omit<ValueProps<string>, "label">>;

export function PlaceFields({ timezone, country }: PlaceFieldsProps): ReactElement {
  return (
    <>
      <SelectField
        label="Time zone"
        hint="Events and streaks follow this clock."
        placeholder={timezone.value || undefined}
        options={timezoneOptions}
        {...timezone}
      />
      <SelectField
        label="Country"
        hint="For reading phone numbers as people type them."
        options={countryOptions}
        {...country}
      />
    </>
  );
}
