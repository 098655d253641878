import { useTextDrafts } from "@lambkin/api";
import { Page, Row, Rows } from "@lambkin/ui";
import type { ReactElement } from "react";
import type { ScreenProps } from "../../../navigation/screens";

export function ComposeScreen({ route }: ScreenProps<"NewText">): ReactElement {
  const draft = useTextDrafts().drafts.find(({ id }) => id === route.params.draftId);
  return (
    <Page form title="New text">
      <Rows>
        <Row title={draft?.audience?.label ?? "Choose who to text"} />
      </Rows>
    </Page>
  );
}
