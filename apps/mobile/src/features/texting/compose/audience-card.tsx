import { useTextDrafts, type TextDraft } from "@lambkin/api";
import { Avatar, Row, Rows } from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import { AudiencePicker } from "./audience-picker";
import { RecipientsSheet } from "./recipients-sheet";
import type { Composition } from "./use-composition";

export interface AudienceCardProps {
  draft: TextDraft;
  composition: Composition;
}

/** Who the text is for. It opens the list to untick from, or the choice of somebody else. */
export function AudienceCard({ draft, composition }: AudienceCardProps): ReactElement {
  const { id, audience } = draft;
  const { candidates, texts, skipped } = composition;
  const { change } = useTextDrafts();
  const [open, setOpen] = useState<"picker" | "recipients">();
  const close = (): void => setOpen(undefined);
  const tally = [`${texts.length} to text`, skipped.length > 0 && `${skipped.length} skipped`];

  return (
    <>
      <Rows>
        <Row
          title={audience?.label ?? "Choose who to text"}
          detail={audience ? tally.filter(Boolean).join(" · ") : "A group, a few, or everyone"}
          leading={<Avatar icon={audience ? "people-outline" : "person-add-outline"} tone="care" />}
          onPress={() => setOpen(candidates.length > 0 ? "recipients" : "picker")}
        />
      </Rows>
      {open === "picker" && (
        <AudiencePicker
          onClose={close}
          onPick={(chosen) => {
            change({ id, audience: chosen, leftOut: [] });
            close();
          }}
        />
      )}
      {open === "recipients" && (
        <RecipientsSheet
          draft={draft}
          candidates={candidates}
          onChooseOthers={() => setOpen("picker")}
          onClose={close}
        />
      )}
    </>
  );
}
