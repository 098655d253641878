import { useMinistry, useUpdateEventMutation, useUpdateSeriesMutation } from "@lambkin/api";
import { wallEvent } from "@lambkin/contract";
import {
  daysOfWeek,
  eventTimesOf,
  formatDate,
  nearestWeekday,
  wallTimesOf,
  weekdayOf,
  weekOf,
} from "@lambkin/domain";
import { DateTimeField, SelectField } from "@lambkin/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { z } from "zod";
import { FormSheet, useSchemaForm } from "../forms";
import { EventTypeField, LengthField, RoomsField } from "./event-fields";
import { useReach, type EventSheetProps } from "./use-reach";

export function EditEventSheet({ event, onClose }: EventSheetProps): ReactElement {
  const { timezone } = useMinistry();
  const { following, reachField } = useReach(event);
  const updateEvent = useUpdateEventMutation(event);
  const updateSeries = useUpdateSeriesMutation(event);
  const form = useSchemaForm(wallEvent, { ...event, ...wallTimesOf(event, timezone) });
  const weekday = weekdayOf(form.values.date || event.date);

  function save(checked: z.infer<typeof wallEvent>): Promise<unknown> {
    const { date, time, minutes, ...rest } = form.changesIn(checked);
    if (following)
      return updateSeries({ ...following, ...rest, time, minutes, weekday: date ? weekday : undefined });
    const moved = (date ?? time ?? minutes) !== undefined;
    return updateEvent({ eventId: event.id, ...rest, ...(moved && eventTimesOf(checked, timezone)) });
  }

  return (
    <FormSheet title="Edit event" form={form} onSave={save} onClose={onClose}>
      {reachField}
      <EventTypeField {...form.field("eventTypeId")} />
      <View className="flex-row gap-3">
        {following ? (
          <SelectField
            label="Day"
            className="flex-1"
            hint={`From ${formatDate(nearestWeekday(event.date, weekday), "short")}`}
            options={daysOfWeek(weekOf(event.date)).map((day, value) => ({
              value,
              label: formatDate(day, "weekday"),
            }))}
            value={weekday}
            onChange={(chosen) => form.field("date").onChange(nearestWeekday(event.date, chosen))}
          />
        ) : (
          <DateTimeField mode="date" label="Date" className="flex-1" {...form.field("date")} />
        )}
        <DateTimeField mode="time" label="Service time" className="flex-1" {...form.field("time")} />
      </View>
      <LengthField start={form.values} {...form.field("minutes")} />
      <RoomsField {...form.field("roomIds")} />
    </FormSheet>
  );
}
