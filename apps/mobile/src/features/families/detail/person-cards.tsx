import type { Family, Person } from "@lambkin/contract";
import { familyName, fullName, pickupListsOf } from "@lambkin/domain";
import { Callout, Icon, IconButton, Row, Rows, Text, Touchable, type RowProps } from "@lambkin/ui";
import type { ReactElement, ReactNode } from "react";
import { careLooks, CareNotes } from "../../../components/care-badges";
import { PersonAvatar } from "../../../components/person-avatar";
import { usePersonLine } from "../../../components/person-row";
import { StreakBadge } from "../../../components/streak-badge";
import { useTextParents } from "../../../components/use-text-parents";
import { useNavigator } from "../../../navigation/screens";
import { call, writeTo } from "../../../components/reach-out";
import { BarredNotice } from "./notices";

interface CardProps {
  family: Family;
  person: Person;
  /** Stands in for the usual buttons while the section is being edited. */
  controls: ReactNode;
}

function usePersonRow({ family, person }: CardProps, more: string | null): RowProps {
  const navigator = useNavigator();
  return {
    // The surname is worth repeating only where the family has more than one.
    title: familyName(family.people) === person.last ? person.first : fullName(person),
    detail: [usePersonLine(person), more].filter(Boolean).join(" · "),
    leading: <PersonAvatar person={person} size={person.kind === "kid" ? "large" : "regular"} />,
    onPress: () => navigator.navigate("Person", { personId: person.id }),
  };
}

export function KidCard(props: CardProps): ReactElement {
  const { family, person: kid, controls } = props;
  const allowed = pickupListsOf(kid, family.people)
    .allowed.filter((adult) => !family.people.some((person) => person.id === adult.id))
    .map((adult) => adult.name);
  return (
    <Rows role="group" aria-label={fullName(kid)} className="grow">
      <Row {...usePersonRow(props, kid.school)} trailing={controls ?? <StreakBadge kidId={kid.id} />}>
        <CareNotes person={kid} />
        {allowed.length > 0 && (
          <Callout {...careLooks.allowed} lead="May also collect:" text={allowed.join(", ")} />
        )}
      </Row>
    </Rows>
  );
}

export function ParentRow(props: CardProps): ReactElement {
  const { family, person: parent, controls } = props;
  const { id, first, phone, email } = parent;
  const textParents = useTextParents();

  const contact = (
    <>
      {phone ? <IconButton icon="call-outline" label={`Call ${first}`} onPress={() => call(phone)} /> : null}
      {phone && textParents && !parent.noTexts && !parent.archived ? (
        <IconButton
          icon="chatbubble-outline"
          label={`Text ${first}`}
          onPress={() => textParents({ label: fullName(parent), parentIds: [id] })}
        />
      ) : null}
    </>
  );
  return (
    <Row {...usePersonRow(props, null)} trailing={controls ?? contact}>
      {email ? (
        <Touchable
          aria-label={`Email ${first}`}
          className="-my-2 ml-14 min-h-11 flex-row items-center gap-1.5 rounded-field"
          onPress={() => writeTo(email)}
        >
          <Icon name="mail-outline" color="clay" size={17} />
          <Text variant="smallStrong" color="clay" className="min-w-0 flex-1">
            {email}
          </Text>
        </Touchable>
      ) : null}
      <CareNotes person={parent} />
      <BarredNotice parent={parent} family={family} />
    </Row>
  );
}
