// Every table, for migrations and for the sentences that explain their constraints.
export * from "../attendance/attendance.tables";
export * from "../auth/auth.tables";
export * from "../events/events.tables";
export * from "../families/directory.tables";
export * from "../families/families.tables";
export * from "../groups/groups.tables";
export * from "../http/replays.tables";
export * from "../kiosk/kiosk.tables";
export * from "../members/members.tables";
export * from "../moments/moments.tables";
export * from "../photos/photos.tables";
export * from "../portal/portal.tables";
export * from "../push/push.tables";
export * from "../setup/ministries.tables";
export * from "../setup/setup.tables";
export * from "../texting/texting.tables";
