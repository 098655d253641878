import type { Draft } from "@lambkin/contract";
import { newId } from "@lambkin/device";
import type { PersonKind } from "@lambkin/domain";
import { omit } from "es-toolkit";
import type { Form } from "../../../components/forms";
import type { PhotoDrafts } from "../photos/use-photo-drafts";

export type PersonDraft = Draft<"addFamily">["people"][number] & { familyId?: string };

/** One person's part of a form, whether the form is theirs alone or a whole new family's. */
export type PersonForm = Pick<Form<PersonDraft, unknown>, "values" | "field">;

/** Whether anything was entered for `person`, apart from the surname, which the form copies from the family. */
export function hasUserInput(person: PersonDraft, photos: PhotoDrafts): boolean {
  const values = [...Object.values(omit(person, ["id", "kind", "last"])), photos.field(person).change];
  return values.some((value) => Boolean(value) || value === 0);
}

/** A person with only a surname counts as blank if someone who is filled in has the same one. */
export function excludeBlankPeople(people: PersonDraft[], photos: PhotoDrafts): PersonDraft[] {
  const filled = people.filter((person) => hasUserInput(person, photos));
  const copiedSurnames = ["", ...filled.map(({ last }) => last)];
  return people.filter((person) => filled.includes(person) || !copiedSurnames.includes(person.last));
}

export function blankPerson(kind: PersonKind, family: readonly { last: string }[] = []): PersonDraft {
  return { id: newId(), kind, first: "", last: family[0]?.last ?? "" };
}
