import { useEffect, useState, type ReactElement } from "react";
import { KioskButton } from "../parts/kiosk-button";
import { startOver } from "../visit";

const doubleTapWindowMs = 800;

/** It appears under the finger that just tapped, so a double tap would clear the family's only copy of the code. */
function DelayedDoneButton(): ReactElement {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsEnabled(true), doubleTapWindowMs);
    return () => clearTimeout(timer);
  }, []);
  return <KioskButton label="Done" disabled={!isEnabled} onPress={startOver} />;
}

export interface DoneButtonProps {
  isPrinting: boolean;
  isCodeVisible: boolean;
}

export function DoneButton({ isPrinting, isCodeVisible }: DoneButtonProps): ReactElement {
  // A family that left before the job settled would miss the code that a failure shows.
  if (isPrinting) return <KioskButton busy disabled label="Printing your tags" onPress={startOver} />;
  return isCodeVisible ? <DelayedDoneButton /> : <KioskButton label="Done" onPress={startOver} />;
}
