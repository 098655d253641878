import { useArchivePersonMutation, useMay } from "@lambkin/api";
import type { Family, Person } from "@lambkin/contract";
import type { PersonKind } from "@lambkin/domain";
import { Button, Grid, IconButton, Rows, Section } from "@lambkin/ui";
import { useState, type ReactElement, type ReactNode } from "react";
import { PersonRow } from "../../../components/person-row";
import { useNavigator } from "../../../navigation/screens";
import { PersonSheet } from "../forms/person-sheet";
import { RemovalSheet } from "../removal/removal-sheet";
import { KidCard, ParentRow } from "./person-cards";

function KidGrid({ children }: { children: ReactElement[] }): ReactElement {
  return children.length > 1 ? <Grid>{children}</Grid> : <>{children}</>;
}

const layouts = {
  kid: { title: "Kids", Group: KidGrid, Each: KidCard },
  parent: { title: "Parents", Group: Rows, Each: ParentRow },
};

function People({ family, kind }: { family: Family; kind: PersonKind }): ReactElement {
  const { title, Group, Each } = layouts[kind];
  const mayEdit = useMay("updatePerson");
  const [editing, setEditing] = useState(false);
  const [editedId, setEditedId] = useState<string>();
  const [leaving, setLeaving] = useState<Person>();
  const people = family.people.filter(
    (person) => person.kind === kind && person.archived === family.archived,
  );
  const edited = people.find((person) => person.id === editedId);

  const controlsFor = (person: Person): ReactElement => (
    <>
      <IconButton
        icon="create-outline"
        label={`Edit ${person.first}`}
        onPress={() => setEditedId(person.id)}
      />
      <IconButton
        icon="trash-outline"
        label={`Archive or delete ${person.first}`}
        fill="alarm-wash"
        color="alarm"
        onPress={() => setLeaving(person)}
      />
    </>
  );
  const toggle = mayEdit && (
    <Button
      variant="text"
      size="small"
      label={editing ? "Done" : "Edit"}
      aria-label={`${editing ? "Done editing" : "Edit"} ${kind}s`}
      onPress={() => setEditing(!editing)}
    />
  );

  return (
    <>
      {people.length > 0 && (
        <Section title={title} action={toggle}>
          <Group>
            {people.map((person) => (
              <Each
                key={person.id}
                family={family}
                person={person}
                controls={editing ? controlsFor(person) : undefined}
              />
            ))}
          </Group>
        </Section>
      )}
      {edited && <PersonSheet family={family} person={edited} onClose={() => setEditedId(undefined)} />}
      {leaving && <RemovalSheet family={family} person={leaving} onClose={() => setLeaving(undefined)} />}
    </>
  );
}

export function KidCards({ family }: { family: Family }): ReactElement {
  return <People family={family} kind="kid" />;
}

export function ParentCards({ family }: { family: Family }): ReactElement {
  return <People family={family} kind="parent" />;
}

export function ArchivedPeople({ family }: { family: Family }): ReactNode {
  const navigator = useNavigator();
  const archive = useArchivePersonMutation();
  const mayRestore = useMay("archivePerson");
  const people = family.people.filter((person) => person.archived);
  if (family.archived || people.length === 0) return null;
  return (
    <Section title="Archived">
      <Rows>
        {people.map((person) => (
          <PersonRow
            key={person.id}
            person={person}
            onPress={() => navigator.navigate("Person", { personId: person.id })}
            trailing={
              mayRestore && (
                <Button
                  variant="quiet"
                  size="small"
                  label="Restore"
                  aria-label={`Restore ${person.first}`}
                  onPress={() => archive({ id: person.id, archived: false })}
                />
              )
            }
          />
        ))}
      </Rows>
    </Section>
  );
}
