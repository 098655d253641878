import { useUsesLookup } from "@lambkin/api";
import { joinWithAnd } from "@lambkin/domain";
import { Button, confirm } from "@lambkin/ui";
import type { ReactElement } from "react";

export interface RemoveButtonProps {
  noun: string;
  item: { id: string; name: string };
  remove: (which: { id: string }) => Promise<unknown>;
  /** For what history names, and so can only be archived while it is in use. */
  archive?: (which: { id: string; archived: true }) => Promise<unknown>;
  /** What happens to its users. */
  consequence: string;
  onDone: () => void;
}

export function RemoveButton({
  noun,
  item: { id, name },
  remove,
  archive,
  consequence,
  onDone,
}: RemoveButtonProps): ReactElement {
  const usesOf = useUsesLookup();

  async function ask(): Promise<void> {
    const uses = await usesOf(id);
    const unused = uses?.length === 0;
    const archiving = unused ? undefined : archive;
    const verb = archiving ? "Archive" : "Delete";
    const usage = uses
      ? `It's used by ${joinWithAnd(uses)}.`
      : "You're offline, so we can't check what uses it.";
    const message = unused ? "Nothing uses it." : `${usage} ${consequence}`;

    if (!(await confirm({ title: `${verb} ${name}?`, message, yes: verb, danger: !archiving }))) return;
    await (archiving ? archiving({ id, archived: true }) : remove({ id }));
    onDone();
  }

  return (
    <Button
      variant="danger"
      size="small"
      icon="trash-outline"
      label={`Delete ${noun}`}
      className="self-start"
      onPress={ask}
    />
  );
}
