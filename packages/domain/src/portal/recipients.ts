import type { GroupCandidate, GroupDefinition, GroupPeople } from "../groups";
import { mayKnowOf } from "../people";

type Relative = Pick<GroupCandidate, "id" | "kind" | "archived" | "pickups">;

export interface AnnouncementRecipient<Parent> {
  parent: Parent;
  /** The kids on whose account they get it. None, for a parent with no kid on record. */
  kidIds: string[];
}

/**
 * Who an announcement is for: a group's parents, or without a group, all parents.
 * A parent who may know of none of the kids concerned is left out.
 */
export function announcementRecipientsIn<Person extends Relative>(
  families: readonly { people: readonly Person[] }[],
  group?: GroupPeople & Pick<GroupDefinition, "kind" | "audience">,
): AnnouncementRecipient<Person>[] {
  const parentsPicked = group?.kind === "managed" && group.audience === "parents";
  const chosen = group && new Set(parentsPicked ? group.parentIds : group.kidIds);
  const isChosen = (person: Person): boolean => !person.archived && (chosen?.has(person.id) ?? true);

  return families.flatMap(({ people }) => {
    const kids = people.filter((person) => person.kind === "kid");
    const parents = people.filter((person) => person.kind === "parent" && !person.archived);
    const current = kids.filter((kid) => !kid.archived);
    // Archiving a family's last kid must not lift a bar.
    const household = current.length > 0 ? current : kids;

    return parents.flatMap((parent) => {
      const concerned = isChosen(parent) ? household : kids.filter(isChosen);
      const kidIds = concerned.filter((kid) => mayKnowOf(parent.id, kid)).map((kid) => kid.id);
      return kidIds.length > 0 || (isChosen(parent) && kids.length === 0) ? { parent, kidIds } : [];
    });
  });
}
