import { useKioskPin } from "@lambkin/api";
import { counted, pinLengths } from "@lambkin/domain";
import { Text, useAction } from "@lambkin/ui";
import { clsx } from "clsx";
import { range } from "es-toolkit";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Keypad } from "../parts/keypad";
import { KioskButton } from "../parts/kiosk-button";
import { useTypedKeys } from "../parts/use-typed-keys";

export function PinPad({ onOpened }: { onOpened: () => void }): ReactElement {
  const { check } = useKioskPin();
  const [{ pin, complaint }, setEntry] = useState<{ pin: string; complaint?: string }>({ pin: "" });

  async function tryPin(): Promise<void> {
    const { opens, waitSeconds } = await check(pin);
    if (opens) return onOpened();
    const wait = `Too many tries. Wait ${counted(waitSeconds, "second")}.`;
    setEntry({ pin: "", complaint: waitSeconds > 0 ? wait : "That isn't the PIN." });
  }

  const canSubmit = pin.length >= pinLengths.shortest;
  const submit = useAction(tryPin);
  useTypedKeys((key) => {
    if (key !== "Enter" || !canSubmit) return false;
    submit.run();
    return true;
  });

  return (
    <>
      <Text
        aria-live="polite"
        variant={complaint ? "strong" : "body"}
        color={complaint ? "alarm" : "soft"}
        className="text-center"
      >
        {complaint ?? "Enter the kiosk PIN."}
      </Text>
      <View
        accessible
        role="img"
        aria-label={`${counted(pin.length, "digit")} entered`}
        className="flex-row justify-center gap-3 pb-2"
      >
        {range(Math.max(pin.length, pinLengths.shortest)).map((place) => (
          <View
            key={place}
            className={clsx(
              "h-5 w-5 rounded-full border-2",
              place < pin.length ? "border-clay bg-clay" : "border-edge bg-transparent",
            )}
          />
        ))}
      </View>
      <Keypad
        keySize={76}
        value={pin}
        onChange={(typed) => setEntry({ pin: typed.slice(0, pinLengths.longest) })}
      />
      <KioskButton
        label="Open the menu"
        disabled={!canSubmit}
        busy={submit.busy}
        className="mt-2"
        onPress={submit.run}
      />
    </>
  );
}
