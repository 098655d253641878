import { derived, useDirectoryQuery, useMovePersonMutation } from "@lambkin/api";
import type { Family, Person } from "@lambkin/contract";
import { newId } from "@lambkin/device";
import {
  familyName,
  familySearchText,
  joinWithAnd,
  listDiscardedDetails,
  matchesTerms,
  searchTerms,
} from "@lambkin/domain";
import {
  Avatar,
  Button,
  confirm,
  EmptyState,
  List,
  Loaded,
  Row,
  SearchField,
  Sheet,
  toast,
} from "@lambkin/ui";
import { useState, type ReactElement } from "react";

export interface MovePersonSheetProps {
  person: Person;
  family: Family;
  onClose: () => void;
}

const searchTextOf = derived((family: Family) => familySearchText(family.people));

export function MovePersonSheet({ person, family, onClose }: MovePersonSheetProps): ReactElement {
  const movePerson = useMovePersonMutation();
  const [search, setSearch] = useState("");
  const terms = searchTerms(search);
  const alone = family.people.length === 1;

  async function moveTo(other?: Family): Promise<void> {
    const where = other ? `the ${familyName(other.people)} family` : "a new family";
    const discardedDetails = alone && other ? listDiscardedDetails(family, other) : [];
    const message = [
      person.kind === "kid"
        ? "Their notes, history and pickup lists go along. Only that family's parents will count as theirs."
        : "They'll count as a parent of that family's kids only.",
      alone && `The ${familyName(family.people)} family has nobody else, and will go.`,
      discardedDetails.length > 0 && `Its ${joinWithAnd(discardedDetails)} won't be kept.`,
    ];
    const question = {
      title: `Move ${person.first} to ${where}?`,
      message: message.filter(Boolean).join(" "),
    };
    if (!(await confirm({ ...question, yes: "Move" }))) return;
    const { sent } = await movePerson({ id: person.id, familyId: other?.id ?? newId(), isNew: !other });
    if (sent) toast(`${person.first} moved to ${where}`);
    onClose();
  }

  return (
    <Sheet
      fill
      title={`Move ${person.first} to…`}
      pinned={<SearchField label="Search families" value={search} onChange={setSearch} />}
      footer={!alone && <Button variant="quiet" icon="add" label="A new family" onPress={() => moveTo()} />}
      onClose={onClose}
    >
      <Loaded query={useDirectoryQuery()}>
        {({ families }) => (
          <List
            joined
            items={families.filter(
              (it) => it.id !== family.id && !it.archived && matchesTerms(searchTextOf(it), terms),
            )}
            keyOf={({ id }) => id}
            renderItem={(other) => (
              <Row
                leading={<Avatar name={familyName(other.people).split(" ")[0]} />}
                title={familyName(other.people)}
                detail={other.people.map(({ first }) => first).join(", ")}
                onPress={() => moveTo(other)}
              />
            )}
            empty={
              <EmptyState icon="search-outline" title={search ? "No matches" : "No other families yet"} />
            }
          />
        )}
      </Loaded>
    </Sheet>
  );
}
