export { PortalTab } from "./staff/portal-tab";
export { ThreadsMarker } from "./unread-markers";
