import { usePhoto } from "@lambkin/api";
import type { Family } from "@lambkin/contract";
import { familyName } from "@lambkin/domain";
import { Avatar, Badge, Card, Text } from "@lambkin/ui";
import { partition } from "es-toolkit";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { CareBadges } from "../../../components/care-badges";

export interface FamilyCardProps {
  family: Family;
  /** Names the archived people in place of the others. */
  archived: boolean;
  /** What a search matched, if it is not among the names. */
  match: string | undefined;
  highlighted: boolean;
  onOpen: (familyId: string) => void;
}

export const FamilyCard = memo(function FamilyCard({
  family,
  archived,
  match,
  highlighted,
  onOpen,
}: FamilyCardProps): ReactElement {
  const name = familyName(family.people);
  const people = family.people.filter((person) => person.archived === archived);
  const names = partition(people, (person) => person.kind === "parent")
    .map((some) => some.map((person) => person.first).join(", "))
    .filter(Boolean);
  return (
    <Card highlighted={highlighted} className="flex-row items-center gap-3" onPress={() => onOpen(family.id)}>
      <Avatar size="large" name={name.split(" ")[0]} photo={usePhoto(family.photoKey, "thumbnail")} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="heading" className="min-w-0 shrink">
            {name}
          </Text>
          {family.archived ? (
            <Badge label="Archived" />
          ) : (
            family.needsReview && <Badge tone="honey" label="To review" />
          )}
        </View>
        <Text variant="small">{names.join(" · ")}</Text>
        {match ? (
          <Text variant="smallStrong" color="clay">
            {match}
          </Text>
        ) : null}
        <CareBadges people={people} />
      </View>
    </Card>
  );
});
