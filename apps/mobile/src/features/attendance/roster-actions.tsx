import { useMe, useSetup } from "@lambkin/api";
import type { Room } from "@lambkin/contract";
import { countsAsPresent, isOver } from "@lambkin/domain";
import { Button, ChipRow } from "@lambkin/ui";
import type { ReactElement, ReactNode } from "react";
import { useTextParents } from "../../components/use-text-parents";
import { useNavigator } from "../../navigation/screens";
import { inRoom, type Roster } from "./roster";
import { useServing } from "./use-serving";

export interface RosterActionsProps {
  roster: Roster;
  room?: Room;
  /** The screen's own actions. */
  children?: ReactNode;
}

export const quietAction = { variant: "quiet", size: "small" } as const;

export function RosterActions({ roster, room, children }: RosterActionsProps): ReactElement {
  const { event, stage } = roster;
  const navigator = useNavigator();
  const textParents = useTextParents();
  const serving = useServing(roster);
  const { nameOf } = useSetup();
  const me = useMe();
  const kids = inRoom(roster.kids, room).filter((stay) => countsAsPresent(stay, stage));
  const mayJoin = room && !isOver(stage) && !event.cancelled && serving.roomIdOf(me.id) !== room.id;

  const textThem = (): void =>
    textParents?.({
      label: `${room?.name ?? roster.name} parents`,
      kidIds: kids.map((stay) => stay.id),
      fields: { room: Object.fromEntries(kids.map((stay) => [stay.id, nameOf(stay.roomId)])) },
    });

  return (
    <ChipRow>
      {mayJoin && (
        <Button
          {...quietAction}
          icon="hand-right-outline"
          label="I'm serving here"
          onPress={() => serving.start(me.id, room)}
        />
      )}
      {stage !== "past" && (
        <Button
          {...quietAction}
          icon="clipboard-outline"
          label="Roll call"
          onPress={() =>
            navigator.navigate("RollCall", { eventId: event.id, ...(room && { roomId: room.id }) })
          }
        />
      )}
      {children}
      {textParents && kids.length > 0 && (
        <Button {...quietAction} icon="chatbubble-outline" label="Text parents" onPress={textThem} />
      )}
    </ChipRow>
  );
}
