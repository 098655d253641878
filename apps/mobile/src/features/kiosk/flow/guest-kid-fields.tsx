import { formatGrade, formatGuestAge, grades, limits, type Guest } from "@lambkin/domain";
import { Card, Field, Grid } from "@lambkin/ui";
import { range } from "es-toolkit";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import type { Form } from "../../../components/forms";
import { ChoiceSheet } from "../parts/choice-sheet";
import { KioskButton } from "../parts/kiosk-button";
import { KioskField } from "../parts/kiosk-field";

const stages = [
  ...range(6).map((age) => ({ label: formatGuestAge(age), age, grade: null })),
  ...grades.map((grade) => ({ label: formatGrade(grade), age: null, grade })),
];

export interface GuestKidFieldsProps {
  form: Form<Guest, Guest>;
  index: number;
  onRemove?: () => void;
}

export function GuestKidFields({ form, index, onRemove }: GuestKidFieldsProps): ReactElement {
  const [choosing, setChoosing] = useState(false);
  const age = form.field(`kids.${index}.age`);
  const grade = form.field(`kids.${index}.grade`);
  const allergic = form.field(`kids.${index}.hasAllergies`);
  const stage = stages.find((it) => it.age === age.value && it.grade === grade.value);

  return (
    <Card role="group" aria-label={`Kid ${index + 1}`} className="gap-3">
      <Grid>
        <KioskField label="Kid's first name" kind="name" {...form.field(`kids.${index}.first`)} />
        <KioskField label="Last name, if not yours" kind="name" {...form.field(`kids.${index}.last`)} />
        <Field label="Age or grade">
          <KioskButton
            variant="quiet"
            icon="chevron-down"
            label={stage?.label ?? "Choose"}
            aria-label={`Age or grade: ${stage?.label ?? "Choose"}`}
            onPress={() => setChoosing(true)}
          />
        </Field>
        <Field label="Any allergies?" error={allergic.error}>
          <View role="radiogroup" aria-label="Any allergies?" className="flex-row gap-2">
            {[false, true].map((answer) => (
              <KioskButton
                key={String(answer)}
                role="radio"
                aria-checked={allergic.value === answer}
                variant={allergic.value === answer ? "main" : "quiet"}
                label={answer ? "Yes" : "No"}
                className="flex-1"
                onPress={() => allergic.onChange(answer)}
              />
            ))}
          </View>
        </Field>
      </Grid>
      {allergic.value && (
        <KioskField
          autoFocus
          label="Allergic to"
          hint="This prints on the name tag."
          maxLength={limits.note}
          {...form.field(`kids.${index}.allergies`)}
        />
      )}
      {onRemove && (
        <KioskButton variant="text" label="Remove this kid" className="self-end" onPress={onRemove} />
      )}
      {choosing && (
        <ChoiceSheet
          title="Age or grade"
          choices={stages.map((it) => ({
            label: it.label,
            chosen: it === stage,
            onChoose: () => {
              age.onChange(it.age);
              grade.onChange(it.grade);
            },
          }))}
          onClose={() => setChoosing(false)}
        />
      )}
    </Card>
  );
}
