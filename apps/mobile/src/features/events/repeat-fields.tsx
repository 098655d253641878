import { counted, daysBetween, formatDate, shiftDate, type LocalDate } from "@lambkin/domain";
import { DateTimeField, SwitchField } from "@lambkin/ui";
import type { ReactElement } from "react";
import type { PlanForm } from "./service-time-fields";

export function RepeatFields({ form, from }: { form: PlanForm; from: LocalDate }): ReactElement {
  const until = form.field("repeatUntil");
  const weekday = formatDate(from, "weekday");
  const weeks = until.value ? Math.floor(daysBetween(from, until.value) / 7) + 1 : 0;
  return (
    <>
      <SwitchField
        label="Repeat weekly"
        hint={`Every ${weekday}`}
        className="pt-1"
        value={until.value !== undefined}
        onChange={(repeats) => until.onChange(repeats ? shiftDate(from, { weeks: 12 }) : undefined)}
      />
      {until.value !== undefined && (
        <DateTimeField
          mode="date"
          label="Until"
          hint={
            weeks > 0
              ? `${counted(weeks, weekday)}, ${counted(weeks * form.values.times.length, "event")} in all`
              : undefined
          }
          {...until}
        />
      )}
    </>
  );
}
