import { useLatestEventsQuery, useSetup } from "@lambkin/api";
import { localDate } from "@lambkin/contract";
import { Button, EmptyState, Loaded, Page } from "@lambkin/ui";
import type { ReactElement } from "react";
import { useClock } from "../../components/use-clock";
import type { ScreenProps } from "../../navigation/screens";
import { NewEventForm } from "./new-event-form";

export function NewEventScreen({ route, navigation }: ScreenProps<"NewEvent">): ReactElement {
  const { eventTypes, rooms } = useSetup();
  const date = localDate.catch(useClock().today).parse(route.params?.date);
  const query = useLatestEventsQuery();

  if (eventTypes.length === 0 || rooms.length === 0) {
    return (
      <Page form title="New event">
        <EmptyState
          title="First, a little setup"
          message="An event needs a type, such as Sunday, and at least one room."
        >
          {eventTypes.length === 0 && (
            <Button icon="add" label="Add an event type" onPress={() => navigation.navigate("EventTypes")} />
          )}
          {rooms.length === 0 && (
            <Button
              variant={eventTypes.length === 0 ? "outline" : "main"}
              icon="add"
              label="Add a room"
              onPress={() => navigation.navigate("Rooms")}
            />
          )}
        </EmptyState>
      </Page>
    );
  }
  // The last events only save typing, so the form opens without them where they can't be had.
  return (
    <Loaded query={{ ...query, data: query.data ?? (query.failure && []) }} as="page">
      {(latest) => <NewEventForm date={date} latest={latest} />}
    </Loaded>
  );
}
