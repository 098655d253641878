import type { Draft } from "@lambkin/contract";
import { limits, type PersonKind } from "@lambkin/domain";
import { Button, Card, confirm, IconButton, Section } from "@lambkin/ui";
import { capitalize, omit } from "es-toolkit";
import type { ReactElement } from "react";
import type { Form } from "../../../components/forms";
import { PhotoField } from "../photos/photo-field";
import type { PhotoDrafts } from "../photos/use-photo-drafts";
import { blankPerson, type PersonDraft, type PersonForm } from "./person-draft";
import { PersonFields } from "./person-fields";
import type { InviteDrafts } from "./use-invite-drafts";

type FamilyForm = Pick<Form<Draft<"addFamily">, never>, "values" | "field">;

function partFor(form: FamilyForm, person: PersonDraft): PersonForm {
  const { id: familyId, people } = form.values;
  const index = people.indexOf(person);

  /** The first person's surname is typed once, for everyone who has no other. */
  function shareSurname(last: string): void {
    const sharing = people.flatMap((it, at) => (it.last === person.last ? at : []));
    for (const at of sharing) form.field(`people.${at}.last`).onChange(last);
  }
  const field = (name: Exclude<keyof PersonDraft, "familyId">): object => ({
    ...form.field(`people.${index}.${name}`),
    ...(index === 0 && name === "last" && { onChange: shareSurname }),
  });
  return { values: { ...person, familyId }, field: field as PersonForm["field"] };
}

export interface NewPeopleProps {
  title: string;
  kind: PersonKind;
  form: FamilyForm;
  photos: PhotoDrafts;
  invites: InviteDrafts;
}

/** A new family's parents, or its kids: a card of fields for each. */
export function NewPeople({ title, kind, form, photos, invites }: NewPeopleProps): ReactElement {
  const { people } = form.values;
  const setPeople = form.field("people").onChange;
  const these = people.filter((person) => person.kind === kind);

  async function remove(person: PersonDraft, label: string): Promise<void> {
    const typedIn = Object.values(omit(person, ["id", "kind", "last"])).some(Boolean);
    const question = {
      title: `Remove ${person.first || label}?`,
      message: "What you entered for them will go.",
      yes: "Remove",
      danger: true,
    };
    if (!typedIn || (await confirm(question))) setPeople(people.filter((it) => it.id !== person.id));
  }

  return (
    <Section title={title}>
      {these.map((person, index) => {
        const label = `${capitalize(kind)} ${index + 1}`;
        return (
          <Card key={person.id} role="group" aria-label={label} className="gap-3">
            <PhotoField label={person.first.trim() || label} {...photos.field(person)}>
              <IconButton icon="close" label={`Remove ${label}`} onPress={() => void remove(person, label)} />
            </PhotoField>
            <PersonFields form={partFor(form, person)} />
            {invites.switchFor(person)}
          </Card>
        );
      })}
      {people.length < limits.peopleInFamily && (
        <Button
          variant="dashed"
          icon="add"
          label={`Add ${these.length > 0 ? "another" : "a"} ${kind}`}
          onPress={() => setPeople([...people, blankPerson(kind, people)])}
        />
      )}
    </Section>
  );
}
