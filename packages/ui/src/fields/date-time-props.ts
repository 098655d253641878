import type { ValueProps } from "./field";

/** The value is `YYYY-MM-DD` or `HH:mm`, with no zone. Blank is null, and half typed is "". */
export interface DateTimeFieldProps extends ValueProps<string | null> {
  mode: "date" | "time";
  /** Offers a way to clear it. */
  optional?: boolean;
  /** For a birthdate: the phone's picker ends at today, and on Android an empty field opens on the year list. */
  pastOnly?: boolean;
}
