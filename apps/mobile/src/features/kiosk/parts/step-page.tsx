import { Page, Text, useIsKeyboardVisible } from "@lambkin/ui";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { startOver } from "../visit";
import { KioskButton } from "./kiosk-button";
import { useKioskScale } from "./use-kiosk-scale";

export interface StepPageProps {
  title: string;
  /** The way forward. */
  action?: ReactNode;
  /** In place of Start over. */
  otherAction?: ReactNode;
  children: ReactNode;
}

export function StepPage({
  title,
  action,
  otherAction = <KioskButton variant="outline" label="Start over" onPress={startOver} />,
  children,
}: StepPageProps): ReactElement {
  const { roomy, landscape, text } = useKioskScale();
  // The keyboard takes half of a tablet's height, so the title and stacked buttons give way to fields and results.
  const isKeyboardVisible = useIsKeyboardVisible();
  const inRow = roomy || landscape || isKeyboardVisible;
  return (
    <Page
      footer={
        <View className={inRow ? "flex-row gap-5" : "flex-col-reverse gap-2"}>
          {otherAction}
          {action ? <View className={inRow ? "flex-1" : ""}>{action}</View> : null}
        </View>
      }
    >
      {!isKeyboardVisible && (
        <Text role="heading" variant={text.heading} className={roomy ? "pb-3 pt-2" : "pt-1"}>
          {title}
        </Text>
      )}
      {children}
    </Page>
  );
}
