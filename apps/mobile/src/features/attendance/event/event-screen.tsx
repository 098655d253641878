import { useSetup } from "@lambkin/api";
import type { Room } from "@lambkin/contract";
import { formatDay, formatTime, isOver } from "@lambkin/domain";
import { Button, Card, EmptyState, List, Loaded, PageFrame, useIsWide } from "@lambkin/ui";
import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { EventMenu } from "../../../components/event-menu";
import { useClock } from "../../../components/use-clock";
import { useNavigator, type ScreenProps } from "../../../navigation/screens";
import { RecordButton } from "../record/record-button";
import { RoomMeters } from "../room-meters";
import { chosenRoom, RoomTabs } from "../room-tabs";
import { inRoom, useRoster, type Roster } from "../roster";
import { quietAction, RosterActions } from "../roster-actions";
import { RosterNotices } from "../roster-state";
import { useSheets, type OpenSheet } from "../sheets/use-sheets";
import { AttendeeRow } from "./attendee-row";
import { QuickStats } from "./quick-stats";

interface TabProps {
  roster: Roster;
  room?: Room;
  open: OpenSheet;
}

function Summary({ roster, room, open }: TabProps): ReactElement {
  const navigator = useNavigator();
  const eventId = roster.event.id;
  const openRoom = ({ id: roomId }: Room): void => navigator.navigate("Room", { eventId, roomId });
  return (
    <>
      <RosterNotices roster={roster} />
      <QuickStats roster={roster} room={room} />
      <RosterActions roster={roster} room={room}>
        {room && (
          <Button {...quietAction} icon="enter-outline" label="Room view" onPress={() => openRoom(room)} />
        )}
        <Button {...quietAction} icon="people-outline" label="Staff" onPress={() => open("staff")} />
        <RecordButton eventId={eventId} />
      </RosterActions>
      {useIsWide() && !room && (
        <Card>
          <RoomMeters roster={roster} onPress={openRoom} />
        </Card>
      )}
    </>
  );
}

function Attendees({ roster, room, open, before }: TabProps & { before?: ReactElement }): ReactElement {
  const { nameOf } = useSetup();
  const { stage } = roster;
  return (
    <List
      joined
      before={before}
      items={inRoom([...roster.kids, ...roster.unsyncedKids, ...roster.staff], room)}
      keyOf={(stay) => stay.id}
      renderItem={(stay) => (
        <AttendeeRow
          stay={stay}
          stage={stage}
          roomName={room ? undefined : nameOf(stay.roomId)}
          onPress={stay.kid && (() => open("kid", stay.id))}
        />
      )}
      empty={
        isOver(stage) ? (
          <EmptyState title="No attendance was taken" message="Check in works for past events too." />
        ) : (
          <EmptyState
            title="Nobody is here yet"
            message="Kids show here as they check in, at a kiosk or by hand."
          />
        )
      }
    />
  );
}

function DoorButtons({ roster: { event, stage }, open }: TabProps): ReactElement {
  // Beside the title the row has no width of its own, and Yoga would grow it to the whole header.
  const className = "grow wide:grow-0";
  return (
    <View className="flex-row gap-2">
      {stage !== "past" && (
        <Button variant="outline" label="Check out" className={className} onPress={() => open("checkOut")} />
      )}
      {!event.cancelled && (
        <Button icon="add" label="Check in" className={className} onPress={() => open("roll")} />
      )}
    </View>
  );
}

function EventPage({ roster, route, navigation }: ScreenProps<"Event"> & { roster: Roster }): ReactElement {
  const { event, rooms } = roster;
  const wide = useIsWide();
  const { today, timezone } = useClock();
  const room = chosenRoom(rooms, route.params.roomId);
  const { open, sheet } = useSheets(roster, room);
  const tab = { roster, room, open };

  return (
    <PageFrame
      above={`${formatDay(event.date, today)} · ${formatTime(event.startsAt, timezone)}`}
      title={useSetup().nameOf(event.eventTypeId)}
      actions={
        <>
          {wide && <DoorButtons {...tab} />}
          <EventMenu event={event} onDeleted={() => navigation.goBack()} />
        </>
      }
      pinned={<RoomTabs rooms={rooms} room={room} onChange={(roomId) => navigation.setParams({ roomId })} />}
      footer={!wide && <DoorButtons {...tab} />}
    >
      {wide ? (
        <View className="w-full max-w-page flex-1 flex-row self-center">
          <View className="flex-1">
            <Attendees {...tab} />
          </View>
          <ScrollView className="w-[42%] grow-0" contentContainerClassName="gap-3 pb-6 pr-5 pt-1">
            <Summary {...tab} />
          </ScrollView>
        </View>
      ) : (
        <Attendees {...tab} before={<Summary {...tab} />} />
      )}
      {sheet}
    </PageFrame>
  );
}

export function EventScreen(screen: ScreenProps<"Event">): ReactElement {
  return (
    <Loaded query={useRoster(screen.route.params.eventId)} as="page">
      {(roster) => <EventPage {...screen} roster={roster} />}
    </Loaded>
  );
}
