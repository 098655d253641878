import { EmptyState, Page, type PageFrameProps } from "@lambkin/ui";
import type { ReactElement } from "react";

export function TextsTab(frame: PageFrameProps): ReactElement {
  return (
    <Page {...frame}>
      <EmptyState title="No texts yet" />
    </Page>
  );
}
