import { limits } from "@lambkin/domain";
import { z } from "zod";
import { id, maybeText, requiredName, requiredText, text } from "../fields";
import { route } from "../route";
import { newest, newestOf } from "./newest";

const wording = z.object({ id: text, title: text, body: text, authorName: text, sentAt: text });

const announcement = wording.extend({
  /** Empty where it went to all parents. */
  groupName: maybeText,
  withdrawnAt: maybeText,
  recipientCount: z.number(),
  readCount: z.number(),
});
export type Announcement = z.infer<typeof announcement>;

/** A parent isn't told the group, whose name may be for staff alone. */
const myAnnouncement = wording.extend({ readAt: maybeText });
export type MyAnnouncement = z.infer<typeof myAnnouncement>;

const topics = ["announcements"] as const;
const byId = z.object({ id });

export const announcementRoutes = {
  listAnnouncements: route("GET /announcements", {
    callers: ["staff"],
    topics,
    input: newest,
    output: newestOf(announcement),
  }),
  getAnnouncement: route("GET /announcements/:id", {
    callers: ["staff"],
    topics,
    input: byId,
    output: announcement.extend({ readBy: z.array(text), unreadBy: z.array(text) }),
  }),
  /** The same id again sends nothing twice. */
  sendAnnouncement: route("POST /announcements", {
    callers: ["admin"],
    topics,
    input: byId.extend({
      groupId: id.nullish(),
      title: requiredName("Enter a title."),
      body: requiredText(limits.longText, "Write your announcement."),
    }),
    timeoutMs: 30_000,
  }),
  withdrawAnnouncement: route("POST /announcements/:id/withdrawal", {
    callers: ["admin"],
    topics,
    input: byId,
  }),

  listMyAnnouncements: route("GET /portal/announcements", {
    callers: ["parent"],
    topics,
    input: newest,
    output: newestOf(myAnnouncement),
  }),
  getMyAnnouncement: route("GET /portal/announcements/:id", {
    callers: ["parent"],
    topics,
    input: byId,
    output: myAnnouncement,
  }),
  markAnnouncementRead: route("POST /portal/announcements/:id/read", {
    callers: ["parent"],
    topics,
    input: byId,
  }),
};
