import { useMay, useRemovePickupAdultMutation } from "@lambkin/api";
import type { Family, Person, PickupAdult } from "@lambkin/contract";
import { joinWithAnd, pickupKindNames, pickupListsOf } from "@lambkin/domain";
import { Avatar, Button, confirm, IconButton, Row, Rows, Section, Text } from "@lambkin/ui";
import { sortBy } from "es-toolkit";
import { useState, type ReactElement } from "react";
import { careLooks } from "../../components/care-badges";
import { PickupSheet } from "./pickup-sheet";

interface AdultProps {
  kid: Person;
  adult: PickupAdult;
  /** A permission that check-out ignores, because a bar matches the same adult. */
  isOverridden: boolean;
}

function Adult({ kid, adult: { id, kind, name, note }, isOverridden }: AdultProps): ReactElement {
  const look = careLooks[isOverridden ? "barred" : kind];
  const removeAdult = useRemovePickupAdultMutation();
  async function remove(): Promise<void> {
    const message =
      kind === "barred"
        ? `Leaders will no longer be stopped from letting ${name} collect ${kid.first}.`
        : `${name} will no longer be listed as someone who may collect ${kid.first}.`;
    if (await confirm({ title: `Take ${name} off the list?`, message, yes: "Take off", danger: true })) {
      await removeAdult({ id, kidId: kid.id });
    }
  }
  return (
    <Row
      title={name}
      leading={<Avatar {...look} />}
      detail={
        <>
          <Text variant="smallStrong" color={look.tone}>
            {isOverridden ? "Permission on hold" : pickupKindNames[kind]}
          </Text>
          {note ? <Text variant="small">{note}</Text> : null}
        </>
      }
      trailing={
        useMay("removePickupAdult") && (
          <IconButton icon="close" label={`Take ${name} off the list`} onPress={remove} />
        )
      }
    />
  );
}

export function PickupSection({ kid, family }: { kid: Person; family: Family }): ReactElement {
  const [adding, setAdding] = useState(false);
  const allowedIds = pickupListsOf(kid, family.people).allowed.map((adult) => adult.id);
  const parents = family.people.filter((person) => allowedIds.includes(person.id));
  return (
    <Section
      title="Pickup"
      action={
        useMay("addPickupAdult") && (
          <Button variant="text" size="small" label="Add an adult" onPress={() => setAdding(true)} />
        )
      }
    >
      <Rows>
        {sortBy(kid.pickups, [(adult) => Number(adult.kind === "allowed")]).map((adult) => (
          <Adult
            key={adult.id}
            kid={kid}
            adult={adult}
            isOverridden={adult.kind === "allowed" && !allowedIds.includes(adult.parentId ?? adult.id)}
          />
        ))}
        <Row
          title={joinWithAnd(parents.map((parent) => parent.first)) || "No parent is listed for pickup"}
          detail={parents.length > 0 ? "May collect, with the claim tag" : undefined}
          leading={<Avatar icon="people" tone="plain" />}
        />
      </Rows>
      {adding && <PickupSheet kid={kid} family={family} onClose={() => setAdding(false)} />}
    </Section>
  );
}
