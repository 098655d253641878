import { useAddFamilyMutation } from "@lambkin/api";
import type { Input } from "@lambkin/contract";
import { newId } from "@lambkin/device";
import { Card, FieldError, Section, Text, useIsWide } from "@lambkin/ui";
import type { ReactElement } from "react";
import { FormPage, useRouteForm } from "../../../components/forms";
import { useOpenTab, type ScreenProps } from "../../../navigation/screens";
import { PhotoField } from "../photos/photo-field";
import { usePhotoDrafts } from "../photos/use-photo-drafts";
import { HomeFields } from "./home-fields";
import { NewPeople } from "./new-people";
import { blankPerson, excludeBlankPeople } from "./person-draft";
import { useInviteDrafts } from "./use-invite-drafts";
import { despiteLookalikes, useLookalikes } from "./use-lookalikes";
import { usePersonForms } from "./use-person-forms";

export function NewFamilyScreen({ navigation }: ScreenProps<"NewFamily">): ReactElement {
  const wide = useIsWide();
  const openTab = useOpenTab();
  const addFamily = useAddFamilyMutation();
  const lookalikesOf = useLookalikes();
  const photos = usePhotoDrafts();
  const invites = useInviteDrafts();
  const form = useRouteForm("addFamily", {
    id: newId(),
    people: [blankPerson("parent"), blankPerson("kid")],
  });
  const familyId = form.values.id;
  const peopleProps = { form, getPersonForm: usePersonForms(form), photos, invites };

  async function save(family: Input<"addFamily">): Promise<boolean> {
    if (!(await despiteLookalikes(family.people.flatMap(lookalikesOf)))) return false;
    await addFamily(family);
    await photos.save([family, ...family.people]);
    await invites.send(family.people);
    return true;
  }

  const submitWithoutBlankCards: typeof form.submit = (onSave) => {
    const people = excludeBlankPeople(form.values.people, photos);
    if (people.length > 0) form.field("people").onChange(people);
    return form.submit(onSave);
  };

  return (
    <FormPage
      title="New family"
      saveLabel="Save family"
      form={photos.guarding({ ...form, submit: submitWithoutBlankCards })}
      onSave={save}
      onSaved={() => (wide ? openTab("Families", { familyId }) : navigation.replace("Family", { familyId }))}
    >
      <Text color="soft">Only names are needed. The rest can wait.</Text>
      <NewPeople title="Parents" kind="parent" {...peopleProps} />
      <NewPeople title="Kids" kind="kid" {...peopleProps} />
      <FieldError message={form.field("people").error} />
      <Section title="Home">
        <Card className="gap-3">
          <PhotoField label="Family photo" {...photos.field(form.values)} />
          <HomeFields field={form.field} />
        </Card>
      </Section>
    </FormPage>
  );
}
