import { useSetNoticeMailsMutation } from "@lambkin/api";
import { staffNoticeDelayMinutes, type NoticeAudience } from "@lambkin/domain";
import { Avatar, SwitchField } from "@lambkin/ui";
import type { ReactElement } from "react";
import { View } from "react-native";

const hints: Record<NoticeAudience, string> = {
  parent: "Only when we can't notify your phone",
  staff: `When one is unread for ${staffNoticeDelayMinutes} minutes`,
};

export function NoticeMailSwitch({ audience, on }: { audience: NoticeAudience; on: boolean }): ReactElement {
  const setMails = useSetNoticeMailsMutation();
  return (
    <View className="flex-row items-center gap-2">
      <Avatar icon="mail-outline" tone={on ? "meadow" : "plain"} />
      <SwitchField
        label="Email me"
        hint={hints[audience]}
        className="flex-1 py-2.5"
        value={on}
        onChange={(value): unknown => setMails({ audience, on: value })}
      />
    </View>
  );
}
