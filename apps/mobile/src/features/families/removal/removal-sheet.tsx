import {
  useArchiveFamilyMutation,
  useArchivePersonMutation,
  useDeleteFamilyMutation,
  useDeletePersonMutation,
  useDeletionPreviewQuery,
} from "@lambkin/api";
import type { Family, Person } from "@lambkin/contract";
import { familyName, fullName, stillCheckedIn } from "@lambkin/domain";
import { Button, Callout, Card, confirm, Sheet, Text, toast } from "@lambkin/ui";
import type { ReactElement } from "react";
import { describeLoss } from "./describe-loss";

export interface RemovalSheetProps {
  family: Family;
  /** Without one, the sheet is about the whole family. */
  person?: Person;
  onClose: () => void;
  /** For a screen to leave before the record that it shows is gone. */
  onDeleting?: () => void;
}

/** Offers Archive first, and counts what Delete would take. */
export function RemovalSheet({ family, person, onClose, onDeleting }: RemovalSheetProps): ReactElement {
  const archivePerson = useArchivePersonMutation();
  const archiveFamily = useArchiveFamilyMutation();
  const deletePerson = useDeletePersonMutation();
  const deleteFamily = useDeleteFamilyMutation();
  const { id, archived } = person ?? family;
  const name = person ? fullName(person) : `the ${familyName(family.people)} family`;
  const people = person ? [person] : family.people;

  const preview = useDeletionPreviewQuery(family.id, person?.id);
  const present = people.filter((it) => preview.data?.checkedInIds.includes(it.id));
  const loss = describeLoss(
    people,
    people.length === family.people.length ? family : undefined,
    preview.data,
  );

  async function archive(): Promise<void> {
    onClose();
    const archiveRecord = person ? archivePerson : archiveFamily;
    const { sent } = await archiveRecord({ id, archived: true });
    if (sent) toast(`Archived ${name}`);
  }

  async function remove(): Promise<void> {
    if (!(await confirm({ title: `Delete ${name}?`, message: loss, yes: "Delete for good", danger: true })))
      return;
    onClose();
    onDeleting?.();
    const { sent } = await (person ? deletePerson({ id }) : deleteFamily({ id, peopleCount: people.length }));
    if (sent) toast(`Deleted ${name}`);
  }

  return (
    <Sheet title={`${archived ? "Delete" : "Archive or delete"} ${name}`} onClose={onClose}>
      {!archived && (
        <Card className="gap-2">
          <Text variant="strong">Moved away or moved up?</Text>
          <Text color="soft">
            Archiving takes them out of kiosks, groups, texts and streaks. Their history stays, and you can
            restore them at any time.
          </Text>
          <Button icon="archive-outline" label="Archive" className="mt-1" onPress={archive} />
        </Card>
      )}
      <Card className="gap-2">
        <Text variant="strong">Added by mistake, or asked to be removed?</Text>
        {present.length > 0 ? (
          <Callout tone="honey" text={stillCheckedIn(present)} />
        ) : (
          <>
            <Text color="soft">{loss}</Text>
            <Button variant="danger" icon="trash-outline" label="Delete" className="mt-1" onPress={remove} />
          </>
        )}
      </Card>
    </Sheet>
  );
}
