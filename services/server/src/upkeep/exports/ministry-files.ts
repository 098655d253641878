import { sql } from "drizzle-orm";
import { attendance, attendanceNotes } from "../../attendance/attendance.tables";
import { eventKioskTags, eventRooms, events } from "../../events/events.tables";
import { members } from "../../members/members.tables";
import { announcements, portalMessages } from "../../portal/portal.tables";
import { eventTypes, rooms, roomTags, tags } from "../../setup/setup.tables";
import { textKids, texts, textTemplates } from "../../texting/texting.tables";
import {
  asGrade,
  asPhone,
  asWords,
  listed,
  lookUp,
  memberNamed,
  personNamed,
  type ExportFile,
} from "./export-file";

const gatherings: ExportFile[] = [
  {
    name: "events",
    of: events,
    order: [events.startsAt],
    columns: {
      "Event type": lookUp(eventTypes.name, events.eventTypeId),
      Starts: events.startsAt,
      Ends: events.endsAt,
      Cancelled: events.cancelled,
      Rooms: listed(lookUp(rooms.name, eventRooms.roomId), eventRooms.eventId, events.id),
      "Kiosk tags": listed(lookUp(tags.name, eventKioskTags.tagId), eventKioskTags.eventId, events.id),
      "Event ID": events.id,
    },
  },
  {
    name: "attendance",
    of: attendance,
    order: [attendance.checkinAt],
    columns: {
      "Event type": lookUp(eventTypes.name, lookUp(events.eventTypeId, attendance.eventId)),
      Starts: lookUp(events.startsAt, attendance.eventId),
      Room: lookUp(rooms.name, attendance.roomId),
      Kid: personNamed(attendance.personId),
      Staff: memberNamed(attendance.memberId),
      "Checked in": attendance.checkinAt,
      "Checked out": attendance.checkoutAt,
      Via: attendance.via,
      "Event ID": attendance.eventId,
      "Person ID": attendance.personId,
    },
  },
  {
    name: "pickups-and-overrides",
    of: attendanceNotes,
    order: [attendanceNotes.at],
    columns: {
      When: attendanceNotes.at,
      What: asWords(attendanceNotes.kind),
      Kid: personNamed(attendanceNotes.personId),
      "Unlisted kid": attendanceNotes.kidName,
      Adult: attendanceNotes.adultName,
      Room: lookUp(rooms.name, attendanceNotes.roomId),
      By: memberNamed(attendanceNotes.memberId),
      "Event ID": attendanceNotes.eventId,
      "Person ID": attendanceNotes.personId,
    },
  },
];

const messages: ExportFile[] = [
  {
    name: "texts",
    of: texts,
    order: [texts.at],
    columns: {
      When: texts.at,
      From: memberNamed(texts.senderId),
      To: personNamed(texts.parentId),
      About: listed(personNamed(textKids.kidId), textKids.textId, texts.id),
      Text: texts.body,
      Outcome: asWords(texts.outcome),
      "Person ID": texts.parentId,
    },
  },
  {
    name: "text-templates",
    of: textTemplates,
    order: [textTemplates.name],
    columns: { Template: textTemplates.name, Text: textTemplates.body },
  },
  {
    name: "announcements",
    of: announcements,
    order: [announcements.sentAt],
    columns: {
      Sent: announcements.sentAt,
      From: memberNamed(announcements.authorId),
      To: sql`coalesce(${announcements.groupName}, 'All parents')`,
      Title: announcements.title,
      Text: announcements.body,
      Parents: announcements.recipientCount,
      "Read by": announcements.readCount,
      Withdrawn: announcements.withdrawnAt,
    },
  },
  {
    name: "portal-messages",
    of: portalMessages,
    order: [portalMessages.parentId, portalMessages.position],
    columns: {
      Parent: personNamed(portalMessages.parentId),
      Sent: portalMessages.sentAt,
      From: memberNamed(portalMessages.senderId),
      Text: portalMessages.body,
      Read: portalMessages.readAt,
      "Person ID": portalMessages.parentId,
    },
  },
];

const setup: ExportFile[] = [
  {
    name: "rooms",
    of: rooms,
    order: [rooms.position],
    columns: {
      Room: rooms.name,
      "Lowest grade": asGrade(rooms.minGrade),
      "Highest grade": asGrade(rooms.maxGrade),
      "Youngest, in months": rooms.minAgeMonths,
      "Oldest, in months": rooms.maxAgeMonths,
      Capacity: rooms.capacity,
      Tags: listed(lookUp(tags.name, roomTags.tagId), roomTags.roomId, rooms.id),
      Archived: rooms.archived,
    },
  },
  {
    name: "event-types",
    of: eventTypes,
    order: [eventTypes.position],
    columns: { "Event type": eventTypes.name, Archived: eventTypes.archived, ID: eventTypes.id },
  },
  { name: "tags", of: tags, order: [tags.name], columns: { Tag: tags.name, ID: tags.id } },
  {
    name: "members",
    of: members,
    order: [members.role, members.name],
    columns: {
      Name: members.name,
      Email: members.email,
      Phone: asPhone(members.phone),
      Role: members.role,
      Status: members.status,
      "May text parents": members.canText,
    },
  },
];

/** The ministry's gatherings, its messages, and how it is set up. */
export const ministryFiles: ExportFile[] = [...gatherings, ...messages, ...setup];
