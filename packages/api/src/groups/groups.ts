import type { Group, Person } from "@lambkin/contract";
import {
  alphabetical,
  dateIn,
  isAttendanceRule,
  peopleInGroup,
  type GroupDefinition,
  type GroupPeople,
  type LocalDate,
} from "@lambkin/domain";
import { memoize } from "es-toolkit";
import { allOf, defineRead, derived, partOf, useMinistry, useRead, type Read } from "../core";
import { useDirectoryQuery, type Directory } from "../families";
import { pendingGroups } from "./pending-groups";

const groupsRead = defineRead("listGroups", { requiresFocus: true, pending: pendingGroups });
const matchesRead = defineRead("matchAttendance", { requiresFocus: true, passing: true });

interface Roll extends GroupPeople {
  /** The kids or the parents, as the audience says, A to Z. */
  members: Person[];
}

export interface GroupView extends Group, Roll {
  /** True while an attendance rule that was saved offline has not been evaluated by the server. */
  isMembershipPending: boolean;
}

function rollOf(group: GroupDefinition, directory: Directory, today: LocalDate): Roll {
  const people = peopleInGroup(group, directory.families, today);
  const ids = new Set(group.audience === "kids" ? people.kidIds : people.parentIds);
  return { ...people, members: directory[group.audience].filter((person) => ids.has(person.id)) };
}

/** Worked out once for each version of the directory and of the group, and again each day. */
const viewOf = derived((directory: Directory) =>
  derived((group: Group) =>
    memoize((today: LocalDate): GroupView => ({
      ...group,
      ...rollOf(group, directory, today),
      isMembershipPending: group.attendanceMatches === null && group.rules.some(isAttendanceRule),
    })),
  ),
);

/** Every group with who is in it now, A to Z. It works offline, and follows edits that are still waiting. */
export function useGroupsQuery(): Read<GroupView[]> {
  const today = dateIn(useMinistry().timezone, new Date());
  const read = allOf({ groups: useRead(groupsRead, {}), directory: useDirectoryQuery() });
  return partOf(read, ({ groups, directory }) =>
    alphabetical(groups.items, (group) => group.name).map((group) => viewOf(directory)(group)(today)),
  );
}

export function useGroupQuery(id: string): Read<GroupView> {
  return partOf(
    useGroupsQuery(),
    (groups) => groups.find((group) => group.id === id),
    "That group is no longer here.",
  );
}

/** Who a smart group would hold. Only attendance rules need the server. */
export function useGroupPreviewQuery({ audience, rules }: Pick<Group, "audience" | "rules">): Read<Person[]> {
  const today = dateIn(useMinistry().timezone, new Date());
  const directory = useDirectoryQuery();
  const asked = rules.filter(isAttendanceRule);
  const enabled = asked.length > 0;
  const answer = useRead(matchesRead, { rules: JSON.stringify(asked) }, { enabled, keepPrevious: true });
  const matches = enabled ? answer : partOf(directory, () => ({ kidIds: [] }));

  return partOf(allOf({ directory, matches }), (data) => {
    const attendanceMatches = data.matches.kidIds;
    const group = { kind: "smart", audience, rules, pickedIds: [], attendanceMatches } as const;
    return rollOf(group, data.directory, today).members;
  });
}
