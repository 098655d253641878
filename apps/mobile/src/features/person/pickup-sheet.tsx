import { useAddPickupAdultMutation } from "@lambkin/api";
import type { Family, Input, Person, PickupAdult } from "@lambkin/contract";
import { newId } from "@lambkin/device";
import {
  findBarredParent,
  findPickupEntry,
  findSimilarNames,
  fullName,
  joinWithAnd,
  mayKnowOf,
  parentNamed,
  pickupKindNames,
  pickupKinds,
} from "@lambkin/domain";
import { Callout, ChoiceField, ChoicesField, confirm, Segmented, TextField } from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import { careLooks } from "../../components/care-badges";
import { FormSheet, useRouteForm } from "../../components/forms";

const kinds = pickupKinds.map((value) => ({ value, label: pickupKindNames[value] }));

/** Resolves to false if the user meant one of `parents` by `name`. A nickname or misspelling would not restrict them. */
async function confirmNotAParent(name: string, kid: Person, parents: Person[]): Promise<boolean> {
  const unbarredNames = parents.filter(({ id }) => mayKnowOf(id, kid)).map(fullName);
  const similarNames = findSimilarNames(name, unbarredNames);
  if (similarNames.length === 0) return true;
  return confirm({
    title: "Do you mean a parent on record?",
    message: `${joinWithAnd(similarNames)} would still be able to collect ${kid.first}, get texts and use the portal.`,
    yes: "No, someone else",
    no: "Pick the parent",
  });
}

export interface PickupSheetProps {
  kid: Person;
  family: Family;
  onClose: () => void;
}

export function PickupSheet({ kid, family, onClose }: PickupSheetProps): ReactElement {
  const addAdult = useAddPickupAdultMutation();
  const form = useRouteForm("addPickupAdult", { id: newId(), kidId: kid.id, kind: "allowed", name: "" });
  const [siblingIds, setSiblingIds] = useState<string[]>([]);
  const siblings = family.people.filter((it) => it.kind === "kid" && it.id !== kid.id && !it.archived);
  const parents = family.people.filter((it) => it.kind === "parent");
  const parentNames = parents.map(fullName);
  const barring = form.values.kind === "barred";
  const findParent = barring ? findBarredParent : parentNamed;
  const parent = findParent(form.values.name, family.people);
  const identity = { name: form.values.name, parentId: parent?.id };
  const nameField = form.field("name");

  /** A bar may be added over a permission, but no permission over a bar, and no entry twice. */
  const findBlockingEntry = (target: Person): PickupAdult | undefined =>
    findPickupEntry(target, "barred", identity) ?? findPickupEntry(target, form.values.kind, identity);
  // While saving, the kid's list already holds the pending entry.
  const blockingEntry = form.busy ? undefined : findBlockingEntry(kid);
  const listError =
    blockingEntry &&
    `${blockingEntry.name} is already listed under "${pickupKindNames[blockingEntry.kind]}".`;

  async function save(adult: Input<"addPickupAdult">): Promise<boolean> {
    if (blockingEntry) return false;
    if (barring && !parent && !(await confirmNotAParent(adult.name, kid, parents))) return false;
    const kids = [kid, ...siblings.filter((it) => siblingIds.includes(it.id) && !findBlockingEntry(it))];
    await Promise.all(
      kids.map(({ id }) => addAdult({ ...adult, id: newId(), kidId: id, parentId: parent?.id })),
    );
    return true;
  }

  return (
    <FormSheet title={`Pickup for ${kid.first}`} form={form} onSave={save} onClose={onClose}>
      <Segmented options={kinds} {...form.field("kind")} />
      {barring && parentNames.length > 0 && (
        <ChoiceField
          label="A parent on record"
          options={parentNames.map((name) => ({ value: name, label: name }))}
          value={parent && fullName(parent)}
          onChange={form.field("name").onChange}
        />
      )}
      <TextField label="Adult's full name" kind="name" {...nameField} error={nameField.error ?? listError} />
      {barring && parent && (
        <Callout
          tone="honey"
          lead={`This applies to ${fullName(parent)}, the parent.`}
          text={`${parent.first} also comes off the portal, and gets no texts about ${kid.first}.`}
        />
      )}
      <TextField
        label="Note"
        kind="notes"
        placeholder={barring ? "What a leader should do if they come" : "Who they are, such as Grandmother"}
        {...form.field("note")}
      />
      {siblings.length > 0 && (
        <ChoicesField
          label="The same for"
          options={siblings.map(({ id, first }) => ({ value: id, label: first }))}
          value={siblingIds}
          onChange={setSiblingIds}
        />
      )}
      {barring && (
        <Callout
          {...careLooks.barred}
          text="Leaders will see an alert, and check-out is refused even with the right code."
        />
      )}
    </FormSheet>
  );
}
