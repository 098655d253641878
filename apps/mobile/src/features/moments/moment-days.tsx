import type { MomentView } from "@lambkin/api";
import { formatDay, type LocalDate } from "@lambkin/domain";
import { Grid, Text } from "@lambkin/ui";
import { chunk, groupBy } from "es-toolkit";
import type { ReactElement } from "react";
import { View } from "react-native";
import { MomentCard, type MomentCardProps } from "./moment-card";

interface DayRow {
  key: string;
  /** Set on a day's first row. */
  date?: LocalDate;
  moments: MomentView[];
}

/** Two to a row, which sit side by side where there is room. */
export function rowsByDay(all: readonly MomentView[]): DayRow[] {
  return Object.entries(groupBy(all, (moment) => moment.happenedOn)).flatMap(([date, ofDay]) =>
    chunk(ofDay, 2).map((moments, row) => ({
      key: `${date} ${row}`,
      date: row === 0 ? date : undefined,
      moments,
    })),
  );
}

export interface MomentDayRowProps extends Pick<MomentCardProps, "terms" | "onEdit"> {
  row: DayRow;
  today: LocalDate;
}

export function MomentDayRow({ row: { date, moments }, today, ...card }: MomentDayRowProps): ReactElement {
  return (
    <View className="gap-2 pb-1">
      {date !== undefined && (
        <Text role="heading" aria-level={2} variant="caps" className="pt-1">
          {date === today ? "Today" : formatDay(date, today)}
        </Text>
      )}
      <Grid mostColumns={moments.length}>
        {moments.map((moment, place) => (
          <MomentCard key={place} moment={moment} {...card} />
        ))}
      </Grid>
    </View>
  );
}
