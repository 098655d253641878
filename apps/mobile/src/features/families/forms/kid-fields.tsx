import { useSetup } from "@lambkin/api";
import { formatGrade, genderNames, genders, suggestedGrade } from "@lambkin/domain";
import { Chip, ChoiceField, ChoicesField, DateTimeField, optionsOf, SelectField } from "@lambkin/ui";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { gradeOptions } from "../../../components/grade-options";
import { useClock } from "../../../components/use-clock";
import { CareFields, type CareFieldsProps } from "./care-fields";
import { SchoolField } from "./school-field";

const genderOptions = genders.map((value) => ({ value, label: genderNames[value] }));

export interface KidFieldsProps extends CareFieldsProps {
  /** Shown by the birthdate. */
  warnings: ReactNode;
}

export function KidFields({ form, warnings, conflictIn }: KidFieldsProps): ReactElement {
  const { values, field } = form;
  const { tags } = useSetup();
  const { today } = useClock();
  const [grade, gender] = [field("grade"), field("gender")];
  const suggested = values.birthdate && values.grade == null ? suggestedGrade(values.birthdate, today) : null;

  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        <DateTimeField
          label="Birthdate"
          mode="date"
          optional
          pastOnly
          className="grow basis-40"
          {...field("birthdate")}
        />
        <SelectField
          label="Grade"
          options={gradeOptions("None")}
          className="grow basis-28 wide:basis-40"
          {...grade}
        />
      </View>
      {suggested !== null && (
        <Chip
          icon="sparkles-outline"
          label={`${formatGrade(suggested)}, going by age`}
          className="self-end"
          onPress={() => grade.onChange(suggested)}
        />
      )}
      {warnings}
      <ChoiceField
        label="Gender"
        options={genderOptions}
        {...gender}
        onChange={(chosen) => gender.onChange(chosen === gender.value ? null : chosen)}
      />
      <SchoolField {...field("school")} />
      <CareFields form={form} conflictIn={conflictIn} />
      {tags.length > 0 && <ChoicesField label="Tags" options={optionsOf(tags)} {...field("tagIds")} />}
    </>
  );
}
