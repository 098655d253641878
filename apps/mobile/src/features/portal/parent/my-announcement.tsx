import { useMinistry, useMyAnnouncementQuery, useReadMark } from "@lambkin/api";
import { Button, Loaded } from "@lambkin/ui";
import type { ReactElement } from "react";
import { useOpenTab, type ScreenProps } from "../../../navigation/screens";
import { AnnouncementPage } from "../announcement-page";
import { useInSight } from "../use-in-sight";

export function MyAnnouncement({ id }: { id: string }): ReactElement {
  const { name } = useMinistry();
  const openTab = useOpenTab();
  const query = useMyAnnouncementQuery(id);
  useReadMark("markAnnouncementRead", useInSight() && query.data?.readAt === null ? { id } : undefined);
  return (
    <Loaded query={query} as="page">
      {(announcement) => (
        <AnnouncementPage announcement={announcement} detail={`From ${name}`}>
          <Button
            variant="outline"
            icon="chatbubble-outline"
            label="Write to the team"
            className="wide:self-start"
            onPress={() => openTab("Conversation")}
          />
        </AnnouncementPage>
      )}
    </Loaded>
  );
}

export function MyAnnouncementScreen({ route }: ScreenProps<"MyAnnouncement">): ReactElement {
  return <MyAnnouncement id={route.params.announcementId} />;
}
