import { limits, type PersonKind } from "@lambkin/domain";
import { Button, Card, confirm, IconButton, Section } from "@lambkin/ui";
import { capitalize } from "es-toolkit";
import type { ReactElement } from "react";
import { PhotoField } from "../photos/photo-field";
import type { PhotoDrafts } from "../photos/use-photo-drafts";
import { blankPerson, hasUserInput, type PersonDraft, type PersonForm } from "./person-draft";
import { PersonFields } from "./person-fields";
import type { InviteDrafts } from "./use-invite-drafts";
import type { FamilyForm } from "./use-person-forms";

export interface NewPeopleProps {
  title: string;
  kind: PersonKind;
  form: FamilyForm;
  getPersonForm: (person: PersonDraft) => PersonForm;
  photos: PhotoDrafts;
  invites: InviteDrafts;
}

/** A new family's parents, or its kids: a card of fields for each. */
export function NewPeople({
  title,
  kind,
  form,
  getPersonForm,
  photos,
  invites,
}: NewPeopleProps): ReactElement {
  const { people } = form.values;
  const setPeople = form.field("people").onChange;
  const these = people.filter((person) => person.kind === kind);

  async function remove(person: PersonDraft, label: string): Promise<void> {
    const question = {
      title: `Remove ${person.first || label}?`,
      message: "What you entered for them will go.",
      yes: "Remove",
      danger: true,
    };
    if (!hasUserInput(person, photos) || (await confirm(question)))
      setPeople(people.filter((it) => it.id !== person.id));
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
            <PersonFields form={getPersonForm(person)} />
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
