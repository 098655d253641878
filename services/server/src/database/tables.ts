// The tables that the demo and the benchmark fill in bulk.
export * from "../attendance/attendance.tables";
export * from "../events/events.tables";
export * from "../families/families.tables";
export * from "../groups/groups.tables";
export * from "../members/members.tables";
export * from "../moments/moments.tables";
export * from "../setup/ministries.tables";
export * from "../setup/setup.tables";
