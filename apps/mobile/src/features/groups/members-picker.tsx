import { useChangeGroupMembersMutation, type GroupView } from "@lambkin/api";
import { audienceKinds } from "@lambkin/domain";
import { Button, toggled } from "@lambkin/ui";
import { difference, upperFirst } from "es-toolkit";
import { useState, type ReactElement } from "react";
import { confirmDiscard } from "../../components/forms/form-footer";
import { PersonPicker } from "../../components/person-picker";

/** Tick to add and untick to remove, across any number of searches, then save once. */
export function MembersPicker({ group, onClose }: { group: GroupView; onClose: () => void }): ReactElement {
  const changeMembers = useChangeGroupMembersMutation();
  const [before] = useState(group.pickedIds);
  const [ticked, setTicked] = useState(before);
  const [add, remove] = [difference(ticked, before), difference(before, ticked)];
  const changes = [add.length > 0 && `add ${add.length}`, remove.length > 0 && `remove ${remove.length}`]
    .filter(Boolean)
    .join(" and ");

  async function save(): Promise<void> {
    if (changes) await changeMembers({ groupId: group.id, add, remove });
    onClose();
  }

  async function close(): Promise<void> {
    if (!changes || (await confirmDiscard())) onClose();
  }

  return (
    <PersonPicker
      title={`Choose ${group.audience}`}
      kind={audienceKinds[group.audience]}
      ticked={ticked}
      held={changes !== ""}
      footer={<Button label={upperFirst(changes) || "Done"} onPress={save} />}
      onPick={({ id }) => setTicked((ids) => toggled(ids, id))}
      onClose={close}
    />
  );
}
