import { useLastTextsQuery, useTextDraftActions, type TextDraft } from "@lambkin/api";
import { formatAgo, type Instant, type TextRecipient } from "@lambkin/domain";
import { Button, Text } from "@lambkin/ui";
import { differenceInHours } from "date-fns/differenceInHours";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useClock } from "../../../components/use-clock";

const recentHours = 24;

const isRecent = (instant: Instant, now: Date): boolean => differenceInHours(now, instant) < recentHours;

interface NoticeProps {
  message: string;
  actionLabel: string;
  onAction: () => void;
}

function Notice({ message, actionLabel, onAction }: NoticeProps): ReactElement {
  return (
    <View className="flex-row items-center rounded-field bg-honey-wash pl-4">
      <Text variant="small" color="honey" className="flex-1 py-2">
        {message}
      </Text>
      <Button variant="text" size="small" label={actionLabel} onPress={onAction} />
    </View>
  );
}

export interface RecentlyTextedNoticeProps {
  draft: TextDraft;
  recipients: readonly TextRecipient[];
}

/** Prevents duplicates when a colleague, or this member on another device, has texted the same list. */
export function RecentlyTextedNotice({ draft, recipients }: RecentlyTextedNoticeProps): ReactNode {
  const { id, excludedPhones = [] } = draft;
  const { now } = useClock();
  const { updateDraft } = useTextDraftActions();
  const lastTextByParentId = useLastTextsQuery().data;

  function wasTextedRecently(parent: { id: string }): boolean {
    const lastText = lastTextByParentId?.get(parent.id);
    return lastText !== undefined && isRecent(lastText.at, now);
  }

  const phones = recipients
    .filter(({ parents }) => parents.some(wasTextedRecently))
    .map(({ phone }) => phone);
  // The preview of a single recipient already shows their last text.
  if (phones.length === 0 || recipients.length === 1) return null;
  return (
    <Notice
      message={`${phones.length} texted in the last ${recentHours} hours`}
      actionLabel="Untick"
      onAction={() => updateDraft({ id, excludedPhones: [...excludedPhones, ...phones] })}
    />
  );
}

export interface StaleAudienceNoticeProps {
  chosenAt: Instant | undefined;
  onChoose: () => void;
}

/** A draft's audience does not follow later changes to its group, room or streaks. */
export function StaleAudienceNotice({ chosenAt, onChoose }: StaleAudienceNoticeProps): ReactNode {
  const { now, timezone } = useClock();
  if (!chosenAt || isRecent(chosenAt, now)) return null;
  return (
    <Notice
      message={`This list is from ${formatAgo(chosenAt, now, timezone)}`}
      actionLabel="Choose again"
      onAction={onChoose}
    />
  );
}
