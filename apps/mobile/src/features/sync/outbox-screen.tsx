import { useConnection, useOutbox } from "@lambkin/api";
import { formatAgo } from "@lambkin/domain";
import { Avatar, confirm, EmptyState, IconButton, Page, Row, Rows, Section } from "@lambkin/ui";
import { partition } from "es-toolkit";
import type { ReactElement } from "react";
import { useClock } from "../../components/use-clock";
import { RefusedChange } from "./refused-change";

export function OutboxScreen(): ReactElement {
  const { online } = useConnection();
  const { entries, discard } = useOutbox();
  const { now, timezone } = useClock();
  const [refused, waiting] = partition(entries, (entry) => entry.refusal !== undefined);

  const rowsOf = (some: typeof entries): ReactElement => (
    <Rows>
      {some.map((entry) => (
        <Row
          key={entry.id}
          title={entry.label}
          detail={`Made ${formatAgo(entry.queuedAt, now, timezone)}`}
          leading={
            entry.refusal ? <Avatar icon="alert" tone="alarm" /> : <Avatar icon="time-outline" tone="honey" />
          }
          trailing={
            <IconButton
              icon="trash-outline"
              label={`Discard: ${entry.label}`}
              onPress={async () => {
                if (
                  await confirm({
                    title: "Discard this change?",
                    message: entry.label,
                    yes: "Discard",
                    danger: true,
                  })
                ) {
                  await discard([entry]);
                }
              }}
            />
          }
        >
          <RefusedChange entry={entry} />
        </Row>
      ))}
    </Rows>
  );

  return (
    <Page narrow title="Unsent changes">
      {refused.length > 0 && <Section title="Not saved">{rowsOf(refused)}</Section>}
      {waiting.length > 0 && <Section title="Waiting on this device">{rowsOf(waiting)}</Section>}
      {entries.length === 0 &&
        (online ? (
          <EmptyState
            icon="cloud-done-outline"
            tone="meadow"
            title="Everything is saved"
            message="Nothing is waiting on this device."
          />
        ) : (
          <EmptyState
            icon="cloud-offline-outline"
            tone="honey"
            title="You're offline"
            message="Carry on as usual. Changes wait here, and are sent when the connection is back."
          />
        ))}
    </Page>
  );
}
