import type { PersonKind } from "@lambkin/domain";
import { Segmented, type Option } from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import type { PersonDraft, PersonForm } from "./person-draft";

const kindOptions: Option<PersonKind>[] = [
  { value: "kid", label: "Kid" },
  { value: "parent", label: "Parent" },
];

const kindSpecificFields = [
  ...(["birthdate", "gender", "school", "grade", "allergies", "specialNeeds", "tagIds"] as const),
  ...(["phone", "email", "noTexts"] as const),
];

/** The hidden kind's values are neither validated nor saved, and are restored on switching back. */
export function KindSwitch({ form: { values, field } }: { form: PersonForm }): ReactElement {
  const [hiddenValues, setHiddenValues] = useState<Partial<PersonDraft>>({});

  function switchKind(kind: PersonKind): void {
    if (kind === values.kind) return;
    setHiddenValues({ ...values });
    field("kind").onChange(kind);
    for (const name of kindSpecificFields) field(name).onChange(hiddenValues[name]);
  }

  return <Segmented options={kindOptions} value={values.kind} onChange={switchKind} />;
}
