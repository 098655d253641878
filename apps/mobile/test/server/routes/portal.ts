import { randomUUID as uuid } from "node:crypto";
import { announcementRecipientsIn, dateIn, fullName, peopleInGroup } from "@lambkin/domain";
import { uniqBy } from "es-toolkit";
import { refuse, rowOf, type Handlers } from "../handlers";

const peopleIn = (db) => [...db.families.values()].flatMap((family) => family.people);
const ownId = ({ caller }) => caller.member.parentId;
const newestFirst = (table) => [...table.values()].reverse();
const newest = (rows, limit) => ({ items: rows.slice(0, limit), more: rows.length > limit });

function setPortalAccess({ id, on }, { db }) {
  const parent = peopleIn(db).find((person) => person.id === id);
  const { email } = parent;
  const member = [...db.members.values()].find((it) => it.email === email) ?? {
    ...{ id: uuid(), name: fullName(parent), email, phone: null, role: "parent", status: "invited" },
  };
  parent.portal = on ? "invited" : "off";
  return db.members.set(member.id, { ...member, hasPortal: on, parentId: id });
}

function withReaders({ readAtBy, ...announcement }) {
  const ids = Object.keys(readAtBy);
  const [readBy, unreadBy] = [ids.filter((id) => readAtBy[id]), ids.filter((id) => !readAtBy[id])];
  return { ...announcement, readBy, unreadBy, readCount: readBy.length, recipientCount: ids.length };
}

const ownAnnouncements = (context) =>
  newestFirst(context.db.announcements)
    .map((it) => ({ ...it, readAt: it.readAtBy[ownId(context)] }))
    .filter((it) => it.readAt !== undefined && !it.withdrawnAt);

const threadOf = (db, parentId) => newestFirst(db.portalMessages).filter((it) => it.parentId === parentId);
const unreadIn = (messages, fromParent) =>
  messages.filter((it) => it.fromParent === fromParent && !it.readAt);

const addMessage = (message, { db, caller, now }) =>
  db.portalMessages.set(message.id, {
    ...message,
    senderName: caller.member.name,
    sentAt: now,
    readAt: null,
  });

const markRead = (parentId, fromParent, { db, now }) =>
  unreadIn(threadOf(db, parentId), fromParent).forEach((message) => (message.readAt = now));

export default {
  setPortalAccess,
  inviteToPortal: ({ parentIds }, context) => ({
    invited: parentIds.map((id) => setPortalAccess({ id, on: true }, context)).length,
  }),

  listAnnouncements: ({ limit }, { db }) => newest(newestFirst(db.announcements).map(withReaders), limit),
  getAnnouncement: ({ id }, { db }) => withReaders(rowOf(db.announcements, id)),
  sendAnnouncement({ groupId, ...wording }, { db, ministry, caller, now }) {
    const [families, group] = [[...db.families.values()], groupId ? rowOf(db.groups, groupId) : undefined];
    const people = group && { ...group, ...peopleInGroup(group, families, dateIn(ministry.timezone, now)) };
    return db.announcements.set(wording.id, {
      ...{
        ...wording,
        authorName: caller.member.name,
        groupName: group?.name ?? null,
        sentAt: now,
        withdrawnAt: null,
      },
      readAtBy: Object.fromEntries(
        announcementRecipientsIn(families, people).map(({ parent }) => [parent.id, null]),
      ),
    });
  },
  withdrawAnnouncement: ({ id }, { db, now }) =>
    Object.assign(rowOf(db.announcements, id), { withdrawnAt: now }),
  listMyAnnouncements: ({ limit }, context) => newest(ownAnnouncements(context), limit),
  getMyAnnouncement: ({ id }, context) =>
    ownAnnouncements(context).find((it) => it.id === id) ?? refuse("not_found", "That is no longer here."),
  markAnnouncementRead: ({ id }, context) =>
    Object.assign(rowOf(context.db.announcements, id).readAtBy, { [ownId(context)]: context.now }),

  listThreads({ limit }, { db }) {
    const messages = newestFirst(db.portalMessages);
    const threads = uniqBy(messages, (it) => it.parentId).map((last) => ({
      ...{ last, parentId: last.parentId, unread: unreadIn(threadOf(db, last.parentId), true).length },
    }));
    return { ...newest(threads, limit), unread: unreadIn(messages, true).length };
  },
  getThread: ({ parentId, limit }, { db }) => newest(threadOf(db, parentId), limit),
  messageParent: (message, context) => addMessage({ ...message, fromParent: false }, context),
  markThreadRead: ({ parentId }, context) => markRead(parentId, true, context),
  getMyThread: ({ limit }, context) => newest(threadOf(context.db, ownId(context)), limit),
  messageStaff: (message, context) =>
    addMessage({ ...message, parentId: ownId(context), fromParent: true }, context),
  markMyThreadRead: (_mark, context) => markRead(ownId(context), false, context),

  getNoticeSettings: (_input, { caller }) => ({
    mail: { parent: true, staff: true, ...caller.member.noticeMails },
    push: caller.pushAddress ? "on" : "off",
  }),
  setNoticeMails: ({ audience, on }, { caller: { member } }) =>
    Object.assign(member, { noticeMails: { ...member.noticeMails, [audience]: on } }),
  setPushAddress: ({ address }, { db, caller }) =>
    Object.assign(db.sessions.get(caller.token), { pushAddress: address }),
} satisfies Handlers;
