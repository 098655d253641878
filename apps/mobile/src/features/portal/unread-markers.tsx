import { useMyAnnouncementsQuery, useMyThreadQuery, useThreadsQuery } from "@lambkin/api";
import { Text } from "@lambkin/ui";
import { clsx } from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";

export function UnreadCount({ count = 0, className }: { count?: number; className?: string }): ReactNode {
  if (count === 0) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={`${count} unread`}
      className={clsx("h-5 min-w-5 items-center justify-center rounded-full bg-clay px-1.5", className)}
    >
      <Text variant="tiny" color="on-clay" allowFontScaling={false}>
        {count > 99 ? "99+" : count}
      </Text>
    </View>
  );
}

const overIcon = "absolute -top-1 left-8";

export function ThreadsMarker(): ReactNode {
  return <UnreadCount count={useThreadsQuery().data?.unread} className={overIcon} />;
}

export function NewsMarker(): ReactNode {
  const unread = useMyAnnouncementsQuery().data?.items.filter((announcement) => !announcement.readAt);
  return <UnreadCount count={unread?.length} className={overIcon} />;
}

export function ConversationMarker(): ReactNode {
  const unread = useMyThreadQuery().data?.items.filter((message) => !message.fromParent && !message.readAt);
  return <UnreadCount count={unread?.length} className={overIcon} />;
}
