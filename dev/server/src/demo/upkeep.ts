import { randomUUID as uuid } from "node:crypto";
import { families as familyRows } from "@lambkin/server/tables";
import { eq } from "drizzle-orm";
import type { Demo } from "./demo";

/** Andre Barnes didn't know that his family was on record, and registered at the kiosk as a guest. */
export async function addDuplicates({ admin, db, families }: Demo): Promise<void> {
  const barnes = families.flatMap(({ people }) => people).filter(({ last }) => last === "Barnes");
  const andre = barnes.find(({ first }) => first === "Andre");
  const id = uuid();
  await admin.addFamily({
    id,
    people: [
      { id: uuid(), kind: "parent", first: "Dre", last: "Barnes", phone: andre?.phone },
      {
        id: uuid(),
        kind: "kid",
        first: "Nia",
        last: "Barnes",
        grade: -1,
        allergies: "Kiwi",
      },
    ],
  });
  await db.orm.update(familyRows).set({ needsReview: true }).where(eq(familyRows.id, id));
}
