import { derived, useDirectoryQuery } from "@lambkin/api";
import type { Person } from "@lambkin/contract";
import { fold, fullName, matchesTerms, searchTerms, type Named, type PersonKind } from "@lambkin/domain";
import { EmptyState, List, Loaded, SearchField, Sheet, type SheetProps } from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import { PersonRow } from "./person-row";

const searchTextOf = derived((person: Named) => fold(fullName(person)));

export function peopleNamed<Someone extends Named>(search: string, people: readonly Someone[]): Someone[] {
  const terms = searchTerms(search);
  return people.filter((person) => matchesTerms(searchTextOf(person), terms));
}

export interface PersonPickerProps extends Pick<SheetProps, "title" | "footer" | "held" | "onClose"> {
  kind?: PersonKind;
  /** Narrows who is offered. */
  only?: (person: Person) => boolean;
  /** For picking many: the ids that are ticked. */
  ticked?: readonly string[];
  onPick: (person: Person) => unknown;
}

/** Finds anyone by name, offline too. */
export function PersonPicker({
  kind = "kid",
  only,
  ticked,
  onPick,
  ...sheet
}: PersonPickerProps): ReactElement {
  const [search, setSearch] = useState("");
  return (
    <Sheet
      fill
      {...sheet}
      pinned={<SearchField label={`Search ${kind}s`} value={search} onChange={setSearch} />}
    >
      <Loaded query={useDirectoryQuery()}>
        {({ kids, parents }) => (
          <List
            joined
            items={peopleNamed(search, kind === "kid" ? kids : parents).filter(only ?? Boolean)}
            keyOf={(person) => person.id}
            renderItem={(person) => (
              <PersonRow
                person={person}
                checked={ticked?.includes(person.id)}
                onPress={() => onPick(person)}
              />
            )}
            empty={
              search ? (
                <EmptyState
                  icon="search-outline"
                  title="No matches"
                  message="Check the spelling, or try fewer letters."
                />
              ) : (
                <EmptyState title={`No ${kind}s to choose from`} />
              )
            }
          />
        )}
      </Loaded>
    </Sheet>
  );
}
