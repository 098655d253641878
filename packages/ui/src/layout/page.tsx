import { clsx } from "clsx";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { FormScrollView } from "./form-scroll-view";
import { columnOf, PageFrame, type PageFrameProps } from "./page-frame";

export interface PageProps extends PageFrameProps {
  /** A `Hero`, in place of a title. */
  hero?: ReactNode;
  children: ReactNode;
}

export function Page({ hero, children, ...frame }: PageProps): ReactElement {
  return (
    <PageFrame {...frame}>
      <FormScrollView tabIndex={0} contentContainerClassName="grow">
        {hero}
        <View className={clsx(columnOf(frame), "grow gap-3 pt-2", frame.floating ? "pb-24" : "pb-6")}>
          {children}
        </View>
      </FormScrollView>
    </PageFrame>
  );
}
