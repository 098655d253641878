import { limits } from "@lambkin/domain";
import { TextField, type TextFieldProps } from "@lambkin/ui";
import type { ReactElement } from "react";

/** The keyboard is told to learn nothing, since the next family would be offered it. */
export function KioskField(props: TextFieldProps): ReactElement {
  return <TextField large autoCorrect={false} importantForAutofill="no" maxLength={limits.name} {...props} />;
}
