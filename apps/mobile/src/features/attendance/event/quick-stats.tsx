import type { Room } from "@lambkin/contract";
import { counted, formatRatio, isOver } from "@lambkin/domain";
import { Card, Figures, Section, Text } from "@lambkin/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import { statsOf, type Roster } from "../roster";
import { StageBadge } from "../roster-state";

export function QuickStats({ roster, room }: { roster: Roster; room?: Room }): ReactElement {
  const { genders, ...heads } = statsOf(roster, room);
  const shares = [
    { count: genders.f, label: counted(genders.f, "girl"), fill: "bg-clay" },
    { count: genders.m, label: counted(genders.m, "boy"), fill: "bg-meadow" },
    { count: genders.unknown, label: `${genders.unknown} unknown`, fill: "bg-edge" },
  ];
  return (
    <Section
      title={isOver(roster.stage) ? "Everyone who attended" : "Checked in now"}
      action={
        <View className="pr-3">
          <StageBadge roster={roster} />
        </View>
      }
    >
      <Figures
        figures={[
          { label: "Kids", value: heads.kids },
          { label: "Staff", value: heads.staff },
          { label: "Ratio", value: formatRatio(heads) },
        ]}
      />
      {heads.kids > 0 && (
        <Card role="group" aria-label="Gender" className="gap-2.5">
          <View aria-hidden className="h-2 flex-row gap-0.5 overflow-hidden rounded-full">
            {shares.map(
              ({ count, fill }) => count > 0 && <View key={fill} className={fill} style={{ flex: count }} />,
            )}
          </View>
          <View className="flex-row flex-wrap justify-between gap-x-4 gap-y-1">
            {shares.map(({ label, fill }) => (
              <View key={fill} className="flex-row items-center gap-1.5">
                <View className={`h-2.5 w-2.5 rounded-full ${fill}`} />
                <Text variant="smallStrong">{label}</Text>
              </View>
            ))}
          </View>
        </Card>
      )}
    </Section>
  );
}
