import {
  formatGrade,
  fullName,
  hasPickupAlert,
  marksOf,
  type Gathering,
  type LocalDate,
} from "@lambkin/domain";
import { Badge, Text, Touchable } from "@lambkin/ui";
import { memo, type ReactElement, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { careLooks } from "../../../components/care-badges";
import { PersonAvatar } from "../../../components/person-avatar";
import { Dots, dotsOf, type Dot } from "./dots";
import type { ListedKid } from "./listing";
import { CurrentStreak, describeStreak, Milestone, type StreakWords } from "./streak-figures";

interface RowBodyProps extends ListedKid {
  dots: Dot[];
  words: StreakWords;
}

const mostDots = { phone: 12, wide: 53 };

const pickupAlertBadge = <Badge {...careLooks.barred} label="Pickup alert" className="self-start" />;

function PhoneBody({ kid, streak, dots, words }: RowBodyProps): ReactElement {
  return (
    <View className="flex-1 gap-0.5">
      <View className="flex-row items-center gap-2">
        <Text variant="strong" className="min-w-0 flex-1">
          {fullName(kid)}
        </Text>
        <CurrentStreak streak={streak} />
      </View>
      <View className="flex-row items-center gap-2">
        <View className="-ml-0.5 flex-1">
          <Dots dots={dots.slice(-mostDots.phone)} />
        </View>
        <Text variant="small" className="min-w-[72px] text-right">{`Longest ${streak.longest}`}</Text>
      </View>
      <View className="flex-row flex-wrap items-center justify-between">
        <Text variant="small">{words.record}</Text>
        <Milestone streak={streak} />
      </View>
      {hasPickupAlert(kid) && pickupAlertBadge}
    </View>
  );
}

const columns = {
  attended: "w-20 text-right",
  lastSeen: "w-[88px] text-right",
  longest: "w-[68px] text-right",
};

const tableLimits = { minWindowWidth: 1024, maxFontScale: 1.1 };

/** The table's columns have fixed widths, so a narrower window or larger text gets the phone's rows. */
function useIsTableLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width >= tableLimits.minWindowWidth && fontScale <= tableLimits.maxFontScale;
}

function WideBody({ kid, streak, dots, words }: RowBodyProps): ReactElement {
  const shown = dots.slice(-mostDots.wide);
  return (
    <>
      <View className="w-1/5">
        <Text variant="strong">{fullName(kid)}</Text>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
          {kid.grade !== null && <Text variant="small">{formatGrade(kid.grade)}</Text>}
          <Milestone streak={streak} />
          {hasPickupAlert(kid) && pickupAlertBadge}
        </View>
      </View>
      <View className="flex-1">
        <Dots dots={shown} across={Math.min(shown.length, Math.ceil(mostDots.wide / 2))} />
      </View>
      <Text className={columns.attended}>{words.attended}</Text>
      <Text className={columns.lastSeen}>{words.lastSeen}</Text>
      <Text className={columns.longest}>{streak.longest}</Text>
      <View className="w-[84px] items-end">
        <CurrentStreak streak={streak} />
      </View>
    </>
  );
}

const dotKey: { dot: Dot; label: string }[] = [
  { dot: "streak", label: "Streak" },
  { dot: "came", label: "Came" },
  { dot: "missed", label: "Missed" },
];

/** The headings over a wide screen's rows. */
export function StreakColumns(): ReactNode {
  if (!useIsTableLayout()) return null;
  return (
    <View aria-hidden className="-mb-1 flex-row items-end gap-3 px-4">
      <Text variant="caps" className="mr-14 w-1/5">
        Kid
      </Text>
      <View className="flex-1 flex-row flex-wrap gap-x-3">
        {dotKey.map(({ dot, label }) => (
          <View key={dot} className="flex-row items-center gap-1">
            <Dots dots={[dot]} />
            <Text variant="caps">{label}</Text>
          </View>
        ))}
      </View>
      <Text variant="caps" className={columns.attended}>
        Attended
      </Text>
      <Text variant="caps" className={columns.lastSeen}>
        Last seen
      </Text>
      <Text variant="caps" className={columns.longest}>
        Longest
      </Text>
      <Text variant="caps" className="w-[84px] text-right">
        Current
      </Text>
    </View>
  );
}

export interface StreakRowProps extends ListedKid {
  gatherings: readonly Gathering[];
  today: LocalDate;
  onOpen: (kidId: string) => void;
}

export const StreakRow = memo(function StreakRow({
  kid,
  streak,
  gatherings,
  today,
  onOpen,
}: StreakRowProps): ReactElement {
  const words = describeStreak(streak, today);
  const Body = useIsTableLayout() ? WideBody : PhoneBody;
  return (
    <Touchable
      aria-label={`${fullName(kid)}. ${words.spoken}${hasPickupAlert(kid) ? ". Pickup alert" : ""}`}
      onPress={() => onOpen(kid.id)}
      className="flex-row items-center gap-3 rounded-field py-2.5"
    >
      <PersonAvatar person={kid} />
      <Body {...{ kid, streak, words }} dots={dotsOf(marksOf(streak.presence, gatherings))} />
    </Touchable>
  );
});
