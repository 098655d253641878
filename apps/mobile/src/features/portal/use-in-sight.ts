import { useIsFocused } from "@react-navigation/native";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}

export function useAppInFront(): boolean {
  return useSyncExternalStore(watchAppState, () => AppState.currentState !== "background");
}

/** False on a covered screen or in a pocket, where what arrives must stay unread. */
export function useInSight(): boolean {
  const inFront = useAppInFront();
  return useIsFocused() && inFront;
}
