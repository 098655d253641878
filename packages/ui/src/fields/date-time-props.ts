import type { ValueProps } from "./field";

/** The value is `YYYY-MM-DD` or `HH:mm`, with no zone. Blank is null, and half typed is "". */
export interface DateTimeFieldProps extends ValueProps<string | null> {
  mode: "date" | "time";
  /** Offers a way to clear it. */
  optional?: boolean;
}
