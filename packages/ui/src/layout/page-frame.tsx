import { clsx } from "clsx";
import { createContext, useContext, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { KeyboardAvoidingView } from "../basics/keyboard";
import { Text } from "../basics/text";
import { IconButton } from "../controls/icon-button";

/** Set by the navigator where a page has somewhere to go back to. */
export const GoBackContext = createContext<(() => void) | undefined>(undefined);

export interface PageFrameProps {
  title?: string;
  /** Small capitals above the title. */
  above?: string;
  /** Buttons at the end of the title's line. */
  actions?: ReactNode;
  /** Stays under the title while the rest scrolls, such as search or tabs. */
  pinned?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Hovers over the bottom corner. */
  floating?: ReactNode;
  /** A task to finish or leave: narrow, with a close button and a smaller title. */
  form?: boolean;
  /** Stops at a form's width on a wide screen. */
  narrow?: boolean;
}

/** Centres a page's parts at its width, inside the gutter. */
export function columnOf({ form, narrow }: PageFrameProps): string {
  return clsx("w-full self-center px-5", (form ?? narrow) ? "max-w-form" : "max-w-page");
}

/** What surrounds the scrolling part of `Page` and `ListPage`. */
export function PageFrame({ children, ...frame }: PageFrameProps & { children: ReactNode }): ReactElement {
  const { title, above, actions, pinned, footer, floating, form } = frame;
  const goBack = useContext(GoBackContext);
  const insets = useSafeAreaInsets();
  const column = columnOf(frame);
  return (
    <View
      className="flex-1 bg-page"
      style={{ paddingLeft: insets.left, paddingRight: insets.right, paddingBottom: insets.bottom }}
    >
      <KeyboardAvoidingView automaticOffset behavior="padding" style={{ flex: 1 }}>
        {title !== undefined && (
          <View className={clsx(column, "gap-3 pb-2")} style={{ paddingTop: insets.top + 20 }}>
            <View className="min-h-11 flex-row items-center gap-3">
              {goBack && (
                <IconButton
                  icon={form ? "close" : "chevron-back"}
                  label={form ? "Close" : "Back"}
                  onPress={goBack}
                />
              )}
              <View className="flex-1">
                {above ? <Text variant="caps">{above}</Text> : null}
                <Text
                  role="heading"
                  variant={form || title.length > 20 ? "heading" : "title"}
                  numberOfLines={2}
                >
                  {title}
                </Text>
              </View>
              {actions ? <View className="flex-row items-center gap-2">{actions}</View> : null}
            </View>
            {pinned}
          </View>
        )}
        <View className="flex-1">
          {children}
          {floating ? (
            <View className="absolute bottom-4 right-5 rounded-full shadow-lg">{floating}</View>
          ) : null}
        </View>
        {footer ? <View className={clsx(column, "gap-2 pb-4 pt-3")}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}
