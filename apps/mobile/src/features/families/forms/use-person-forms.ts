import type { Draft } from "@lambkin/contract";
import { union } from "es-toolkit";
import { useState } from "react";
import type { Form } from "../../../components/forms";
import type { PersonDraft, PersonForm } from "./person-draft";

export type FamilyForm = Pick<Form<Draft<"addFamily">, never>, "values" | "field">;

/** Each person's part of a new family's form. The first person's surname is copied to those with none of their own. */
export function usePersonForms(form: FamilyForm): (person: PersonDraft) => PersonForm {
  const { id: familyId, people } = form.values;
  const [ownSurnameIds, setOwnSurnameIds] = useState<string[]>([]);

  function setSurname(edited: PersonDraft, last: string): void {
    setOwnSurnameIds(union(ownSurnameIds, [edited.id]));
    for (const [index, person] of people.entries()) {
      const inheritsSurname = edited === people[0] && !ownSurnameIds.includes(person.id);
      if (person === edited || inheritsSurname) form.field(`people.${index}.last`).onChange(last);
    }
  }

  return (person) => {
    const getField = (name: Exclude<keyof PersonDraft, "familyId">): object => ({
      ...form.field(`people.${people.indexOf(person)}.${name}`),
      ...(name === "last" && { onChange: (last: string) => setSurname(person, last) }),
    });
    return { values: { ...person, familyId }, field: getField as PersonForm["field"] };
  };
}
