import { claimCodeLength } from "@lambkin/domain";
import { Callout, CodeField } from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import { cannotVerify } from "./cautions";
import { CodeScanner } from "./code-scanner";
import { Stop } from "./stop";
import { useScanning } from "./use-scanning";

export interface CodeEntryProps {
  mismatch?: string;
  /** The code may be anyone's, and so may be from a check-in that hasn't been heard of. */
  anyKid: boolean;
  /** The family before this one. */
  last?: { names: string; claimCode?: string };
  onCode: (claimCode: string) => void;
}

export function CodeEntry({ mismatch, anyKid, last, onCode }: CodeEntryProps): ReactElement {
  const [typed, setTyped] = useState("");
  const [scanning] = useScanning();

  function onType(digits: string): void {
    const whole = digits.length === claimCodeLength;
    setTyped(whole ? "" : digits);
    if (whole) onCode(digits);
  }

  return (
    <>
      {last && !mismatch && (
        <Callout
          tone="meadow"
          icon="checkmark-circle"
          lead={`${last.names} checked out.`}
          text="Who's next?"
        />
      )}
      <Stop message={mismatch} />
      <CodeScanner usedCode={last?.claimCode} onCode={onCode} />
      <CodeField
        label="Claim code"
        hint="The 4 digits on the parent's claim tag."
        length={claimCodeLength}
        autoFocus={!scanning}
        value={typed}
        onChange={onType}
      />
      {mismatch !== undefined && anyKid && (
        <Callout
          tone="honey"
          icon="help-circle"
          lead="Is the tag from an offline kiosk?"
          text={cannotVerify}
        />
      )}
    </>
  );
}
