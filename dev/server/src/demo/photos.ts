import { randomUUID as uuid } from "node:crypto";
import sharp from "sharp";
import type { Demo } from "./demo";
import { drawFamily, drawPerson } from "./portraits";

/** The families that have sat for a portrait, each with its complexion. The others show their initials. */
const pictured: Record<string, number> = {
  ...{ Abbott: 0, Adler: 1, Alvarez: 2, Baptiste: 4, Barnes: 3, Bennett: 0, Castillo: 2, Chen: 1, Dawson: 0 },
  ...{ Haddad: 2, Jackson: 4, Nguyen: 1, Núñez: 2, Okafor: 4, "O’Brien": 0, Park: 1, Patel: 3 },
};

export async function addPhotos({ admin, families }: Demo): Promise<void> {
  async function upload(of: "family" | "person", ownerId: string, drawing: string): Promise<void> {
    const bytes = await sharp(Buffer.from(drawing)).jpeg({ quality: 95 }).toBuffer();
    await admin.setPhoto({ photoKey: uuid(), of, ownerId, bytes });
  }

  for (const { id, people } of families) {
    const complexion = pictured[people[0]?.last ?? ""];
    if (complexion === undefined) continue;
    await Promise.all([
      upload("family", id, drawFamily(people, complexion)),
      ...people.map((person) => upload("person", person.id, drawPerson(person, people, complexion))),
    ]);
  }
}
