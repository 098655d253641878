import type { Draft } from "@lambkin/contract";
import { newId } from "@lambkin/device";
import type { PersonKind } from "@lambkin/domain";
import type { Form } from "../../../components/forms";

export type PersonDraft = Draft<"addFamily">["people"][number] & { familyId?: string };

/** One person's part of a form, whether the form is theirs alone or a whole new family's. */
export type PersonForm = Pick<Form<PersonDraft, unknown>, "values" | "field">;

export function blankPerson(kind: PersonKind, family: readonly { last: string }[] = []): PersonDraft {
  return { id: newId(), kind, first: "", last: family[0]?.last ?? "" };
}
