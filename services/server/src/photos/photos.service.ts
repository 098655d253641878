import type { Download, Input } from "@lambkin/contract";
import { Injectable } from "@nestjs/common";
import { eq } from "drizzle-orm";
import { Database } from "../database/database";
import { ownRow, ownRows, type Scope } from "../database/scope";
import { Directory } from "../families/directory";
import { FamilyRecords } from "../families/family-records";
import { found } from "../http/refusal";
import { photos } from "./photos.tables";
import { renditionsOf } from "./renditions";

@Injectable()
export class PhotosService {
  constructor(
    private readonly db: Database,
    private readonly directory: Directory,
    private readonly records: FamilyRecords,
  ) {}

  async get(scope: Scope, { photoKey, size }: Input<"getPhoto">): Promise<Download> {
    const rows = await this.db.orm
      .select({ bytes: photos[size] })
      .from(photos)
      .where(ownRow(scope, photos, photoKey));
    return { ...found(rows, "photo"), contentType: "image/jpeg" };
  }

  async set(scope: Scope, { photoKey, of, ownerId, bytes }: Input<"setPhoto">): Promise<void> {
    const renditions = await renditionsOf(bytes);
    await this.directory.edit(scope, async () => {
      const { orm } = this.db;
      const person = of === "person" ? await this.records.person(scope, ownerId) : undefined;
      const [owner, id] = person ? (["personId", person.id] as const) : (["familyId", ownerId] as const);
      await orm.delete(photos).where(ownRows(scope, photos, eq(photos[owner], id)));
      await orm
        .insert(photos)
        .values({ ...renditions, id: photoKey, ministryId: scope.ministry.id, [owner]: id });
      return [person?.familyId ?? ownerId];
    });
  }

  /** By key, so that a late removal never takes a newer photo. One that is already gone is no error. */
  remove(scope: Scope, photoKey: string): Promise<void> {
    return this.directory.edit(scope, async () => {
      const [owner] = await this.db.orm
        .delete(photos)
        .where(ownRow(scope, photos, photoKey))
        .returning({ familyId: photos.familyId, personId: photos.personId });
      const familyId = owner?.personId
        ? (await this.records.person(scope, owner.personId)).familyId
        : owner?.familyId;
      return familyId ? [familyId] : [];
    });
  }
}
