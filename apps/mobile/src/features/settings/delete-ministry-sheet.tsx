import { useLeavingMutation, useMinistry } from "@lambkin/api";
import { Button, Callout, FieldError, Sheet, TextField } from "@lambkin/ui";
import type { ReactElement } from "react";
import { useRouteForm } from "../../components/forms";
import { useConfirmOutboxDiscard } from "../../components/use-empty-outbox";

export function DeleteMinistrySheet({ onClose }: { onClose: () => void }): ReactElement {
  const { name } = useMinistry();
  const confirmOutboxDiscard = useConfirmOutboxDiscard();
  const deleteMinistry = useLeavingMutation("deleteMinistry");
  const form = useRouteForm("deleteMinistry", { name: "" });

  function submitDeletion(): Promise<boolean> {
    return form.submit(async (input) => {
      if (await confirmOutboxDiscard()) await deleteMinistry(input);
    });
  }

  const footer = (
    <>
      <FieldError message={form.failure} />
      <Button variant="danger" icon="trash-outline" label="Delete everything" onPress={submitDeletion} />
    </>
  );
  return (
    <Sheet title={`Delete ${name}?`} footer={footer} onClose={onClose}>
      <Callout
        tone="alarm"
        icon="warning"
        lead="This can't be undone."
        text="Every family, photo, event, moment and message goes, and all staff, parents and kiosks are signed out. To keep a copy, export everything first."
      />
      <TextField label="Ministry name" hint={`Type ${name} to confirm.`} {...form.field("name")} />
    </Sheet>
  );
}
