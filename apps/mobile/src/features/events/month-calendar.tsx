import type { MinistryEvent } from "@lambkin/contract";
import {
  daysOfWeek,
  fallsIn,
  formatDate,
  monthOf,
  shiftDate,
  weekOf,
  weeksIn,
  type LocalDate,
} from "@lambkin/domain";
import { IconButton, Text } from "@lambkin/ui";
import { groupBy } from "es-toolkit";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { DayCell } from "./day-cell";
import { EventTypeLegend } from "./event-type-legend";
import { useTypeTone } from "./use-type-tone";

export interface MonthCalendarProps {
  /** The chosen day, whose month is shown. */
  day: LocalDate;
  today: LocalDate;
  events: readonly MinistryEvent[];
  onChoose: (day: LocalDate) => void;
}

/** From this width a day has room for its service times in place of dots. */
const roomyFrom = 560;

export function MonthCalendar({ day, today, events, onChoose }: MonthCalendarProps): ReactElement {
  const [roomy, setRoomy] = useState(false);
  const toneOf = useTypeTone();
  const month = monthOf(day);
  const eventsByDay = groupBy(events, ({ date }) => date);
  const turn = (months: number): void => onChoose(shiftDate(day, { months }));

  return (
    <View
      className="rounded-card bg-card px-1 pb-2 wide:px-1.5"
      onLayout={({ nativeEvent }) => setRoomy(nativeEvent.layout.width >= roomyFrom)}
    >
      <View className="flex-row items-center gap-2 py-3 pl-4 pr-2">
        <Text role="heading" aria-level={2} variant="heading" className="flex-1">
          {formatDate(day, "month")}
        </Text>
        <IconButton icon="chevron-back" label="Previous month" onPress={() => turn(-1)} />
        <IconButton icon="chevron-forward" label="Next month" onPress={() => turn(1)} />
      </View>
      <View aria-hidden className="flex-row pb-1">
        {daysOfWeek(weekOf(day)).map((date) => (
          <Text key={date} variant="caps" className="flex-1 text-center">
            {formatDate(date, "weekday").slice(0, roomy ? 3 : 1)}
          </Text>
        ))}
      </View>
      {weeksIn(month).map((week) => (
        <View key={week} className={roomy ? "flex-row border-t border-line" : "flex-row border-line"}>
          {daysOfWeek(week).map((date) => (
            <View key={date} className="flex-1">
              {fallsIn(month, date) && (
                <DayCell
                  {...{ date, roomy, toneOf }}
                  events={eventsByDay[date] ?? []}
                  chosen={date === day}
                  isToday={date === today}
                  onPress={() => onChoose(date)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
      <EventTypeLegend events={events} />
    </View>
  );
}
