import { randomUUID as uuid } from "node:crypto";
import { newEmail, parent } from "../ministry";
import { addPortalParent, announce, newMessage } from "../portal";
import { admins, parents, staff, texters } from "../roles";

const uninvited = async (ministry) =>
  (await ministry.addFamily([parent("Ada", { email: newEmail() })])).people[0].id;

async function sent(ministry) {
  await ministry.addFamily();
  return { id: (await announce(ministry)).id };
}

async function thread(ministry) {
  const [rosa, message] = [await addPortalParent(ministry), newMessage()];
  await rosa.client.messageStaff(message);
  return { parentId: rosa.id, throughId: message.id };
}

export default {
  setPortalAccess: { by: admins, input: async (ministry) => ({ id: await uninvited(ministry), on: true }) },
  inviteToPortal: { by: admins, input: async (ministry) => ({ parentIds: [await uninvited(ministry)] }) },

  listAnnouncements: { by: staff, input: (ministry) => sent(ministry).then(() => ({})) },
  getAnnouncement: { by: staff, input: sent },
  sendAnnouncement: {
    by: admins,
    input: (ministry) => ministry.addFamily().then(() => ({ id: uuid(), title: "Picnic", body: "At noon." })),
  },
  withdrawAnnouncement: { by: admins, input: sent },
  listMyAnnouncements: { by: parents, input: (ministry) => sent(ministry).then(() => ({})) },
  getMyAnnouncement: { by: parents, input: sent },
  markAnnouncementRead: { by: parents, input: sent },

  listThreads: { by: texters, input: (ministry) => thread(ministry).then(() => ({})) },
  getThread: { by: texters, input: thread },
  messageParent: { by: texters, input: async (ministry) => newMessage("Hello", await thread(ministry)) },
  markThreadRead: { by: texters, input: thread },
  getMyThread: { by: parents },
  messageStaff: { by: parents, input: () => newMessage() },
  markMyThreadRead: { by: parents, input: thread },

  getNoticeSettings: { by: [...parents, ...texters] },
  setNoticeMails: { by: [...parents, ...texters], input: () => ({ audience: "parent", on: false }) },
  setPushAddress: { by: parents, input: () => ({ address: { platform: "android", token: uuid() } }) },
};
