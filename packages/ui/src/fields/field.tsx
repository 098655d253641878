import { clsx } from "clsx";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "../basics/icon";
import { Text } from "../basics/text";
import { useAnnouncement } from "../basics/use-announcement";

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  className?: string;
}

/** What every field takes. */
export interface ValueProps<Value> extends FieldProps {
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** The outlined box of a field that is typed in or tapped open. */
export function fieldBox(error?: string): string {
  return clsx("min-h-[52px] rounded-field border bg-card px-4", error ? "border-alarm" : "border-edge");
}

export const typedText =
  "font-plain text-body text-ink web:outline-clay web:focus-within:outline web:focus-within:outline-2 web:-outline-offset-1";

export function FieldError({ message }: { message?: string }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" className="flex-row gap-1.5 px-1">
      <Icon name="alert-circle" color="alarm" size={18} />
      <Text variant="smallStrong" color="alarm" className="flex-1">
        {message}
      </Text>
    </View>
  );
}

export function Field({
  label,
  hint,
  error,
  className,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View className={clsx("gap-1.5", className)}>
      <Text variant="smallStrong" color="soft" className="px-1">
        {label}
      </Text>
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="small" className="px-1">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
