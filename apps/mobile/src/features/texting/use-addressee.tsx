import { useDirectoryQuery } from "@lambkin/api";
import { counted, fullName, joinWithAnd, type Named } from "@lambkin/domain";
import { Avatar } from "@lambkin/ui";
import { uniq } from "es-toolkit";
import type { ReactElement } from "react";
import { PersonAvatar } from "../../components/person-avatar";

/** "Rosa Alvarez", "Rosa and Daniel Alvarez", "Amy Chen and Josh Walker", "Rosa Alvarez and 9 others". */
function namesOf(parents: readonly Named[]): string {
  const [first, ...others] = parents;
  if (!first) return "No longer on record";
  if (others.length > 2) return `${fullName(first)} and ${counted(others.length, "other")}`;
  if (others.some(({ last }) => last !== first.last)) return joinWithAnd(parents.map(fullName));
  return `${joinWithAnd(uniq(parents.map((parent) => parent.first)))} ${first.last}`;
}

/** The title and picture of a row for the parents that one text goes to. */
export function useAddressee(): (parentIds: readonly string[]) => { title: string; leading: ReactElement } {
  const { data } = useDirectoryQuery();
  return (parentIds) => {
    const parents = parentIds.flatMap((id) => data?.personById.get(id) ?? []);
    const [only] = parents.length === 1 ? parents : [];
    const title = namesOf(parents);
    return {
      title,
      leading: only ? <PersonAvatar person={only} /> : <Avatar icon="people-outline" name={title} />,
    };
  };
}
