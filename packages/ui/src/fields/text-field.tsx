import { textSteps } from "@lambkin/theme";
import { clsx } from "clsx";
import type { ReactElement, Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { usePalette } from "../basics/palette";
import { Field, fieldBox, typedText, type ValueProps } from "./field";

// Most fields hold somebody else's details, so the device's own are not offered unless a screen asks.
const kinds = {
  text: {},
  name: { autoCapitalize: "words", autoCorrect: false },
  email: { inputMode: "email", autoCapitalize: "none", autoCorrect: false },
  phone: { inputMode: "tel" },
  digits: { inputMode: "numeric" },
  notes: { multiline: true, textAlignVertical: "top" },
  /** Grows with its text. */
  letter: { multiline: true, textAlignVertical: "top" },
} satisfies Record<string, TextInputProps>;

const largeInput = {
  minHeight: 64,
  fontSize: textSteps["kiosk-body"].size,
  lineHeight: textSteps["kiosk-body"].line,
};

export interface TextFieldProps extends ValueProps<string>, Omit<TextInputProps, "value" | "onChange"> {
  /** Chooses the keyboard. */
  kind?: keyof typeof kinds;
  /** For a kiosk. */
  large?: boolean;
  inputRef?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  className,
  value,
  onChange,
  kind = "text",
  large,
  inputRef,
  ...input
}: TextFieldProps): ReactElement {
  return (
    <Field {...{ label, hint, error, className }}>
      <TextInput
        ref={inputRef}
        aria-label={label}
        autoComplete="off"
        placeholderTextColor={usePalette().soft}
        style={large && largeInput}
        {...kinds[kind]}
        {...input}
        value={value ?? ""}
        onChangeText={onChange}
        className={clsx(
          fieldBox(error),
          typedText,
          "py-3",
          kind === "notes" && "h-28",
          kind === "letter" && "!min-h-36 max-h-72 web:[field-sizing:content]",
        )}
      />
    </Field>
  );
}
