import { announcementRoutes } from "./announcements";
import { portalInviteRoutes } from "./invites";
import { noticeRoutes } from "./notices";
import { threadRoutes } from "./threads";

export type { Announcement, MyAnnouncement } from "./announcements";
export { newestStep, mostNewest } from "./newest";
export type { PortalMessage, ThreadSummary } from "./threads";

export const portalRoutes = {
  ...portalInviteRoutes,
  ...announcementRoutes,
  ...threadRoutes,
  ...noticeRoutes,
};
