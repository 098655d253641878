import { Sheet } from "@lambkin/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import { KioskButton } from "./kiosk-button";

export interface ChoiceSheetProps {
  title: string;
  choices: readonly { label: string; chosen: boolean; disabled?: boolean; onChoose: () => void }[];
  onClose: () => void;
}

/** One choice from a list, in buttons large enough for a kiosk. */
export function ChoiceSheet({ title, choices, onClose }: ChoiceSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title} className="flex-row flex-wrap gap-2">
        {choices.map(({ label, chosen, disabled, onChoose }, index) => (
          <KioskButton
            key={index}
            role="radio"
            aria-checked={chosen}
            variant={chosen ? "main" : "quiet"}
            {...{ label, disabled }}
            className="max-w-full grow"
            onPress={() => {
              onClose();
              onChoose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
