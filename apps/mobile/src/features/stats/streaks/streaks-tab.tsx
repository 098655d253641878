import { allOf, useDirectoryQuery, useEventsQuery, useStreaksQuery } from "@lambkin/api";
import type { EventType } from "@lambkin/contract";
import { counted, formatRange, monthOf, shiftDate, type StreakKind } from "@lambkin/domain";
import { Button, ChipRow, EmptyState, ListPage, SelectChip } from "@lambkin/ui";
import { useState, type ReactElement, type ReactNode } from "react";
import { useClock } from "../../../components/use-clock";
import { ExportButton } from "../export-button";
import { NoEventsInRange } from "../no-events";
import { RangeChip } from "../range-chip";
import { useStatsChoices } from "../use-stats-choices";
import { useTypeOptions } from "../use-type-options";
import { CountingLine } from "./counting-line";
import { EmptyGatheringNote } from "./empty-gathering-note";
import { FilterChip } from "./filter-chip";
import { KidStreakSheet } from "./kid-streak-sheet";
import { countFilterTerms, everyKid, gatheringsInRange } from "./listing";
import { StreakColumns, StreakRow } from "./streak-row";
import { StreakTiles } from "./streak-tiles";
import { streaksCsv } from "./streaks-csv";
import { TextListedKids } from "./text-listed-kids";
import { useKidSearch } from "./use-kid-search";
import { useListedKids } from "./use-listed-kids";

const nonBreakingSpace = "\u00A0";

export interface StreaksTabProps {
  tabs: ReactNode;
  eventType: EventType;
  onEventType: (eventTypeId: string) => void;
  kind: StreakKind | undefined;
  onKind: (kind: StreakKind | undefined) => void;
}

export function StreaksTab({ tabs, eventType, onEventType, kind, onKind }: StreaksTabProps): ReactElement {
  const { today, timezone } = useClock();
  const typeOptions = useTypeOptions();
  const [{ range, order, countings, filter }, choose] = useStatsChoices();
  const [openKidId, setOpenKidId] = useState<string>();
  const search = useKidSearch();
  // A correction needs its event's rooms, so the recent events are cached for use offline.
  useEventsQuery({ from: monthOf(shiftDate(today, { months: -3 })).from, to: monthOf(today).to });

  const streaks = useStreaksQuery({ ...range, eventTypeId: eventType.id, by: countings[eventType.id] });
  const query = allOf({ report: streaks, directory: useDirectoryQuery() });
  const report = query.data?.report;
  const gatherings = report ? gatheringsInRange(report) : [];
  const { filtered, listed } = useListedKids(report, { order, filter, kind, search: search.text });
  const narrowed = kind !== undefined || search.text !== "" || countFilterTerms(filter) > 0;
  const openKid = query.data?.directory.personById.get(openKidId ?? "");

  function showEveryone(): void {
    choose({ filter: everyKid });
    search.clear();
    onKind(undefined);
  }

  const controls = (
    <>
      <ChipRow>
        <SelectChip label="Event type" options={typeOptions} value={eventType.id} onChange={onEventType} />
        <RangeChip />
        <FilterChip />
        {!narrowed && <TextListedKids as="chip" {...{ listed, kind, eventType }} />}
      </ChipRow>
      {report && gatherings.length > 0 && (
        <>
          <StreakTiles kids={filtered} chosen={kind} onChoose={onKind} />
          <EmptyGatheringNote report={report} />
          <CountingLine report={report} listed={listed.length} search={search.inline} />
          {listed.length > 0 && <StreakColumns />}
        </>
      )}
    </>
  );

  const noKids = narrowed ? (
    <EmptyState icon="search-outline" title="No matches" message="No kid fits all of that.">
      <Button variant="quiet" label="Show everyone" onPress={showEveryone} />
    </EmptyState>
  ) : (
    <EmptyState title="No kids yet" message="Add your families, and each kid's streak will show here." />
  );

  return (
    <>
      <ListPage
        joined
        title="Stats"
        above={
          report
            ? `${formatRange(report, today)} · ${counted(gatherings.length, "gathering").replace(" ", nonBreakingSpace)}`
            : eventType.name
        }
        actions={
          report &&
          listed.length > 0 && (
            <ExportButton report={() => streaksCsv(report, listed, { eventType, timezone })} />
          )
        }
        pinned={search.pinned ?? tabs}
        before={!search.pinned && controls}
        footer={narrowed && <TextListedKids as="button" {...{ listed, kind, eventType }} />}
        query={query}
        items={listed}
        keyOf={({ kid }) => kid.id}
        renderItem={(item) => (
          <StreakRow {...item} gatherings={gatherings} today={today} onOpen={setOpenKidId} />
        )}
        empty={gatherings.length === 0 ? <NoEventsInRange /> : noKids}
      />
      {report && openKid && (
        <KidStreakSheet kid={openKid} report={report} linked onClose={() => setOpenKidId(undefined)} />
      )}
    </>
  );
}
