import { useGroupsQuery } from "@lambkin/api";
import type { Person } from "@lambkin/contract";
import { Card, Chip, Loaded, Section, Text } from "@lambkin/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useNavigator } from "../../navigation/screens";
import { getGroupAppearance } from "./group-appearance";

export function PersonGroups({ person }: { person: Person }): ReactElement {
  const navigator = useNavigator();
  return (
    <Section title="Groups">
      <Loaded as="section" query={useGroupsQuery()}>
        {(groups) => {
          const theirs = groups.filter(({ members }) => members.some(({ id }) => id === person.id));
          if (theirs.length === 0)
            return (
              <Card>
                <Text color="soft">{`${person.first} isn't in any group.`}</Text>
              </Card>
            );
          return (
            <View className="flex-row flex-wrap gap-2">
              {theirs.map(({ id, name, kind, rules }) => (
                <Chip
                  key={id}
                  label={name}
                  icon={getGroupAppearance({ kind, rules }).icon}
                  onPress={() => navigator.navigate("Group", { groupId: id })}
                />
              ))}
            </View>
          );
        }}
      </Loaded>
    </Section>
  );
}
