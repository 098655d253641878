import { useCheckInMutation, useEventQuery, useSetup, useUndoCheckInMutation } from "@lambkin/api";
import type { CountedEvent, MinistryEvent, Person } from "@lambkin/contract";
import { newId } from "@lambkin/device";
import { formatTime, isOver, stageOf, suggestRoom } from "@lambkin/domain";
import { Button, Loaded, optionsOf, SelectField } from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { useClock } from "../../../components/use-clock";

interface CameFormProps {
  kid: Person;
  event: MinistryEvent;
  time: string;
  onDone: () => void;
}

function CameForm({ kid, event, time, onDone }: CameFormProps): ReactElement {
  const checkIn = useCheckInMutation();
  const rooms = useSetup().all.rooms.filter(({ id }) => event.roomIds.includes(id));
  const [roomId, setRoomId] = useState((suggestRoom(kid, rooms, event.date) ?? rooms[0])?.id ?? "");

  async function markCame(): Promise<void> {
    // The day is over: there is nobody to hand a code to, and no room to be too full.
    const afterwards = { withoutCode: true, overrideCapacity: true };
    await checkIn({ ...afterwards, id: newId(), eventId: event.id, kids: [{ personId: kid.id, roomId }] });
    onDone();
  }

  return (
    <View className="flex-row items-end gap-2">
      {rooms.length > 1 && (
        <SelectField
          label={`Room at ${time}`}
          className="flex-1"
          options={optionsOf(rooms)}
          value={roomId}
          onChange={setRoomId}
        />
      )}
      <Button
        variant="outline"
        label={rooms.length > 1 ? "Came" : `Came at ${time}`}
        aria-label={`Came at ${time}`}
        className={rooms.length > 1 ? "" : "flex-1"}
        onPress={markCame}
      />
    </View>
  );
}

export interface CorrectionProps {
  kid: Person;
  event: CountedEvent;
  came: boolean;
  onOpenEvent: (eventId: string) => void;
  onDone: () => void;
}

/** Adds or removes one kid's check-in. While the kid may be in a room or awaiting pickup, it links to the event instead. */
export function Correction({ kid, event, came, onOpenEvent, onDone }: CorrectionProps): ReactElement {
  const { now, timezone } = useClock();
  const undoCheckIn = useUndoCheckInMutation();
  const query = useEventQuery(event.id);
  const time = formatTime(event.startsAt, timezone);

  const stage = stageOf(event, now.toISOString(), timezone);
  if (!isOver(stage) || (came && stage !== "past"))
    return <Button variant="quiet" label={`Open the ${time} event`} onPress={() => onOpenEvent(event.id)} />;
  if (came) {
    const undo = (): Promise<void> => undoCheckIn({ eventId: event.id, personId: kid.id }).then(onDone);
    return <Button variant="danger" label={`Wasn't there at ${time}`} onPress={undo} />;
  }
  return (
    <Loaded query={query} as="section">
      {(whole) => <CameForm {...{ kid, time, onDone }} event={whole} />}
    </Loaded>
  );
}
