/** Fetches one row too many, which tells whether there are more. */
export async function takeNewest<Row>(
  newestFirst: { limit: (count: number) => PromiseLike<Row[]> },
  limit: number,
): Promise<{ items: Row[]; more: boolean }> {
  const rows = await newestFirst.limit(limit + 1);
  return { items: rows.slice(0, limit), more: rows.length > limit };
}
