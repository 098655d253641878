import { useMinistry } from "@lambkin/api";
import {
  chosenRange,
  formatRange,
  periodNames,
  periods,
  type DateRange,
  type RangeChoice,
} from "@lambkin/domain";
import { Chip, DateTimeField, Row, Rows, Sheet } from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import { FormFooter, useRouteForm } from "../../components/forms";
import { useClock } from "../../components/use-clock";
import { useStatsChoices } from "./use-stats-choices";

function RangeSheet({ onClose }: { onClose: () => void }): ReactElement {
  const [{ range }, choose] = useStatsChoices();
  const { now, today } = useClock();
  const ministry = useMinistry();
  const datesOf = (choice: RangeChoice): DateRange => chosenRange(choice, now.toISOString(), ministry);
  const form = useRouteForm("listEvents", datesOf(range));
  const [typing, setTyping] = useState(false);

  function pick(chosen: RangeChoice): void {
    choose({ range: chosen });
    onClose();
  }

  if (typing) {
    const footer = <FormFooter form={form} label="Show this range" onPress={() => form.submit(pick)} />;
    return (
      <Sheet title="Custom range" footer={footer} onClose={onClose}>
        <DateTimeField mode="date" label="From" {...form.field("from")} />
        <DateTimeField mode="date" label="To" hint="Both days are included." {...form.field("to")} />
      </Sheet>
    );
  }
  return (
    <Sheet title="Range" onClose={onClose}>
      <Rows>
        {periods.map((period) => (
          <Row
            key={period}
            role="radio"
            title={periodNames[period]}
            detail={formatRange(datesOf({ period }), today)}
            checked={period === range.period}
            onPress={() => pick({ period })}
          />
        ))}
        <Row
          role="radio"
          title="Custom"
          detail={range.period ? "Any two dates" : formatRange(datesOf(range), today)}
          checked={!range.period}
          onPress={() => setTyping(true)}
        />
      </Rows>
    </Sheet>
  );
}

/** The range that both tabs share. */
export function RangeChip(): ReactElement {
  const [{ range }] = useStatsChoices();
  const [open, setOpen] = useState(false);
  const name = range.period ? periodNames[range.period] : "Custom";
  return (
    <>
      <Chip
        icon="calendar-outline"
        label={name}
        aria-label={`Range: ${name}`}
        onPress={() => setOpen(true)}
      />
      {open && <RangeSheet onClose={() => setOpen(false)} />}
    </>
  );
}
