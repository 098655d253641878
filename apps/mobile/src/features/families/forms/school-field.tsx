import { derived, useDirectoryQuery, type Directory } from "@lambkin/api";
import { fold } from "@lambkin/domain";
import { Chip, TextField, type TextFieldProps } from "@lambkin/ui";
import { sortBy, uniqBy } from "es-toolkit";
import type { ReactElement } from "react";
import { View } from "react-native";

/** The most attended first, each in its most used spelling. */
const schoolsOf = derived(({ kids }: Directory) => {
  const pupils = new Map<string, number>();
  for (const { school } of kids) if (school) pupils.set(school, (pupils.get(school) ?? 0) + 1);
  return uniqBy(
    sortBy([...pupils], [([, count]) => -count]).map(([school]) => school),
    fold,
  );
});

/** Offers the schools already on record, so that one school keeps one spelling. */
export function SchoolField(field: Omit<TextFieldProps, "label">): ReactElement {
  const { data } = useDirectoryQuery();
  const typed = field.value?.trim() ?? "";
  const offered = (data ? schoolsOf(data) : []).filter(
    (school) => school !== typed && fold(school).includes(fold(typed)),
  );
  return (
    <>
      <TextField {...field} label="School" kind="name" />
      {offered.length > 0 && (
        <View role="group" aria-label="Schools on record" className="flex-row flex-wrap gap-2">
          {offered.slice(0, 4).map((school) => (
            <Chip key={school} label={school} onPress={() => field.onChange(school)} />
          ))}
        </View>
      )}
    </>
  );
}
