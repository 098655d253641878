import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Sends each new `message` to VoiceOver or TalkBack. Only browsers announce `role="alert"`. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
