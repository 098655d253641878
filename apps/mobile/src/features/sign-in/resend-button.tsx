import { Button } from "@lambkin/ui";
import { useEffect, useState, type ReactElement } from "react";

const waitSeconds = 30;

export interface ResendButtonProps {
  sentAt: number;
  onPress: () => Promise<void>;
}

export function ResendButton({ sentAt, onPress }: ResendButtonProps): ReactElement {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1_000);
    return () => clearInterval(timer);
  }, []);

  // The absolute difference, so that a clock that is set back does not freeze the countdown.
  const left = waitSeconds - Math.floor(Math.abs(now - sentAt) / 1_000);
  return (
    <Button
      variant="text"
      disabled={left > 0}
      label={left > 0 ? `Send a new code in ${left} s` : "Send a new code"}
      onPress={onPress}
    />
  );
}
