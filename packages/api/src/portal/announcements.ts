import type { MyAnnouncement, Output } from "@lambkin/contract";
import { defineRead, useDirectWrite, useRead, type DirectWrite, type Read } from "../core";
import { useNewest, type GrowingRead } from "./newest";

const announcementsRead = defineRead("listAnnouncements");
const announcementRead = defineRead("getAnnouncement");
const myAnnouncementsRead = defineRead("listMyAnnouncements");
// Never saved by itself, or a withdrawn one would stay on the device.
const myAnnouncementRead = defineRead("getMyAnnouncement", { passing: true });

export function useAnnouncementsQuery(): GrowingRead<Output<"listAnnouncements">> {
  return useNewest(announcementsRead, {});
}

export function useAnnouncementQuery(id: string): Read<Output<"getAnnouncement">> {
  return useRead(announcementRead, { id });
}

export function useSendAnnouncementMutation(): DirectWrite<"sendAnnouncement"> {
  return useDirectWrite("sendAnnouncement");
}

export function useWithdrawAnnouncementMutation(): DirectWrite<"withdrawAnnouncement"> {
  return useDirectWrite("withdrawAnnouncement");
}

export function useMyAnnouncementsQuery(): GrowingRead<Output<"listMyAnnouncements">> {
  return useNewest(myAnnouncementsRead, {});
}

/** From the parent's list where it is there, so that it opens offline too. */
export function useMyAnnouncementQuery(id: string): Read<MyAnnouncement> {
  const list = useMyAnnouncementsQuery();
  const listed = list.data?.items.find((announcement) => announcement.id === id);
  const alone = useRead(myAnnouncementRead, { id }, { enabled: !listed });
  return listed ? { ...list, data: listed } : alone;
}
