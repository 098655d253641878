import { Button, columnOf, confirm, EmptyState, List, Loaded, PageFrame } from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import type { ScreenProps } from "../../../navigation/screens";
import { chosenRoom, RoomTabs } from "../room-tabs";
import { inRoom, isIn, useRoster, type Roster, type Stay } from "../roster";
import { RosterNotices } from "../roster-state";
import { OtherEvents } from "./other-events";
import { RollCallProgress, RoomHeading, type Tally } from "./roll-call-progress";
import { RollCallRow } from "./roll-call-row";
import { useTicks } from "./use-ticks";

function RollCallPage({
  roster,
  route,
  navigation,
}: ScreenProps<"RollCall"> & { roster: Roster }): ReactElement {
  const ticks = useTicks(roster.now);
  const room = chosenRoom(roster.rooms, route.params.roomId);
  const [missingOnly, setMissingOnly] = useState(false);
  const everyone = inRoom([...roster.kids, ...roster.unsyncedKids, ...roster.staff], room).filter(isIn);
  const isFound = ({ id }: Stay): boolean => ticks.ids.includes(id);
  const getTally = (stays: Stay[]): Tally => ({
    foundCount: stays.filter(isFound).length,
    totalCount: stays.length,
  });
  const missing = everyone.filter((stay) => !isFound(stay));
  const visible = missingOnly && missing.length > 0 ? missing : everyone;
  const lines = roster.rooms.flatMap((each) => {
    const stays = inRoom(visible, each);
    return stays.length > 0
      ? [{ id: each.id, name: each.name, ...getTally(inRoom(everyone, each)) }, ...stays]
      : [];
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
      footer={
        everyone.length > 0 && (
          <RollCallProgress
            {...getTally(everyone)}
            missingOnly={missingOnly}
            onToggleFilter={() => setMissingOnly(!missingOnly)}
          />
        )
      }
    >
      <List
        joined
        column={columnOf({ narrow: true })}
        items={lines}
        keyOf={(line) => line.id}
        renderItem={(line) =>
          "foundCount" in line ? (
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
    <Loaded query={useRoster(screen.route.params.eventId)} as="page" title="Roll call">
      {(roster) => <RollCallPage {...screen} roster={roster} />}
    </Loaded>
  );
}
