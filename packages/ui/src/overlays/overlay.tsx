import { createContext, useContext, useEffect, useState, type ReactElement, type ReactNode } from "react";
import { Modal, Platform, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "../basics/keyboard";
import { Backdrop } from "./backdrop";

export interface OverlayProps {
  label: string;
  /** Asked for by a tap outside, Escape, or Android's Back. */
  onClose: () => void;
  children: ReactNode;
}

/** An `Overlay` calls this on mount and unmount, for the nearest ancestor that needs to know. */
export const SetCoveredContext = createContext<((isCovered: boolean) => void) | undefined>(undefined);

const iosPresentationDelayMs = 50;

/**
 * UIKit can reject a presentation that starts while another modal is being dismissed, as when a menu opens
 * a sheet. React Native never retries it, and reports no `onDismiss` for a modal that was unmounted.
 */
function useCanPresentModal(): boolean {
  const [canPresent, setCanPresent] = useState(Platform.OS !== "ios");
  useEffect(() => {
    if (canPresent) return;
    const timer = setTimeout(() => setCanPresent(true), iosPresentationDelayMs);
    return () => clearTimeout(timer);
  }, [canPresent]);
  return canPresent;
}

/**
 * A dimmed layer over the whole app, clear of the keyboard, that holds focus while it is mounted.
 * Never unmount one together with an `Overlay` inside it: iOS dismisses only the inner one, and the app freezes.
 */
export function Overlay({ label, onClose, children }: OverlayProps): ReactElement {
  const canPresent = useCanPresentModal();
  const [isCovered, setCovered] = useState(false);
  const setParentCovered = useContext(SetCoveredContext);
  useEffect(() => {
    setParentCovered?.(true);
    return () => setParentCovered?.(false);
  }, [setParentCovered]);

  return (
    <Modal
      visible={canPresent}
      aria-label={label}
      // iOS and Android hide a covered modal from screen readers themselves.
      aria-hidden={Platform.OS === "web" && isCovered}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={{ flex: 1 }}>
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <View collapsable={false} className="flex-1" onAccessibilityEscape={onClose}>
            <Backdrop onPress={onClose} />
            <SetCoveredContext value={setCovered}>{children}</SetCoveredContext>
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}
