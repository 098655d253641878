import type { MinistryEvent } from "@lambkin/contract";
import { formatDate, type LocalDate } from "@lambkin/domain";
import { Button, Card, Mark, Rows, Section, Text } from "@lambkin/ui";
import type { ReactElement } from "react";
import { EventRow } from "./event-row";

export interface DayEventsProps {
  day: LocalDate;
  monthEvents: readonly MinistryEvent[];
  onAdd?: () => void;
}

export function DayEvents({ day, monthEvents, onAdd }: DayEventsProps): ReactElement {
  const events = monthEvents.filter(({ date }) => date === day);
  const next = monthEvents.filter(({ date, cancelled }) => date > day && !cancelled).slice(0, 3);
  return (
    <>
      <Section title={formatDate(day, "long")}>
        {events.length > 0 ? (
          <Rows>
            {events.map((event) => (
              <EventRow key={event.id} event={event} />
            ))}
          </Rows>
        ) : (
          <Card className="flex-row items-center gap-3">
            <Mark size={44} />
            <Text color="soft" className="flex-1">
              No events on this day
            </Text>
            {onAdd && <Button variant="outline" size="small" label="Add one" onPress={onAdd} />}
          </Card>
        )}
      </Section>
      {next.length > 0 && (
        <Section title="After that">
          <Rows>
            {next.map((event) => (
              <EventRow key={event.id} event={event} dated />
            ))}
          </Rows>
        </Section>
      )}
    </>
  );
}
