import { commonAllergens, listsAllergen, toggleAllergen, type CareField } from "@lambkin/domain";
import { Chip, TextField } from "@lambkin/ui";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import type { PersonForm } from "./person-draft";

export interface CareFieldsProps {
  form: PersonForm;
  conflictIn?: (field: CareField) => ReactNode;
}

/** The chips only type for you: the text is the record. */
export function CareFields({ form: { field }, conflictIn }: CareFieldsProps): ReactElement {
  const allergies = field("allergies");
  const note = allergies.value ?? "";
  return (
    <>
      <TextField
        {...allergies}
        label="Allergies"
        kind="notes"
        placeholder="What to avoid, and what to do. This prints on the name tag."
      />
      {conflictIn?.("allergies")}
      <View role="group" aria-label="Common allergens" className="flex-row flex-wrap gap-2">
        {commonAllergens.map((allergen) => (
          <Chip
            key={allergen}
            label={allergen}
            selected={listsAllergen(note, allergen)}
            onPress={() => allergies.onChange(toggleAllergen(note, allergen))}
          />
        ))}
      </View>
      <TextField
        label="Special needs"
        kind="notes"
        placeholder="What helps, and what leaders should know."
        {...field("specialNeeds")}
      />
      {conflictIn?.("specialNeeds")}
    </>
  );
}
