import { useDirectoryQuery, useGroupsQuery } from "@lambkin/api";
import type { Person } from "@lambkin/contract";
import { counted, fullName, joinWithAnd, type PersonKind, type TextAudience } from "@lambkin/domain";
import { Avatar, Button, Loaded, Row, Rows, Section, Sheet } from "@lambkin/ui";
import { xorBy } from "es-toolkit";
import { useState, type ReactElement } from "react";
import { PersonPicker } from "../../../components/person-picker";
import { textAudienceOf } from "../../../components/use-text-parents";

export interface AudiencePickerProps {
  onPick: (audience: TextAudience) => void;
  onClose: () => void;
}

function audienceOf(kind: PersonKind, people: readonly Person[]): TextAudience {
  const ids = people.map((person) => person.id);
  const who = people.length > 2 ? counted(people.length, kind) : joinWithAnd(people.map(fullName));
  return kind === "kid" ? { label: `Parents of ${who}`, kidIds: ids } : { label: who, parentIds: ids };
}

function ByName({ kind, onPick, onClose }: AudiencePickerProps & { kind: PersonKind }): ReactElement {
  const [people, setPeople] = useState<Person[]>([]);
  return (
    <PersonPicker
      title={`Choose ${kind}s`}
      kind={kind}
      ticked={people.map((person) => person.id)}
      onPick={(person) => setPeople(xorBy(people, [person], ({ id }) => id))}
      onClose={onClose}
      footer={
        <Button
          label={people.length > 0 ? `Use ${counted(people.length, kind)}` : `Tick a ${kind}`}
          disabled={people.length === 0}
          onPress={() => onPick(audienceOf(kind, people))}
        />
      }
    />
  );
}

function ByGroup({ onPick }: Pick<AudiencePickerProps, "onPick">): ReactElement {
  return (
    <Loaded query={useGroupsQuery()} as="section">
      {(groups) =>
        groups.length > 0 && (
          <Section title="Groups">
            <Rows>
              {groups.map((group) => (
                <Row
                  key={group.id}
                  title={group.name}
                  detail={counted(group.members.length, group.audience === "kids" ? "kid" : "parent")}
                  leading={<Avatar icon="albums-outline" name={group.name} />}
                  onPress={() => onPick(textAudienceOf(group))}
                />
              ))}
            </Rows>
          </Section>
        )
      }
    </Loaded>
  );
}

export function AudiencePicker({ onPick, onClose }: AudiencePickerProps): ReactElement {
  const kids = useDirectoryQuery().data?.kids ?? [];
  const [kind, setKind] = useState<PersonKind>();
  if (kind) return <ByName kind={kind} onPick={onPick} onClose={onClose} />;
  return (
    <Sheet title="Who is it for?" onClose={onClose}>
      <Rows>
        <Row
          title="Choose kids"
          detail="The text goes to their parents"
          leading={<Avatar icon="happy-outline" tone="honey" />}
          onPress={() => setKind("kid")}
        />
        <Row
          title="Choose parents"
          detail="One or several, by name"
          leading={<Avatar icon="person-outline" tone="clay" />}
          onPress={() => setKind("parent")}
        />
        <Row
          title="Every family"
          detail={`The parents of ${counted(kids.length, "kid")}`}
          leading={<Avatar icon="people-outline" tone="meadow" />}
          onPress={() => onPick({ label: "Every family", kidIds: kids.map((kid) => kid.id) })}
        />
      </Rows>
      <ByGroup onPick={onPick} />
    </Sheet>
  );
}
