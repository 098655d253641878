import { z } from "zod";

export const newestStep = 40;
export const mostNewest = 2_000;

/** Asks for a list's newest rows. One that grows, unlike pages, stays whole while rows arrive at the top. */
export const newest = z.object({
  limit: z.coerce.number<number>().int().min(1).max(mostNewest).default(newestStep),
});

export function newestOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; more: z.ZodBoolean }> {
  return z.object({ items: z.array(item), more: z.boolean() });
}
