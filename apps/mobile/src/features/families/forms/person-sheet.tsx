import { useAddPersonMutation, useMinistry, useUpdatePersonMutation } from "@lambkin/api";
import type { Family, Input, Person } from "@lambkin/contract";
import { formatPhone } from "@lambkin/domain";
import { Callout } from "@lambkin/ui";
import { difference } from "es-toolkit";
import type { ReactElement } from "react";
import { FormSheet, useRouteForm } from "../../../components/forms";
import { PortalInviteSwitch } from "../../../components/portal-invite-switch";
import { PhotoField } from "../photos/photo-field";
import { usePhotoDrafts } from "../photos/use-photo-drafts";
import { KindSwitch } from "./kind-switch";
import { blankPerson } from "./person-draft";
import { PersonFields } from "./person-fields";
import { useCareEdits } from "./use-care-edits";
import { useInviteDrafts } from "./use-invite-drafts";
import { despiteLookalikes, useLookalikes } from "./use-lookalikes";
import { useSiblingBars } from "./use-sibling-bars";

export interface PersonSheetProps {
  family: Family;
  /** Without one, the sheet adds a person. */
  person?: Person;
  onClose: () => void;
}

export function PersonSheet({ family, person, onClose }: PersonSheetProps): ReactElement {
  const { country } = useMinistry();
  const addPerson = useAddPersonMutation();
  const updatePerson = useUpdatePersonMutation();
  const lookalikesOf = useLookalikes();
  const photos = usePhotoDrafts();
  const invites = useInviteDrafts();
  const siblingBars = useSiblingBars(family);
  const form = useRouteForm(
    "addPerson",
    person
      ? { ...person, phone: person.phone && formatPhone(person.phone, country) }
      : { ...blankPerson("kid", family.people), familyId: family.id },
  );
  const { edits, conflictIn } = useCareEdits(form, person);
  const newEmail = (form.values.email?.trim().toLowerCase() || null) !== person?.email;
  const owner = person ?? form.values;
  const isNewKid = !person && form.values.kind === "kid";

  async function save(checked: Input<"addPerson">): Promise<boolean> {
    const news = difference(lookalikesOf(checked), person ? lookalikesOf(person) : []);
    if (!(await despiteLookalikes(news))) return false;
    if (!person) await addPerson(checked);
    else if (form.dirty || Object.values(edits).some(Boolean))
      await updatePerson({ ...form.changesIn(checked), ...edits, id: person.id });
    if (isNewKid) await siblingBars.copyToKid(checked.id);
    await photos.save([owner]);
    await invites.send([checked]);
    return true;
  }

  return (
    <FormSheet
      title={person ? `Edit ${person.first}` : "Add a person"}
      form={photos.guarding(form)}
      onSave={save}
      onClose={onClose}
    >
      {!person && <KindSwitch form={form} />}
      <PhotoField label="Photo" {...photos.field(owner)} />
      <PersonFields form={form} conflictIn={conflictIn} />
      {isNewKid && siblingBars.switches}
      {person && !newEmail ? <PortalInviteSwitch person={person} /> : invites.switchFor(form.values)}
      {person && person.portal !== "off" && newEmail && (
        <Callout
          tone="honey"
          text={`A new email takes ${person.first} off the parent portal until they are invited again.`}
        />
      )}
    </FormSheet>
  );
}
