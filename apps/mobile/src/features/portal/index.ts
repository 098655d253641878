export { PortalMessageButton } from "./staff/portal-message-button";
export { PortalTab } from "./staff/portal-tab";
export { ThreadsMarker } from "./unread-markers";
