import type { Person } from "@lambkin/contract";
import { EmptyState, SearchField } from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import { peopleNamed } from "../../components/person-picker";

const minSearchableCount = 15;

export interface MemberSearch {
  matchingMembers: Person[];
  /** Actions on the whole group are hidden meanwhile, since they would seem to apply to `matchingMembers`. */
  isSearching: boolean;
  /** Undefined below `minSearchableCount` members, where scrolling is quicker. */
  searchField: ReactElement | undefined;
}

export function useMemberSearch(members: readonly Person[]): MemberSearch {
  const [search, setSearch] = useState("");
  const isSearching = search !== "";
  const isSearchable = members.length >= minSearchableCount || isSearching;
  return {
    isSearching,
    matchingMembers: peopleNamed(search, members),
    searchField: isSearchable ? (
      <SearchField label="Search members" value={search} onChange={setSearch} />
    ) : undefined,
  };
}

export function NoMatchingMembers(): ReactElement {
  return <EmptyState icon="search-outline" title="No matches" message="Nobody here has that name." />;
}
