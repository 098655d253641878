import type { KioskEvent } from "@lambkin/contract";
import { canStillOpen, counted, formatDay, formatTime } from "@lambkin/domain";
import { Avatar, Button, EmptyState, Row, Rows } from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import { useClock } from "../../../components/use-clock";

const shownAtFirst = 4;

export interface EventChoiceProps {
  events: readonly KioskEvent[];
  chosenIds: readonly string[];
  onChoose: (event: KioskEvent) => unknown;
}

export function EventChoice({ events, chosenIds, onChoose }: EventChoiceProps): ReactElement {
  const clock = useClock();
  const [expanded, setExpanded] = useState(false);
  const coming = events.filter((event) => canStillOpen(event, clock));
  const shown = coming.filter(({ id }, at) => expanded || at < shownAtFirst || chosenIds.includes(id));
  if (coming.length === 0)
    return <EmptyState title="No events coming up" message="An admin can add one under Events." />;

  return (
    <Rows>
      {shown.map((event) => {
        const isToday = event.date === clock.today;
        return (
          <Row
            key={event.id}
            role="radio"
            title={`${event.typeName} · ${formatTime(event.startsAt, clock.timezone)}`}
            detail={`${isToday ? "Today" : formatDay(event.date, clock.today)} · ${counted(event.roomIds.length, "room")}`}
            leading={<Avatar icon="calendar-outline" tone={isToday ? "meadow" : "plain"} />}
            checked={chosenIds.includes(event.id)}
            onPress={() => onChoose(event)}
          />
        );
      })}
      {shown.length < coming.length && (
        <Button variant="text" size="small" label="Later events" onPress={() => setExpanded(true)} />
      )}
    </Rows>
  );
}
