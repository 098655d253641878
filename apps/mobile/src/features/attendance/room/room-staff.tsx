import type { Room } from "@lambkin/contract";
import { countsAsPresent } from "@lambkin/domain";
import { Avatar, Button, Row, Rows, Section } from "@lambkin/ui";
import type { ReactElement } from "react";
import { inRoom, type Roster } from "../roster";

export interface RoomStaffProps {
  roster: Roster;
  room: Room;
  onChange: () => void;
}

export function RoomStaff({ roster, room, onChange }: RoomStaffProps): ReactElement {
  const serving = inRoom(roster.staff, room).filter((stay) => countsAsPresent(stay, roster.stage));
  if (serving.length === 0) {
    return (
      <Button variant="dashed" icon="person-add-outline" label="Add who is serving" onPress={onChange} />
    );
  }
  return (
    <Section
      title={`Serving · ${serving.length}`}
      action={
        <Button
          variant="text"
          size="small"
          label="Change"
          aria-label="Change who is serving"
          onPress={onChange}
        />
      }
    >
      <Rows>
        {serving.map(({ id, name }) => (
          <Row key={id} title={name} leading={<Avatar name={name} />} />
        ))}
      </Rows>
    </Section>
  );
}
