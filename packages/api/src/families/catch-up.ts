/** This device's copy of the families, and the revision that it has reached. */
export interface Copy<Item> {
  items: Item[];
  revision: number;
  /** Revisions are comparable only within one epoch. Restoring a database backup starts a new one. */
  epoch: string;
}

type Page<Item> = Copy<Item> & { removedIds: string[]; more: boolean };

/** Brings a copy up to date by fetching only what changed. With no change it gives the same object back. */
export async function catchUp<Item extends { id: string }>(
  fetchPage: (since: number) => Promise<Page<Item>>,
  copy?: Copy<Item>,
): Promise<Copy<Item>> {
  const { items, removedIds, revision, epoch, more } = await fetchPage(copy?.revision ?? 0);
  if (copy && copy.epoch !== epoch) return catchUp(fetchPage);
  if (copy?.revision === revision) return copy;

  const outdatedIds = new Set([...removedIds, ...items.map((item) => item.id)]);
  const unchangedItems = copy?.items.filter((item) => !outdatedIds.has(item.id)) ?? [];
  const next = { revision, epoch, items: [...unchangedItems, ...items] };
  return more ? catchUp(fetchPage, next) : next;
}
