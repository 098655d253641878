import { useKioskPin } from "@lambkin/api";
import { pinLengths } from "@lambkin/domain";
import { CodeField } from "@lambkin/ui";
import type { ReactElement } from "react";
import { z } from "zod";
import { FormSheet, useSchemaForm } from "../../../components/forms";

const { shortest, longest } = pinLengths;
const lengthHelp = `Use ${shortest} to ${longest} digits.`;

const newPin = z
  .object({ pin: z.string().min(shortest, lengthHelp), again: z.string() })
  .refine(({ pin, again }) => pin === again, { path: ["again"], error: "The two don't match." });

export interface PinSheetProps {
  saveLabel?: string;
  onSaved: () => unknown;
  onClose: () => void;
}

export function PinSheet({ saveLabel, onSaved, onClose }: PinSheetProps): ReactElement {
  const { set } = useKioskPin();
  const form = useSchemaForm(newPin, { pin: "", again: "" });
  return (
    <FormSheet
      title="Choose a kiosk PIN"
      {...{ form, saveLabel, onClose }}
      onSave={({ pin }) => set(pin).then(() => void onSaved())}
    >
      <CodeField
        autoFocus
        secureTextEntry
        label="PIN"
        hint={lengthHelp}
        length={longest}
        {...form.field("pin")}
      />
      <CodeField secureTextEntry label="PIN again" length={longest} {...form.field("again")} />
    </FormSheet>
  );
}
