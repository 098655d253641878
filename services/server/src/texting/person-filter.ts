import { inArray, type SQL } from "drizzle-orm";
import type { Orm } from "../database/database";
import { anyId, ownRows, type Scope } from "../database/scope";
import { textKids, texts } from "./texting.tables";

/** Matches the texts to a parent, or about a kid, in `personIds`. An OR of the two would use neither index. */
export function buildPersonFilter(orm: Orm, scope: Scope, personIds: readonly string[]): SQL {
  const idsByParent = orm
    .select({ id: texts.id })
    .from(texts)
    .where(ownRows(scope, texts, anyId(texts.parentId, personIds)));
  const idsByKid = orm
    .select({ id: textKids.textId })
    .from(textKids)
    .where(ownRows(scope, textKids, anyId(textKids.kidId, personIds)));
  return ownRows(scope, texts, inArray(texts.id, idsByParent.unionAll(idsByKid)));
}
