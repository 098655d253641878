import { defineScreens } from "../../navigation/screens";
import { AccountScreen } from "./parent/account-screen";
import { ConversationScreen } from "./parent/conversation-screen";
import { MyAnnouncementScreen } from "./parent/my-announcement";
import { NewsScreen } from "./parent/news-screen";
import { AnnouncementScreen } from "./staff/announcement-detail";
import { NewAnnouncementScreen } from "./staff/new-announcement-screen";
import { ThreadScreen } from "./staff/thread-detail";
import { ConversationMarker, NewsMarker } from "./unread-markers";

declare module "../../navigation/screens" {
  interface ScreenParams {
    NewAnnouncement: { groupId?: string } | undefined;
    Announcement: { announcementId: string };
    Thread: { parentId: string };
    News: { announcementId?: string } | undefined;
    MyAnnouncement: { announcementId: string };
    Conversation: undefined;
    ParentAccount: undefined;
  }
}

export const portalScreens = defineScreens({
  NewAnnouncement: {
    component: NewAnnouncementScreen,
    path: "messages/announcements/new",
    title: "New announcement",
    needs: "sendAnnouncement",
  },
  Announcement: {
    component: AnnouncementScreen,
    path: "messages/announcements/:announcementId",
    title: "Announcement",
  },
  Thread: {
    component: ThreadScreen,
    path: "messages/conversations/:parentId",
    title: "Conversation",
    needs: "getThread",
  },
});

/** Pushes and notice mails link to two of these paths: see `portalPathOf`. */
export const parentScreens = defineScreens({
  News: {
    component: NewsScreen,
    path: "announcements",
    title: "News",
    section: { icon: "megaphone-outline", activeIcon: "megaphone", tab: true, Marker: NewsMarker },
  },
  Conversation: {
    component: ConversationScreen,
    path: "conversation",
    title: "Messages",
    section: {
      icon: "chatbubbles-outline",
      activeIcon: "chatbubbles",
      tab: true,
      Marker: ConversationMarker,
    },
  },
  ParentAccount: {
    component: AccountScreen,
    path: "account",
    title: "Account",
    section: { icon: "person-circle-outline", activeIcon: "person-circle", tab: true },
  },
  MyAnnouncement: {
    component: MyAnnouncementScreen,
    path: "announcements/:announcementId",
    title: "Announcement",
  },
});
