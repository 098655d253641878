import { createContext, useContext, useEffect, useState, type ReactElement, type ReactNode } from "react";
import { Modal, Platform, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

export interface OverlayProps {
  label: string;
  /** Asked for by a tap outside, Escape, or Android's Back. */
  onClose: () => void;
  children: ReactNode;
}

const SetCoveredContext = createContext<((isCovered: boolean) => void) | undefined>(undefined);

/** A dimmed layer over the whole app, clear of the keyboard, that holds focus while it is mounted. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactElement {
  const [isCovered, setCovered] = useState(false);
  const setParentCovered = useContext(SetCoveredContext);
  useEffect(() => {
    setParentCovered?.(true);
    return () => setParentCovered?.(false);
  }, [setParentCovered]);

  return (
    <Modal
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
          <View className="flex-1">
            {/* Not a button, so that focus never lands on it. */}
            <View
              className="absolute inset-0 bg-shade"
              onStartShouldSetResponder={() => true}
              onResponderRelease={onClose}
            />
            <SetCoveredContext value={setCovered}>{children}</SetCoveredContext>
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}
