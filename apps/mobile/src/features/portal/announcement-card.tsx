import type { MyAnnouncement } from "@lambkin/contract";
import { Card, Text, type CardProps } from "@lambkin/ui";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

export interface AnnouncementCardProps extends CardProps {
  announcement: Pick<MyAnnouncement, "title" | "body">;
  /** Small capitals above the title. */
  above: string;
  badge?: ReactNode;
}

/** An announcement in a list, on either side of the portal. */
export function AnnouncementCard({
  announcement,
  above,
  badge,
  children,
  ...card
}: AnnouncementCardProps): ReactElement {
  return (
    <Card {...card} className="gap-1">
      <View className="min-h-6 flex-row items-center gap-2">
        <Text variant="caps" numberOfLines={1} className="flex-1">
          {above}
        </Text>
        {badge}
      </View>
      <Text variant="heading">{announcement.title}</Text>
      <Text color="soft" numberOfLines={2}>
        {announcement.body.slice(0, 400).replace(/\s+/g, " ")}
      </Text>
      {children}
    </Card>
  );
}
