import type { Room } from "@lambkin/contract";
import { counted, formatRatio, isOver } from "@lambkin/domain";
import { Callout, Figures } from "@lambkin/ui";
import type { ReactElement } from "react";
import { statsOf, type Roster } from "../roster";

export function RoomFigures({ roster, room }: { roster: Roster; room: Room }): ReactElement {
  const stats = statsOf(roster, room);
  const over = isOver(roster.stage);
  const capacity = over ? null : room.capacity;
  const excess = stats.kids - (capacity ?? Infinity);
  const kidsNow = capacity === null ? "Kids" : `of ${counted(capacity, "kid")}`;
  return (
    <>
      <Figures
        figures={[
          { label: over ? "Attended" : kidsNow, value: stats.kids },
          { label: "Staff", value: stats.staff },
          { label: "Ratio", value: formatRatio(stats) },
        ]}
      />
      {excess === 0 && (
        <Callout tone="honey" icon="people" lead="Full." text="Kiosks send no more kids here." />
      )}
      {excess > 0 && (
        <Callout
          tone="honey"
          icon="people"
          lead={`Over capacity by ${excess}.`}
          text="Move a kid, or find more help."
        />
      )}
    </>
  );
}
