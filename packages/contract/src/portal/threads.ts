import { limits } from "@lambkin/domain";
import { z } from "zod";
import { id, maybeText, requiredText, text } from "../fields";
import { route } from "../route";
import { newest, newestOf } from "./newest";

const portalMessage = z.object({
  id: text,
  fromParent: z.boolean(),
  /** Empty while the message is still on its writer's device. */
  senderName: maybeText,
  body: text,
  sentAt: text,
  readAt: maybeText,
});
export type PortalMessage = z.infer<typeof portalMessage>;

const threadSummary = z.object({ parentId: text, last: portalMessage, unread: z.number() });
export type ThreadSummary = z.infer<typeof threadSummary>;

const newMessage = z.object({ id, body: requiredText(limits.note, "Write a message.") });
/** Names the last message that was on screen, so that one still on its way stays unread. */
const readMark = z.object({ throughId: id });

const forStaff = { callers: ["texter"], topics: ["threads"] } as const;
// A parent's routes take no parent id: there is no way to ask for another's thread.
const forParent = { callers: ["parent"], topics: ["threads"] } as const;

export const threadRoutes = {
  listThreads: route("GET /threads", {
    ...forStaff,
    input: newest,
    output: newestOf(threadSummary).extend({ unread: z.number() }),
  }),
  getThread: route("GET /threads/:parentId", {
    ...forStaff,
    input: newest.extend({ parentId: id }),
    output: newestOf(portalMessage),
  }),
  messageParent: route("POST /threads/:parentId/messages", {
    ...forStaff,
    input: newMessage.extend({ parentId: id }),
  }),
  markThreadRead: route("POST /threads/:parentId/read", {
    ...forStaff,
    input: readMark.extend({ parentId: id }),
  }),

  getMyThread: route("GET /portal/thread", { ...forParent, input: newest, output: newestOf(portalMessage) }),
  messageStaff: route("POST /portal/thread/messages", { ...forParent, input: newMessage }),
  markMyThreadRead: route("POST /portal/thread/read", { ...forParent, input: readMark }),
};
