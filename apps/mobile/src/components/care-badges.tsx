import type { Person, PickupAdult } from "@lambkin/contract";
import { hasPickupAlert } from "@lambkin/domain";
import { Badge, Callout } from "@lambkin/ui";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

/** One look for each kind of note, wherever a kid appears. */
export const careLooks = {
  allergies: { tone: "alarm", icon: "warning" },
  specialNeeds: { tone: "care", icon: "heart" },
  barred: { tone: "honey", icon: "hand-left" },
  allowed: { tone: "meadow", icon: "shield-checkmark" },
} as const;

const maxBadgeLength = 14;
const fitsBadge = (note: string): boolean => note.length <= maxBadgeLength && !note.includes("\n");

/** The short form, for a row in a list: of one kid, or of a whole family. */
export function CareBadges({ people }: { people: readonly Person[] }): ReactNode {
  const [first, ...others] = people.flatMap((person) => person.allergies ?? []);
  const needs = people.some((person) => person.specialNeeds);
  const alert = people.some(hasPickupAlert);
  if (!first && !needs && !alert) return null;
  return (
    <View className="max-w-full flex-row flex-wrap gap-1.5 pt-0.5">
      {/* The whole text or just the word: a part of an allergy would pass for all of it. */}
      {first && (
        <Badge
          {...careLooks.allergies}
          label={others.length === 0 && fitsBadge(first) ? `Allergy: ${first}` : "Allergy"}
        />
      )}
      {needs && <Badge {...careLooks.specialNeeds} label="Special needs" />}
      {alert && <Badge {...careLooks.barred} label="Pickup alert" />}
    </View>
  );
}

export interface CareNotesProps {
  person: Pick<Person, "allergies" | "specialNeeds"> & {
    pickups: readonly Pick<PickupAdult, "kind" | "name">[];
  };
}

/** The long form, never cut. */
export function CareNotes({ person }: CareNotesProps): ReactElement {
  const barred = person.pickups.filter((adult) => adult.kind === "barred").map((adult) => adult.name);
  return (
    <>
      {person.allergies && <Callout {...careLooks.allergies} lead="Allergy:" text={person.allergies} />}
      {person.specialNeeds && (
        <Callout {...careLooks.specialNeeds} lead="Special needs:" text={person.specialNeeds} />
      )}
      {barred.length > 0 && (
        <Callout {...careLooks.barred} lead="Must not collect:" text={barred.join(", ")} />
      )}
    </>
  );
}
