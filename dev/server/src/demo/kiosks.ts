import { kiosks } from "@lambkin/server/tables";
import { subDays, subMinutes } from "date-fns";
import { eq } from "drizzle-orm";
import type { Demo } from "./demo";

export async function addKiosks({ admin, db }: Demo): Promise<void> {
  const now = new Date();
  const lastSyncByName = { "Welcome desk": subMinutes(now, 1), "Nursery door": subDays(now, 5) };
  for (const [name, lastSync] of Object.entries(lastSyncByName)) {
    const { id } = await admin.addKiosk({ name });
    await db.orm.update(kiosks).set({ lastSyncedAt: lastSync.toISOString() }).where(eq(kiosks.id, id));
  }
}
