import { useMinistry, useSetup } from "@lambkin/api";
import { wallEvent } from "@lambkin/contract";
import { dateIn, eventTimesOf, formatDate, formatTime, type WallTimes } from "@lambkin/domain";
import { ChoiceField, ChoicesField, NumberField, optionsOf, type ValueProps } from "@lambkin/ui";
import { useState, type ReactElement } from "react";

type Tied<Value> = Omit<ValueProps<Value>, "label">;

/** An archived type is offered only to the event that already has it. */
export function EventTypeField({ value, onChange, error }: Tied<string>): ReactElement {
  const [had] = useState(value);
  const types = useSetup().all.eventTypes.filter(({ id, archived }) => !archived || id === had);
  return <ChoiceField label="Event type" options={optionsOf(types)} {...{ value, onChange, error }} />;
}

export function RoomsField({ value, onChange, error }: Tied<string[]>): ReactElement {
  const [had] = useState(value);
  const rooms = useSetup().all.rooms.filter(({ id, archived }) => !archived || had?.includes(id));
  return <ChoicesField label="Rooms" options={optionsOf(rooms)} {...{ value, onChange, error }} />;
}

const wholeTimes = wallEvent.pick({ date: true, time: true, minutes: true });

/** Says when the event ends, once what is typed makes sense. */
export function LengthField({
  start,
  ...field
}: Tied<number | null> & { start: Partial<WallTimes> }): ReactElement {
  const { timezone } = useMinistry();
  const { data: times } = wholeTimes.safeParse({ ...start, minutes: field.value });

  function describeEnd(whole: WallTimes): string {
    const { endsAt } = eventTimesOf(whole, timezone);
    const day = dateIn(timezone, endsAt);
    return `Ends at ${formatTime(endsAt, timezone)}${day === whole.date ? "" : ` on ${formatDate(day)}`}`;
  }

  return <NumberField label="Length, in minutes" hint={times && describeEnd(times)} {...field} />;
}
