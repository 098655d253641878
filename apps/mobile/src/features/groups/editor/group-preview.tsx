import { useGroupPreviewQuery } from "@lambkin/api";
import type { Group } from "@lambkin/contract";
import { Button, Callout, Loaded, Rows, Section, Spinner, Text } from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { PersonRow } from "../../../components/person-row";
import { sizeOf } from "../group-words";

const step = 15;

export function GroupPreview(group: Pick<Group, "audience" | "rules">): ReactElement {
  const query = useGroupPreviewQuery(group);
  const [shown, setShown] = useState(step);
  return (
    <Section title="Preview">
      <Loaded as="section" query={query}>
        {(members) => (
          <>
            <View aria-live="polite" className="flex-row items-center gap-2">
              <Text variant="figure">{`${sizeOf({ ...group, members })} right now`}</Text>
              {query.refreshing && <Spinner />}
            </View>
            {members.length === 0 ? (
              <Callout text="Nobody meets every rule yet. Whoever does later will join by themselves." />
            ) : (
              <Rows>
                {members.slice(0, shown).map((person) => (
                  <PersonRow key={person.id} person={person} />
                ))}
              </Rows>
            )}
            {members.length > shown && (
              <Button variant="quiet" label="Show more" onPress={() => setShown(shown * 3)} />
            )}
          </>
        )}
      </Loaded>
    </Section>
  );
}
