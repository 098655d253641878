import { clsx } from "clsx";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { columnOf, PageFrame, type PageFrameProps } from "./page-frame";

export interface PageProps extends PageFrameProps {
  /** A `Hero`, in place of a title. */
  hero?: ReactNode;
  children: ReactNode;
}

export function Page({ hero, children, ...frame }: PageProps): ReactElement {
  return (
    <PageFrame {...frame}>
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
        {hero}
        <View className={clsx(columnOf(frame), "grow gap-3 pt-2", frame.floating ? "pb-24" : "pb-6")}>
          {children}
        </View>
      </ScrollView>
    </PageFrame>
  );
}
