/** This device's copy of the families, and the revision that it has reached. */
export interface Copy<Item> {
  items: Item[];
  revision: number;
}

type Page<Item> = Copy<Item> & { removedIds: string[]; more: boolean };

/** Brings a copy up to date by fetching only what changed. With no change it gives the same object back. */
export async function catchUp<Item extends { id: string }>(
  fetchPage: (since: number) => Promise<Page<Item>>,
  copy: Copy<Item> = { items: [], revision: 0 },
): Promise<Copy<Item>> {
  const { items, removedIds, revision, more } = await fetchPage(copy.revision);
  if (revision === copy.revision) return copy;

  const outdated = new Set([...removedIds, ...items.map((item) => item.id)]);
  const next = { revision, items: [...copy.items.filter((item) => !outdated.has(item.id)), ...items] };
  return more ? catchUp(fetchPage, next) : next;
}
