/** What a push or a notice mail opens. */
export type PortalItem = { kind: "announcement"; id: string } | { kind: "message" };

export function portalPathOf(item: PortalItem): string {
  return item.kind === "announcement" ? `/announcements/${item.id}` : "/conversation";
}

/** What the mail to staff about an unread message opens. */
export interface StaffThread {
  kind: "staffThread";
  parentId: string;
}

export function buildStaffThreadPath(parentId: string): string {
  return `/messages/conversations/${parentId}`;
}

const extractPath = (address: string): string => address.replace(/^https?:\/\/[^/]+|[?#].*/g, "");

export function parseStaffThreadLink(address: string): StaffThread | undefined {
  const parentId = /^\/messages\/conversations\/([\da-f-]{36})$/.exec(extractPath(address))?.[1];
  return parentId ? { kind: "staffThread", parentId } : undefined;
}

/** The item at a path or at a whole web address, if there is one. */
export function portalItemAt(address: string): PortalItem | undefined {
  const path = extractPath(address);
  if (path === portalPathOf({ kind: "message" })) return { kind: "message" };
  const id = /^\/announcements\/([\da-f-]{36})$/.exec(path)?.[1];
  return id ? { kind: "announcement", id } : undefined;
}

/** Text cut around its web addresses. Punctuation that ends a sentence is no part of an address. */
export function splitAtLinks(text: string): { text: string; isLink: boolean }[] {
  return text
    .split(/(https?:\/\/[^\s<>"]*[^\s<>".,;:!?)\]'’”])/)
    .map((part, index) => ({ text: part, isLink: index % 2 === 1 }));
}
