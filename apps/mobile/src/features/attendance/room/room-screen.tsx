import { partOf } from "@lambkin/api";
import type { Room } from "@lambkin/contract";
import { isOver } from "@lambkin/domain";
import { Button, EmptyState, Loaded, Page, useIsWide } from "@lambkin/ui";
import { partition } from "es-toolkit";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { ScreenProps } from "../../../navigation/screens";
import { inRoom, isIn, useRoster, type Roster } from "../roster";
import { quietAction, RosterActions } from "../roster-actions";
import { RosterNotices, StageBadge } from "../roster-state";
import { useSheets } from "../sheets/use-sheets";
import { IncomingKids } from "./incoming-kids";
import { CollectedKids, KidsInRoom } from "./kid-lists";
import { RoomFigures } from "./room-figures";
import { RoomStaff } from "./room-staff";

function RoomPage({ roster, room }: { roster: Roster; room: Room }): ReactElement {
  const wide = useIsWide();
  const { open, sheet } = useSheets(roster, room);
  const past = roster.stage === "past";
  const stays = inRoom(roster.kids, room);
  const [present, collected] = partition(stays, isIn);
  const [incoming, arrived] = partition(present, (stay) => stay.arrivedAt === null && !past);

  const staff = <RoomStaff roster={roster} room={room} onChange={() => open("staff")} />;
  const checkOut = !past && (
    <Button icon="qr-code-outline" label="Scan or enter claim code" onPress={() => open("checkOut")} />
  );

  return (
    <Page
      above={roster.name}
      title={room.name}
      actions={<StageBadge roster={roster} />}
      footer={!wide && checkOut}
    >
      <View className="gap-1 wide:flex-row-reverse wide:items-start wide:gap-6">
        <View className="gap-3 wide:w-[40%] wide:pt-2">
          <RosterNotices roster={roster} />
          <RoomFigures roster={roster} room={room} />
          {wide && checkOut}
          <RosterActions roster={roster} room={room}>
            {!roster.event.cancelled && (
              <Button {...quietAction} icon="add" label="Check in" onPress={() => open("roll")} />
            )}
          </RosterActions>
          {wide && staff}
        </View>
        <View className="gap-2 wide:flex-1">
          <IncomingKids roster={roster} stays={incoming} open={open} />
          <KidsInRoom roster={roster} stays={arrived} open={open} />
          <CollectedKids roster={roster} stays={collected} open={open} />
          {stays.length === 0 &&
            (isOver(roster.stage) ? (
              <EmptyState title="No kids were checked in here" />
            ) : (
              <EmptyState title="No kids yet" message="Each one shows here the moment they check in." />
            ))}
          {!wide && staff}
        </View>
      </View>
      {sheet}
    </Page>
  );
}

export function RoomScreen({ route: { params } }: ScreenProps<"Room">): ReactElement {
  const query = partOf(
    useRoster(params.eventId),
    (roster) => {
      const room = roster.rooms.find(({ id }) => id === params.roomId);
      return room && { roster, room };
    },
    "That room is no longer part of this event.",
  );
  return (
    <Loaded query={query} as="page">
      {(page) => <RoomPage {...page} />}
    </Loaded>
  );
}
