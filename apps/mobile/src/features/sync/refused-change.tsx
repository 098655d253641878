import { useOutbox, type OutboxEntry } from "@lambkin/api";
import { Button, Callout } from "@lambkin/ui";
import type { ReactElement } from "react";

/** Why the server said no, and the way forward. */
export function RefusedChange({ entry }: { entry: OutboxEntry }): ReactElement {
  const { retry } = useOutbox();
  return (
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
}
