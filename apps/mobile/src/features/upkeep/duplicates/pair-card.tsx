import type { Person } from "@lambkin/contract";
import { fullName, joinWithAnd, type LikelyPair } from "@lambkin/domain";
import { Badge, Card, Text } from "@lambkin/ui";
import { uniq } from "es-toolkit";
import type { ReactElement } from "react";
import { View } from "react-native";
import { PersonAvatar } from "../../../components/person-avatar";
import { useSides } from "./use-sides";

export interface PairCardProps {
  pair: LikelyPair<Person>;
  highlighted: boolean;
  onPress: () => void;
}

export function PairCard({ pair, ...card }: PairCardProps): ReactElement {
  const sides = useSides(pair.people);
  const [{ person: one }, { person: other }] = sides;
  return (
    <Card {...card} className="flex-row items-center gap-3">
      <View className="flex-row items-center">
        <PersonAvatar person={one} />
        <View className="-ml-2 rounded-full border-2 border-card">
          <PersonAvatar person={other} />
        </View>
      </View>
      <View className="flex-1 items-start gap-0.5">
        <Text variant="strong" className="self-stretch">
          {joinWithAnd(uniq([one, other].map(fullName)))}
        </Text>
        <Text variant="small">
          {one.kind === "kid" ? "Kids" : "Parents"} with the same {joinWithAnd(pair.reasons)}
        </Text>
        {sides.some(({ isGuest }) => isGuest) && <Badge tone="honey" label="Kiosk guest" />}
      </View>
    </Card>
  );
}
