import type { Person } from "@lambkin/contract";
import { Button, List, Rows, SearchField, Section, Sheet } from "@lambkin/ui";
import { useState, type ReactElement, type ReactNode } from "react";
import { peopleNamed } from "../../../components/person-picker";
import { PersonRow } from "../../../components/person-row";

export interface ParentsSectionProps {
  title: string;
  parents: readonly Person[];
  trailingOf?: (parent: Person) => ReactNode;
  /** Above the parents. */
  children?: ReactNode;
}

const mostInline = 4;

function standingOf({ portal, email }: Person): string {
  if (portal === "invited") return "Invited, and hasn't signed in yet";
  return email ? "" : "No email";
}

/** The first few parents, with all of them a tap away. With none it shows nothing. */
export function ParentsSection({ title, parents, trailingOf, children }: ParentsSectionProps): ReactNode {
  const [search, setSearch] = useState<string>();
  if (parents.length === 0) return null;

  const row = (parent: Person): ReactElement => (
    <PersonRow key={parent.id} person={parent} detail={standingOf(parent)} trailing={trailingOf?.(parent)} />
  );
  return (
    <Section
      title={`${title} · ${parents.length}`}
      action={
        parents.length > mostInline && (
          <Button variant="text" size="small" label="See all" onPress={() => setSearch("")} />
        )
      }
    >
      {children}
      <Rows>{parents.slice(0, mostInline).map(row)}</Rows>
      {search !== undefined && (
        <Sheet
          fill
          title={title}
          pinned={<SearchField label="Search parents" value={search} onChange={setSearch} />}
          onClose={() => setSearch(undefined)}
        >
          <List joined items={peopleNamed(search, parents)} keyOf={({ id }) => id} renderItem={row} />
        </Sheet>
      )}
    </Section>
  );
}
