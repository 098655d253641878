import { counted, countParentsByOutcome, textOutcomes } from "@lambkin/domain";
import { Card, Text, type CardProps } from "@lambkin/ui";
import { uniqBy } from "es-toolkit";
import type { ReactElement } from "react";
import { View } from "react-native";
import { OutcomeBadge } from "../outcome-badge";
import { useAddressee } from "../use-addressee";
import { useTextedBy } from "../use-texted-by";
import type { LoggedTogether } from "./logged-together";

export interface RunCardProps extends Pick<CardProps, "highlighted" | "onPress"> {
  run: LoggedTogether;
}

/** The texts that were written together, as one entry of the log. */
export function RunCard({ run, ...card }: RunCardProps): ReactElement {
  const [latest] = run;
  const parentIds = uniqBy(run, (text) => text.parentId).map((text) => text.parentId);
  const { leading } = useAddressee()(parentIds);
  const textedBy = useTextedBy();
  const counts = countParentsByOutcome(run);
  return (
    <Card {...card} className="flex-row gap-3">
      {leading}
      <View className="flex-1 gap-1">
        <View>
          <Text variant="strong">{latest.label}</Text>
          <Text variant="small">{`${counted(parentIds.length, "parent")}, ${textedBy(latest)}`}</Text>
        </View>
        <Text variant="small" color="ink" numberOfLines={2}>
          {latest.body}
        </Text>
        <View className="flex-row flex-wrap gap-1.5 pt-0.5">
          {textOutcomes
            .filter((outcome) => outcome in counts)
            .map((outcome) => (
              <OutcomeBadge
                key={outcome}
                outcome={outcome}
                count={parentIds.length > 1 ? counts[outcome] : undefined}
              />
            ))}
        </View>
      </View>
    </Card>
  );
}
