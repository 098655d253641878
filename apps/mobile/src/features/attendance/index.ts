export { AttendanceHistory } from "./record/attendance-history";
export { TodayEvents } from "./today/today-events";
