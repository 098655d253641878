import { randomUUID as uuid } from "node:crypto";
import type { Person } from "@lambkin/contract";
import { regularsRule, type GroupAudience, type GroupRule } from "@lambkin/domain";
import { subHours } from "date-fns";
import logins from "../../../logins.json";
import { chance } from "./chance";
import { idOf, type Demo } from "./demo";

/** Each item, with the share of members who have it ticked. */
type Checklist = Record<string, number>;

export async function addGroups({ admin, as, setup, families }: Demo): Promise<void> {
  const sunday = idOf("Sunday", setup.eventTypes);
  const choir = idOf("Choir", setup.tags);
  const people = families.flatMap((family) => family.people);
  const volunteer = await as(logins.volunteer);

  async function addSmart(name: string, audience: GroupAudience, ...rules: GroupRule[]): Promise<string> {
    const id = uuid();
    await admin.addGroup({ id, name, kind: "smart", audience, rules });
    return id;
  }

  async function addChecklist(groupId: string, members: Person[], checklist: Checklist): Promise<void> {
    for (const [title, share] of Object.entries(checklist)) {
      const itemId = uuid();
      await admin.addChecklistItem({ id: itemId, groupId, title });
      for (const { id: personId, first } of members.filter((it) => chance(it.first, title) < share)) {
        const at = subHours(new Date(), chance(first, title, "when") * 240).toISOString();
        await (chance(first, title, "who") < 0.5 ? admin : volunteer).setTick({
          itemId,
          personId,
          done: true,
          at,
        });
      }
    }
  }

  async function addManaged(name: string, members: Person[], checklist: Checklist): Promise<void> {
    const id = uuid();
    await admin.addGroup({
      id,
      name,
      kind: "managed",
      audience: members[0]?.kind === "kid" ? "kids" : "parents",
    });
    await admin.changeGroupMembers({ groupId: id, add: members.map((member) => member.id) });
    await addChecklist(id, members, checklist);
  }

  await addSmart("Regulars", "kids", regularsRule(sunday));
  await addSmart("Drifting", "kids", { kind: "drifting", eventTypeId: sunday });
  await addSmart("Kids with allergies", "kids", { kind: "allergies", present: true });
  await addSmart("Grade 3 parents", "parents", { kind: "grade", from: 3, to: 3 });
  await addChecklist(
    await addSmart("Choir", "kids", { kind: "tag", tagId: choir }, { kind: "grade", from: 1, to: 5 }),
    people.filter((person) => person.tagIds.includes(choir)),
    { "Robe fitted": 0.7, "Knows the songs": 0.4 },
  );
  await addManaged(
    "Summer camp",
    people.filter(
      ({ first, grade }) => first === "Sofia" || ((grade ?? 0) >= 2 && chance(first, "camp") < 0.4),
    ),
    { "Permission form": 0.75, "Fee paid": 0.55, "T-shirt": 0.3 },
  );
  await addManaged(
    "Snack helpers",
    people.filter(({ kind, first, last }) => kind === "parent" && chance(first, last, "snack") < 0.07),
    { "Has the allergy list": 0.6 },
  );
}
