import { useMinistry } from "@lambkin/api";
import type { MinistryEvent } from "@lambkin/contract";
import { counted, formatDate, formatTime, type LocalDate } from "@lambkin/domain";
import { Text, tones, Touchable, type Tone } from "@lambkin/ui";
import { clsx } from "clsx";
import type { ReactElement } from "react";
import { View } from "react-native";

interface DayMarksProps {
  events: readonly MinistryEvent[];
  toneOf: (eventTypeId: string) => Tone;
}

const mostShown = 3;

function Dots({ events, toneOf }: DayMarksProps): ReactElement {
  return (
    <View className="h-1.5 flex-row gap-1">
      {events.slice(0, mostShown).map(({ id, eventTypeId, cancelled }) => (
        <View
          key={id}
          className={clsx(
            "h-1.5 w-1.5 rounded-full border-edge",
            cancelled ? "border bg-card" : `bg-${tones[toneOf(eventTypeId)].ink}`,
          )}
        />
      ))}
    </View>
  );
}

function Times({ events, toneOf }: DayMarksProps): ReactElement {
  const { timezone } = useMinistry();
  return (
    <View className="min-h-12 gap-0.5 self-stretch px-1">
      {events.slice(0, mostShown).map(({ id, eventTypeId, startsAt, cancelled }) => {
        const { ink, wash } = tones[cancelled ? "plain" : toneOf(eventTypeId)];
        return (
          <View key={id} className={`items-center rounded-full py-0.5 bg-${wash}`}>
            <Text variant="tiny" color={ink} numberOfLines={1} className={cancelled ? "line-through" : ""}>
              {formatTime(startsAt, timezone)}
            </Text>
          </View>
        );
      })}
      {events.length > mostShown && (
        <Text variant="tiny" color="soft" className="text-center">{`${events.length - mostShown} more`}</Text>
      )}
    </View>
  );
}

export interface DayCellProps extends DayMarksProps {
  date: LocalDate;
  chosen: boolean;
  isToday: boolean;
  roomy: boolean;
  onPress: () => void;
}

export function DayCell({ date, chosen, isToday, roomy, onPress, ...marks }: DayCellProps): ReactElement {
  const { length } = marks.events;
  return (
    <Touchable
      aria-label={`${formatDate(date, "long")}, ${length > 0 ? counted(length, "event") : "no events"}`}
      aria-current={chosen ? "date" : undefined}
      onPress={onPress}
      className="grow items-center gap-0.5 rounded-field py-1"
    >
      <View
        className={clsx(
          "h-9 w-9 items-center justify-center rounded-full border-2",
          chosen ? "bg-clay" : "bg-card",
          chosen || isToday ? "border-clay" : "border-card",
        )}
      >
        <Text
          variant={length > 0 || chosen ? "strong" : "body"}
          color={chosen ? "on-clay" : "ink"}
          maxFontSizeMultiplier={1.3}
        >
          {Number(date.slice(8))}
        </Text>
      </View>
      {roomy ? <Times {...marks} /> : <Dots {...marks} />}
    </Touchable>
  );
}
