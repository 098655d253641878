import { useMay } from "@lambkin/api";
import type { MinistryEvent } from "@lambkin/contract";
import { formatDate } from "@lambkin/domain";
import { Avatar, Loaded, Row, Rows } from "@lambkin/ui";
import type { ReactElement } from "react";
import { useEventName } from "../../../components/use-event-name";
import { useNavigator, useOpenTab } from "../../../navigation/screens";
import { EventCard } from "./event-card";
import { useToday } from "./use-today";

function QuietDay({ next }: { next?: MinistryEvent }): ReactElement {
  const navigator = useNavigator();
  const openTab = useOpenTab();
  const nameOf = useEventName();
  const prompt = useMay("planEvents") ? "Plan the next one on the calendar." : "See the calendar.";
  return (
    <Rows>
      <Row
        title="No events today"
        detail={next ? `Next: ${nameOf(next)}, on ${formatDate(next.date)}` : prompt}
        leading={<Avatar icon="sunny-outline" tone="honey" size="large" />}
        onPress={() => (next ? navigator.navigate("Event", { eventId: next.id }) : openTab("Events"))}
      />
    </Rows>
  );
}

/** For Home: a card for each of today's events, or on a quiet day, the next one. */
export function TodayEvents(): ReactElement {
  return (
    <Loaded query={useToday()} as="section">
      {({ events, next }) =>
        events.length > 0 ? (
          events.map(({ id }) => <EventCard key={id} eventId={id} />)
        ) : (
          <QuietDay next={next} />
        )
      }
    </Loaded>
  );
}
