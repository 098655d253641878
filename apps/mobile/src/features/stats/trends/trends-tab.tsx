import { useSetup, useTrendsQuery } from "@lambkin/api";
import { counted, formatRange } from "@lambkin/domain";
import { Chip, ChipRow, Grid, ListPage, SelectChip } from "@lambkin/ui";
import { useState, type ReactElement, type ReactNode } from "react";
import { useClock } from "../../../components/use-clock";
import { ExportButton } from "../export-button";
import { NoEventsInRange } from "../no-events";
import { RangeChip } from "../range-chip";
import { useStatsChoices } from "../use-stats-choices";
import { useTypeOptions } from "../use-type-options";
import { LineRows } from "./line-rows";
import { hasFigures, linesOf } from "./lines";
import { TrendCard } from "./trend-card";
import { trendsCsv } from "./trends-csv";
import { WeekHeadings, WeekRow } from "./week-table";

const everyType = { value: "", label: "All events" };

export function TrendsTab({ tabs }: { tabs: ReactNode }): ReactElement {
  const { today } = useClock();
  const { all: setup } = useSetup();
  const typeOptions = [everyType, ...useTypeOptions()];
  const [{ range, trendTypeId }, choose] = useStatsChoices();
  const [lineId, setLineId] = useState<string>();
  const [asTable, setAsTable] = useState(false);

  const type = typeOptions.find(({ value }) => value === trendTypeId) ?? everyType;
  const query = useTrendsQuery({ ...range, eventTypeId: type.value || undefined });
  const report = query.data;
  const { total, types = [], rooms = [] } = report ? linesOf(report, setup) : {};
  const lines = total && hasFigures(total) ? [total, ...types, ...rooms] : [];
  const line = lines.find(({ id }) => id === lineId) ?? lines[0];
  const picker = { chosenId: line?.id, onChoose: setLineId };

  return (
    <ListPage
      // The chart is at the top, so choosing a line further down starts the page afresh.
      key={lineId}
      joined
      title="Stats"
      above={report ? `${formatRange(report, today)} · ${counted(report.weeks.length, "week")}` : type.label}
      actions={report && line && <ExportButton report={() => trendsCsv(report, lines, type.label)} />}
      pinned={tabs}
      before={
        <>
          <ChipRow>
            <SelectChip
              label="Event type"
              options={typeOptions}
              value={type.value}
              onChange={(id) => choose({ trendTypeId: id })}
            />
            <RangeChip />
            <Chip label="Table" selected={asTable} onPress={() => setAsTable(!asTable)} />
          </ChipRow>
          {line && (
            <TrendCard
              line={line}
              charted={!asTable}
              onShowAll={line === total ? undefined : () => setLineId(undefined)}
            />
          )}
          {line && asTable && <WeekHeadings />}
        </>
      }
      query={query}
      items={line && asTable ? [...line.points].reverse() : []}
      keyOf={({ week }) => week}
      renderItem={(point) => <WeekRow point={point} />}
      empty={!line && <NoEventsInRange />}
      after={
        line && (
          <Grid key={types.length} mostColumns={types.length > 0 ? 2 : 1}>
            {types.length > 0 && <LineRows title="By event type" lines={types} {...picker} />}
            <LineRows title="By room" lines={rooms} {...picker} />
          </Grid>
        )
      }
    />
  );
}
