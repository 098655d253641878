import { useKeepAwake } from "expo-keep-awake";
import { useEffect } from "react";
import { BackHandler } from "react-native";

/** The screen stays on, and Android's Back does nothing. */
export function useHeldOpen(): void {
  useKeepAwake();
  useEffect(() => {
    const listener = BackHandler.addEventListener("hardwareBackPress", () => true);
    return () => listener.remove();
  }, []);
}
