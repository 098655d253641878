import { GoBackContext, Mark, Page, Text } from "@lambkin/ui";
import { useContext, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

export interface WelcomePageProps {
  title: string;
  message: string;
  children: ReactNode;
}

/** The frame of every step before Home. */
export function WelcomePage({ title, message, children }: WelcomePageProps): ReactElement {
  const hasBack = useContext(GoBackContext) !== undefined;
  const { top } = useSafeAreaInsets();
  return (
    <Page narrow title={hasBack ? "" : undefined}>
      <View
        className="w-full max-w-sm grow justify-center gap-3 self-center pb-16"
        style={{ paddingTop: hasBack ? 0 : top + 24 }}
      >
        <View className="items-center gap-2 pb-4">
          <Mark size={120} />
          <Text role="heading" variant="title" className="pt-3 text-center">
            {title}
          </Text>
          <Text color="soft" className="text-center">
            {message}
          </Text>
        </View>
        {children}
      </View>
    </Page>
  );
}
