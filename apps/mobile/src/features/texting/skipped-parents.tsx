import type { Person } from "@lambkin/contract";
import { fullName, type Skipped, type SkipReason } from "@lambkin/domain";
import { Badge, Button, Rows, Section, Text, type BadgeProps } from "@lambkin/ui";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

const reasons: Record<SkipReason, BadgeProps> = {
  no_phone: { label: "No phone", tone: "honey" },
  no_texts: { label: "Asked for no texts" },
  shares_no_texts: { label: "Someone on this number asked for no texts" },
  barred: { label: "Barred", tone: "alarm" },
  shares_barred: { label: "Shares a barred parent's number", tone: "alarm" },
  no_parent: { label: "No parent on record", tone: "honey" },
  nothing_to_fill: { label: "Nothing to fill a field with" },
};

const pageSize = 15;

export interface SkippedParentsProps {
  skipped: readonly Skipped<Person>[];
  onAddPhone?: (parent: Person) => void;
}

export function SkippedParents({ skipped, onAddPhone }: SkippedParentsProps): ReactNode {
  const [shown, setShown] = useState(pageSize);
  if (skipped.length === 0) return null;
  return (
    <Section title="Skipped">
      <Rows>
        {skipped.slice(0, shown).map(({ person, reason }) => (
          <View key={person.id} className="min-h-12 flex-row items-center">
            <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1 py-2.5">
              <Text variant="strong" className="shrink">
                {fullName(person)}
              </Text>
              <Badge {...reasons[reason]} />
            </View>
            {reason === "no_phone" && onAddPhone && (
              <Button
                variant="text"
                size="small"
                label="Add"
                aria-label={`Add a phone for ${person.first}`}
                className="-mr-3"
                onPress={() => onAddPhone(person)}
              />
            )}
          </View>
        ))}
      </Rows>
      {skipped.length > shown && (
        <Button variant="text" size="small" label="Show more" onPress={() => setShown(shown * 3)} />
      )}
    </Section>
  );
}
