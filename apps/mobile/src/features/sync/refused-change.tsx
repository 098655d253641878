import { isEntryFor, useOutbox, useServerErrorMessage, type OutboxEntry } from "@lambkin/api";
import { Button, Callout } from "@lambkin/ui";
import type { ReactNode } from "react";
import { UnsentCareConflict } from "../../components/unsent-care-conflict";

/** Why the server said no, and the way forward. */
export function RefusedChange({ entry }: { entry: OutboxEntry }): ReactNode {
  const { retry } = useOutbox();
  const serverErrorMessage = useServerErrorMessage(entry.id);
  const message = entry.refusal?.detail ?? serverErrorMessage;
  if (!message) return null;

  const reason = (
    <>
      <Callout tone="alarm" icon="alert-circle" text={message} />
      <Button
        variant="quiet"
        size="small"
        label="Try again"
        className="self-start"
        onPress={() => retry(entry)}
      />
    </>
  );
  return entry.refusal && isEntryFor("updatePerson", entry) ? (
    <UnsentCareConflict entry={entry}>{reason}</UnsentCareConflict>
  ) : (
    reason
  );
}
