import { useTextDraftActions, useTextingAbility, useTextSender, type TextDraft } from "@lambkin/api";
import { counted, joinWithAnd, stepFor, type PersonalText, type RunStep } from "@lambkin/domain";
import { Button, Callout, Text } from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import { Keyboard, View } from "react-native";
import { useNavigator } from "../../../navigation/screens";
import { GroupTextSheet } from "./group-text-sheet";
import type { Composition } from "./use-composition";

function sendLabel([first, ...others]: readonly PersonalText[]): string {
  if (!first) return "Text parents";
  if (others.length > 0) return `Text ${counted(others.length + 1, "parent")}, one by one`;
  return `Text ${joinWithAnd(first.parents.map((parent) => parent.first))}`;
}

export interface SendFooterProps {
  draft: TextDraft;
  composition: Composition;
}

export function SendFooter({ draft, composition }: SendFooterProps): ReactElement {
  const { body, isValid, hasFields, texts, skipped } = composition;
  const ability = useTextingAbility();
  const sender = useTextSender();
  const navigator = useNavigator();
  const { deleteDraft } = useTextDraftActions();
  const [grouping, setGrouping] = useState(false);

  const ready = ability !== undefined && isValid && texts.length > 0;
  const mayGroup = ready && ability === "group" && !hasFields && texts.length > 1;

  async function send(steps: RunStep[]): Promise<void> {
    Keyboard.dismiss();
    setGrouping(false);
    const unreached = skipped.map(({ person, reason }) => ({ personId: person.id, reason }));
    const label = draft.audience?.label || "Parents";
    const runId = await sender.begin({ label, draft: { ...draft, body }, steps, unreached });
    navigator.replace("SendTexts", { runId });
    await deleteDraft(draft.id);
    await sender.open(runId, 0);
  }

  if (ability === "none") {
    return (
      <Callout
        tone="honey"
        icon="phone-portrait-outline"
        lead="This device can't send texts."
        text="Copy each one from the preview, or use Lambkin on your phone."
      />
    );
  }
  return (
    <View className="gap-2 wide:flex-row-reverse wide:items-center wide:gap-4">
      <Button
        icon="chatbubble"
        label={sendLabel(texts)}
        disabled={!ready}
        onPress={() => send(texts.map((text) => stepFor([text])))}
      />
      {mayGroup ? (
        <Button
          variant="text"
          size="small"
          label="Or send one group text"
          onPress={() => setGrouping(true)}
        />
      ) : (
        <Text variant="small" className="text-center">
          Sent from your own number
        </Text>
      )}
      {grouping && <GroupTextSheet texts={texts} onSend={send} onClose={() => setGrouping(false)} />}
    </View>
  );
}
