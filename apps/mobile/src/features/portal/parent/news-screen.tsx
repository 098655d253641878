import { useMe, useMinistry, useMyAnnouncementsQuery } from "@lambkin/api";
import { counted, formatAgo, formatDate } from "@lambkin/domain";
import { Badge, Button, Card, EmptyState, ListPage, Mark, SplitView, Text, useIsWide } from "@lambkin/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useClock } from "../../../components/use-clock";
import type { ScreenProps } from "../../../navigation/screens";
import { AnnouncementCard } from "../announcement-card";
import { MyAnnouncement } from "./my-announcement";

function Greeting({ unread }: { unread: number }): ReactElement {
  return (
    <Card tone="clay" className="flex-row items-center gap-4">
      <Mark size={60} />
      <View className="flex-1">
        <Text variant="heading" color="clay-deep">{`Hello, ${useMe().name.split(" ")[0]}`}</Text>
        <Text color="clay-deep">
          {unread > 0 ? counted(unread, "new announcement") : "You're all caught up."}
        </Text>
      </View>
    </Card>
  );
}

export function NewsScreen({ route, navigation }: ScreenProps<"News">): ReactElement {
  const { name } = useMinistry();
  const { now, today, timezone } = useClock();
  const wide = useIsWide();
  const query = useMyAnnouncementsQuery();
  const items = query.data?.items ?? [];
  const shown = wide ? (items.find(({ id }) => id === route.params?.announcementId) ?? items[0]) : undefined;

  const open = (announcementId: string): void =>
    wide
      ? navigation.setParams({ announcementId })
      : navigation.navigate("MyAnnouncement", { announcementId });

  const list = (
    <ListPage
      title={name}
      above={formatDate(today, "long")}
      query={query}
      items={items}
      keyOf={({ id }) => id}
      onEndReached={query.loadMore}
      before={query.data && <Greeting unread={items.filter(({ readAt }) => !readAt).length} />}
      renderItem={(announcement) => (
        <AnnouncementCard
          announcement={announcement}
          above={formatAgo(announcement.sentAt, now, timezone)}
          badge={!announcement.readAt && <Badge tone="meadow" icon="ellipse" label="New" />}
          highlighted={announcement === shown}
          onPress={() => open(announcement.id)}
        />
      )}
      empty={
        <EmptyState
          icon="megaphone-outline"
          title="No announcements yet"
          message={`When ${name} has news for your family, it will be here.`}
        >
          <Button
            variant="outline"
            icon="chatbubble-outline"
            label="Write to the team"
            onPress={() => navigation.navigate("Conversation")}
          />
        </EmptyState>
      }
    />
  );
  return <SplitView list={list} detail={shown && <MyAnnouncement key={shown.id} id={shown.id} />} />;
}
