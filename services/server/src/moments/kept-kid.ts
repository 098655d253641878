import type { Scope } from "../database/scope";
import type { FamilyRecords } from "../families/family-records";
import { invalidField } from "../http/refusal";

/** Moments and connections are about kids. After a merge, that is the kid who was kept. */
export async function keptKidId(records: FamilyRecords, caller: Scope, id: string): Promise<string> {
  const person = await records.person(caller, id);
  if (person.kind !== "kid") throw invalidField("kidId", "Choose a kid.");
  return person.id;
}
