import { useMe } from "@lambkin/api";
import type { MinistryEvent } from "@lambkin/contract";
import { isOver } from "@lambkin/domain";
import { Loaded, Page, Text } from "@lambkin/ui";
import { useEffect, type ReactElement } from "react";
import { useNavigator } from "../../../navigation/screens";
import { isIn, kidsIn, useRoster, type Roster } from "../roster";
import { TodayEvents } from "./today-events";
import { useToday } from "./use-today";

/** A room stays mine after the event's end, for as long as a kid is waiting in it. */
function roomIdOf(roster: Roster, memberId: string): string | undefined {
  const duty = roster.staff.find((stay) => stay.id === memberId && isIn(stay));
  const room = roster.rooms.find(({ id }) => id === duty?.roomId);
  return room && (!isOver(roster.stage) || kidsIn(roster, room) > 0) ? room.id : undefined;
}

/** Goes to my room at this event. Where I have none, it shows its children. */
function UnlessServing({ event, children }: { event: MinistryEvent; children: ReactElement }): ReactElement {
  const navigator = useNavigator();
  const query = useRoster(event.id);
  const me = useMe();
  const roomId = query.data && roomIdOf(query.data, me.id);
  useEffect(() => {
    if (roomId) navigator.replace("Room", { eventId: event.id, roomId });
  }, [navigator, event.id, roomId]);
  return (
    <Loaded query={query} as="page" title="My room">
      {() => !roomId && children}
    </Loaded>
  );
}

export function MyRoomScreen(): ReactElement {
  return (
    <Loaded query={useToday()} as="page" title="My room">
      {({ events }) =>
        events.reduceRight(
          (otherwise, event) => <UnlessServing event={event}>{otherwise}</UnlessServing>,
          <Page narrow title="My room">
            <Text color="soft">
              {events.length > 0
                ? "Choose your room. Tap “I'm serving here” inside, and it opens by itself next time."
                : "During an event, this is where you see who is on the way to your room, and check kids out."}
            </Text>
            <TodayEvents />
          </Page>,
        )
      }
    </Loaded>
  );
}
