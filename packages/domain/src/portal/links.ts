/** What a push or a notice mail opens. */
export type PortalItem = { kind: "announcement"; id: string } | { kind: "message" };

export function portalPathOf(item: PortalItem): string {
  return item.kind === "announcement" ? `/announcements/${item.id}` : "/conversation";
}

/** The item at a path or at a whole web address, if there is one. */
export function portalItemAt(address: string): PortalItem | undefined {
  const path = address.replace(/^https?:\/\/[^/]+|[?#].*/g, "");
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
