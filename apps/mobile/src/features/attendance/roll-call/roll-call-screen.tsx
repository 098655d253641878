import {
  Badge,
  Button,
  Card,
  confirm,
  EmptyState,
  List,
  Loaded,
  Meter,
  PageFrame,
  Text,
  columnOf,
} from "@lambkin/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { ScreenProps } from "../../../navigation/screens";
import { chosenRoom, RoomTabs } from "../room-tabs";
import { inRoom, isIn, useRoster, type Roster, type Stay } from "../roster";
import { RosterNotices } from "../roster-state";
import { OtherEvents } from "./other-events";
import { RollCallRow } from "./roll-call-row";
import { useTicks } from "./use-ticks";

interface Tally {
  found: number;
  of: number;
}

function Progress({ found, of }: Tally): ReactElement {
  const done = found === of;
  return (
    <Card tone={done ? "meadow" : undefined} className="gap-2">
      <Text role="status" variant="strong" color={done ? "meadow" : "ink"}>
        {done ? `All ${of} accounted for` : `${found} of ${of} accounted for · ${of - found} to find`}
      </Text>
      <Meter value={found} of={of} />
    </Card>
  );
}

function RoomHeading({ name, found, of }: Tally & { name: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-3 pb-2 pt-4">
      <Text role="heading" aria-level={2} variant="heading" className="flex-1">
        {name}
      </Text>
      <Badge tone={found === of ? "meadow" : "honey"} label={`${found} of ${of}`} />
    </View>
  );
}

function RollCallPage({
  roster,
  route,
  navigation,
}: ScreenProps<"RollCall"> & { roster: Roster }): ReactElement {
  const ticks = useTicks(roster.now);
  const room = chosenRoom(roster.rooms, route.params.roomId);
  const everyone = inRoom([...roster.kids, ...roster.staff], room).filter(isIn);
  const isFound = ({ id }: Stay): boolean => ticks.ids.includes(id);
  const tallyOf = (stays: Stay[]): Tally => ({ found: stays.filter(isFound).length, of: stays.length });
  const lines = roster.rooms.flatMap((each) => {
    const stays = inRoom(everyone, each);
    return stays.length > 0 ? [{ id: each.id, name: each.name, ...tallyOf(stays) }, ...stays] : [];
  });

  async function startOver(): Promise<void> {
    if (await confirm({ title: "Start over?", message: "Every tick is cleared.", yes: "Clear ticks" }))
      await ticks.clear();
  }

  return (
    <PageFrame
      narrow
      above={roster.name}
      title="Roll call"
      actions={
        ticks.ids.length > 0 && <Button variant="quiet" size="small" label="Reset" onPress={startOver} />
      }
      pinned={
        <RoomTabs rooms={roster.rooms} room={room} onChange={(roomId) => navigation.setParams({ roomId })} />
      }
      footer={everyone.length > 0 && <Progress {...tallyOf(everyone)} />}
    >
      <List
        joined
        column={columnOf({ narrow: true })}
        items={lines}
        keyOf={(line) => line.id}
        renderItem={(line) =>
          "found" in line ? (
            <RoomHeading {...line} />
          ) : (
            <RollCallRow
              stay={line}
              directory={roster.directory}
              checked={isFound(line)}
              onPress={() => ticks.toggle(line.id)}
            />
          )
        }
        before={
          <>
            <RosterNotices roster={roster} />
            <OtherEvents besidesId={roster.event.id} />
          </>
        }
        empty={
          <EmptyState title="Nobody is checked in" message="Everyone who is in shows here, room by room." />
        }
      />
    </PageFrame>
  );
}

export function RollCallScreen(screen: ScreenProps<"RollCall">): ReactElement {
  return (
    <Loaded query={useRoster(screen.route.params.eventId)} as="page">
      {(roster) => <RollCallPage {...screen} roster={roster} />}
    </Loaded>
  );
}
