import { useTextDraftActions, type TextDraft } from "@lambkin/api";
import type { TextAudience } from "@lambkin/domain";
import { Avatar, Row, Rows } from "@lambkin/ui";
import { intersection } from "es-toolkit";
import { useState, type ReactElement } from "react";
import { RecentlyTextedNotice, StaleAudienceNotice } from "./audience-notices";
import { AudiencePicker } from "./audience-picker";
import { RecipientsSheet } from "./recipients-sheet";
import type { Composition } from "./use-composition";

export interface AudienceCardProps {
  draft: TextDraft;
  composition: Composition;
}

/** Who the text is for. It opens the list to untick from, or the choice of somebody else. */
export function AudienceCard({ draft, composition }: AudienceCardProps): ReactElement {
  const { id, audience, excludedPhones = [] } = draft;
  const { candidates, texts, skipped } = composition;
  const { updateDraft } = useTextDraftActions();
  const [open, setOpen] = useState<"picker" | "recipients">();
  const close = (): void => setOpen(undefined);
  const excludedCount = intersection(
    candidates.map(({ phone }) => phone),
    excludedPhones,
  ).length;
  const tally = [
    `${texts.length} to text`,
    excludedCount > 0 && `${excludedCount} unticked`,
    skipped.length > 0 && `${skipped.length} skipped`,
  ];

  function setAudience(newAudience: TextAudience): void {
    // Refreshing the same list must not reselect the parents who were already texted.
    const isSameList = newAudience.label === audience?.label;
    updateDraft({
      id,
      audience: newAudience,
      audienceChosenAt: new Date().toISOString(),
      excludedPhones: isSameList ? excludedPhones : [],
    });
    close();
  }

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
      {candidates.length > 1 && (
        <StaleAudienceNotice chosenAt={draft.audienceChosenAt} onChoose={() => setOpen("picker")} />
      )}
      <RecentlyTextedNotice draft={draft} recipients={texts} />
      {open === "picker" && <AudiencePicker onClose={close} onPick={setAudience} />}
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
