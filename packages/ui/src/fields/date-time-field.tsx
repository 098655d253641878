import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { endOfToday } from "date-fns/endOfToday";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { useState, type ReactElement } from "react";
import { Platform } from "react-native";
import { Button } from "../controls/button";
import { Sheet } from "../overlays/sheet";
import type { DateTimeFieldProps } from "./date-time-props";
import { Field } from "./field";
import { FieldOpener } from "./field-opener";

// The picker deals in instants. It gets local noon, or a day with no clock change, and is read back locally.
const modes = {
  date: {
    stored: "yyyy-MM-dd",
    shown: "MMM d, yyyy",
    icon: "calendar-outline",
    iso: (date: string) => `${date}T12:00`,
  },
  time: {
    stored: "HH:mm",
    shown: "h:mm a",
    icon: "time-outline",
    iso: (time: string) => `2025-01-15T${time}`,
  },
} as const;

export function DateTimeField({
  mode,
  optional,
  pastOnly,
  value,
  onChange,
  ...field
}: DateTimeFieldProps): ReactElement {
  const { stored, shown, icon, iso } = modes[mode];
  const current = value ? parseISO(iso(value)) : undefined;
  const [spinning, setSpinning] = useState<Date>();
  const maximumDate = pastOnly ? endOfToday() : undefined;

  function choose(picked: Date): void {
    setSpinning(undefined);
    onChange(format(picked, stored));
  }

  function open(): void {
    const start = current ?? new Date();
    if (Platform.OS === "ios") setSpinning(start);
    else
      DateTimePickerAndroid.open({
        mode,
        value: start,
        maximumDate,
        startOnYearSelection: pastOnly === true && !current,
        onValueChange: (_event, picked) => choose(picked),
      });
  }

  return (
    <Field {...field}>
      <FieldOpener {...field} icon={icon} shown={current && format(current, shown)} onPress={open} />
      {optional && current && (
        <Button
          variant="text"
          size="small"
          label="Clear"
          aria-label={`Clear ${field.label}`}
          className="self-end"
          onPress={() => onChange(null)}
        />
      )}
      {spinning && (
        <Sheet
          title={field.label}
          onClose={() => setSpinning(undefined)}
          footer={<Button label="Done" onPress={() => choose(spinning)} />}
        >
          <DateTimePicker
            mode={mode}
            display="spinner"
            style={{ alignSelf: "center" }}
            value={spinning}
            maximumDate={maximumDate}
            onValueChange={(_event, picked) => setSpinning(picked)}
          />
        </Sheet>
      )}
    </Field>
  );
}
