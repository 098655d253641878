import { useMinistry } from "@lambkin/api";
import type { CountedEvent, Person } from "@lambkin/contract";
import {
  formatDay,
  formatTime,
  joinWithAnd,
  type Gathering,
  type LocalDate,
  type Presence,
} from "@lambkin/domain";
import { Button, Row } from "@lambkin/ui";
import type { ReactElement } from "react";
import { Correction } from "./correction";
import { Dots, type Dot } from "./dots";

const verdicts: Record<Dot, string> = {
  streak: "Came",
  came: "Came",
  missed: "Missed",
  notOver: "Not over yet",
};

export interface GatheringRowProps {
  kid: Person;
  gathering: Gathering<CountedEvent>;
  presence: Presence;
  dot: Dot;
  today: LocalDate;
  correcting: boolean;
  onCorrecting: (on: boolean) => void;
  onOpenEvent: (eventId: string) => void;
}

export function GatheringRow({
  kid,
  gathering,
  presence,
  dot,
  today,
  correcting,
  onCorrecting,
  onOpenEvent,
}: GatheringRowProps): ReactElement {
  const { timezone } = useMinistry();
  const { events, position } = gathering;
  const day = formatDay(gathering.date, today);
  const attended = events.filter((_event, service) => presence[position + service] === "1");
  const times = (events.length === 1 ? events : attended).map(({ startsAt }) =>
    formatTime(startsAt, timezone),
  );
  return (
    <Row
      title={day}
      detail={[verdicts[dot], joinWithAnd(times)].filter(Boolean).join(" · ")}
      leading={<Dots dots={[dot]} />}
      trailing={
        <Button
          variant="text"
          size="small"
          label={correcting ? "Leave it" : "Change"}
          aria-label={`Change ${day}`}
          aria-expanded={correcting}
          className="-mr-3"
          onPress={() => onCorrecting(!correcting)}
        />
      }
    >
      {correcting &&
        events.map((event) => (
          <Correction
            key={event.id}
            {...{ kid, event, onOpenEvent }}
            came={attended.includes(event)}
            onDone={() => onCorrecting(false)}
          />
        ))}
    </Row>
  );
}
