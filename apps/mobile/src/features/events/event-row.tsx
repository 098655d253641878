import type { MinistryEvent } from "@lambkin/contract";
import { counted, formatDate, formatTime, stageOf } from "@lambkin/domain";
import { Avatar, Badge, Row, Text } from "@lambkin/ui";
import type { ReactElement } from "react";
import { EventMenu } from "../../components/event-menu";
import { useClock } from "../../components/use-clock";
import { useEventName } from "../../components/use-event-name";
import { useNavigator } from "../../navigation/screens";
import { useTypeTone } from "./use-type-tone";

export interface EventRowProps {
  event: MinistryEvent;
  /** For an event of another day than the chosen one: it says which, and only opens. */
  dated?: boolean;
}

export function EventRow({ event, dated }: EventRowProps): ReactElement {
  const { now, timezone } = useClock();
  const navigator = useNavigator();
  const tone = useTypeTone()(event.eventTypeId);
  const { cancelled, endsAt } = event;
  const live = !cancelled && stageOf(event, now.toISOString(), timezone) === "running";
  const when = dated ? formatDate(event.date) : `Until ${formatTime(endsAt, timezone)}`;
  return (
    <Row
      title={useEventName()(event)}
      leading={
        <Avatar icon={event.seriesId ? "repeat" : "calendar-outline"} tone={cancelled ? "plain" : tone} />
      }
      detail={
        <>
          <Text variant="small">{`${when} · ${counted(event.roomIds.length, "room")}`}</Text>
          {live && <Badge tone="meadow" icon="ellipse" label="Live" className="self-start" />}
          {cancelled && <Badge icon="ban" label="Cancelled" className="self-start" />}
        </>
      }
      trailing={dated ? undefined : <EventMenu event={event} />}
      onPress={() => navigator.navigate("Event", { eventId: event.id })}
    />
  );
}
