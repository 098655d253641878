import { useAnnouncementsQuery, useMay } from "@lambkin/api";
import type { Announcement } from "@lambkin/contract";
import { counted, formatAgo } from "@lambkin/domain";
import {
  Badge,
  Button,
  EmptyState,
  ListPage,
  Meter,
  SplitView,
  Text,
  useIsWide,
  type PageFrameProps,
} from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { useClock } from "../../../components/use-clock";
import { useNavigator } from "../../../navigation/screens";
import { AnnouncementCard } from "../announcement-card";
import { AnnouncementDetail } from "./announcement-detail";

function ReadCount({ readCount, recipientCount }: Announcement): ReactElement {
  return (
    <View className="flex-row items-center gap-3 pt-1.5">
      <Text
        variant="smallStrong"
        color="meadow"
      >{`Read by ${readCount} of ${counted(recipientCount, "parent")}`}</Text>
      <View className="flex-1">
        <Meter value={readCount} of={recipientCount} />
      </View>
    </View>
  );
}

export function AnnouncementList(frame: PageFrameProps): ReactElement {
  const navigator = useNavigator();
  const { now, timezone } = useClock();
  const wide = useIsWide();
  const query = useAnnouncementsQuery();
  const items = query.data?.items ?? [];
  const [chosenId, choose] = useState<string>();
  const shownId = wide ? (chosenId ?? items[0]?.id) : undefined;

  const write = useMay("sendAnnouncement") && (
    <Button icon="megaphone" label="New announcement" onPress={() => navigator.navigate("NewAnnouncement")} />
  );
  const list = (
    <ListPage
      {...frame}
      query={query}
      items={items}
      keyOf={({ id }) => id}
      onEndReached={query.loadMore}
      floating={items.length > 0 && write}
      renderItem={(announcement) => {
        const { id, sentAt, groupName, withdrawnAt } = announcement;
        return (
          <AnnouncementCard
            announcement={announcement}
            above={`${formatAgo(sentAt, now, timezone)} · ${groupName ?? "All parents"}`}
            badge={withdrawnAt !== null && <Badge label="Withdrawn" />}
            highlighted={id === shownId}
            onPress={() => (wide ? choose(id) : navigator.navigate("Announcement", { announcementId: id }))}
          >
            {withdrawnAt === null && <ReadCount {...announcement} />}
          </AnnouncementCard>
        );
      }}
      empty={
        <EmptyState
          title="No announcements yet"
          message="Tell all parents or one group at once, and see who has read it."
        >
          {write}
        </EmptyState>
      }
    />
  );
  return <SplitView list={list} detail={shownId && <AnnouncementDetail key={shownId} id={shownId} />} />;
}
