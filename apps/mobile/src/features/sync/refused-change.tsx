import { isEntryFor, useOutbox, type OutboxEntry } from "@lambkin/api";
import { Button, Callout } from "@lambkin/ui";
import type { ReactElement } from "react";
import { UnsentCareConflict } from "../../components/unsent-care-conflict";

/** Why the server said no, and the way forward. */
export function RefusedChange({ entry }: { entry: OutboxEntry }): ReactElement {
  const { retry } = useOutbox();
  const reason = (
    <>
      <Callout tone="alarm" icon="alert-circle" text={entry.refusal?.detail ?? ""} />
      <Button
        variant="quiet"
        size="small"
        label="Try again"
        className="self-start"
        onPress={() => retry(entry)}
      />
    </>
  );
  return isEntryFor("updatePerson", entry) ? (
    <UnsentCareConflict entry={entry}>{reason}</UnsentCareConflict>
  ) : (
    reason
  );
}
