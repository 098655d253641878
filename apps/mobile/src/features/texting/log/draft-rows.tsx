import { hasUserContent, useTextDraftActions, useTextDrafts, type TextDraft } from "@lambkin/api";
import { Avatar, confirm, IconButton, Row, Rows, Section, Text } from "@lambkin/ui";
import type { ReactNode } from "react";
import { useNavigator } from "../../../navigation/screens";

const titleOf = ({ audience }: TextDraft): string => audience?.label ?? "Nobody chosen yet";

export function DraftRows(): ReactNode {
  const navigator = useNavigator();
  const { deleteDraft } = useTextDraftActions();
  const drafts = useTextDrafts().filter(hasUserContent);
  if (drafts.length === 0) return null;

  async function askToDiscard(draft: TextDraft): Promise<void> {
    const question = { title: "Discard this draft?", message: draft.body, yes: "Discard", danger: true };
    if (await confirm(question)) await deleteDraft(draft.id);
  }

  return (
    <Section title="Drafts">
      <Rows>
        {drafts.map((draft) => (
          <Row
            key={draft.id}
            title={titleOf(draft)}
            detail={
              draft.body ? (
                <Text variant="small" numberOfLines={1}>
                  {draft.body}
                </Text>
              ) : null
            }
            leading={<Avatar icon="pencil-outline" tone="honey" />}
            trailing={
              <IconButton
                icon="trash-outline"
                label="Discard draft"
                fill="transparent"
                color="soft"
                onPress={() => askToDiscard(draft)}
              />
            }
            onPress={() => navigator.navigate("NewText", { draftId: draft.id })}
          />
        ))}
      </Rows>
    </Section>
  );
}
