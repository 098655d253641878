import { useMarkArrivedMutation, useMinistry } from "@lambkin/api";
import { formatAgo } from "@lambkin/domain";
import { Button, Callout, Rows, Section } from "@lambkin/ui";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { sortBy } from "es-toolkit";
import type { ReactNode } from "react";
import type { KidListProps } from "./kid-lists";
import { KidRow } from "./kid-row";

const overdueAfterMinutes = 10;

export function IncomingKids({ roster: { event, now }, stays, open }: KidListProps): ReactNode {
  const { timezone } = useMinistry();
  const markArrived = useMarkArrivedMutation();
  if (stays.length === 0) return null;
  return (
    <Section title={`Incoming · ${stays.length}`}>
      <Rows highlighted>
        {/* Longest wait first, so that a new kid never lands under a thumb that was aiming at another. */}
        {sortBy(stays, ["checkinAt"]).map((stay) => (
          <KidRow
            key={stay.id}
            stay={stay}
            detail={`Checked in ${formatAgo(stay.checkinAt, now, timezone)}`}
            onPress={() => open("kid", stay.id)}
            trailing={
              <Button
                size="small"
                label="Arrived"
                aria-label={`Arrived: ${stay.name}`}
                onPress={() => markArrived({ eventId: event.id, personId: stay.id })}
              />
            }
          >
            {differenceInMinutes(now, stay.checkinAt) >= overdueAfterMinutes && (
              <Callout
                tone="honey"
                icon="time"
                lead="Not here yet."
                text={`Look for ${stay.kid.first}, or call a parent.`}
              />
            )}
          </KidRow>
        ))}
      </Rows>
    </Section>
  );
}
