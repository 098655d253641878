import { useMomentsQuery, type MomentView } from "@lambkin/api";
import { momentsPerPage, type Person } from "@lambkin/contract";
import { formatDay } from "@lambkin/domain";
import { Button, Card, Loaded, Section, Text } from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import { MomentSheet } from "../../components/moment-sheet";
import { useClock } from "../../components/use-clock";
import { LatestOnlyNotice } from "./latest-only-notice";
import { MomentCard } from "./moment-card";

export function PersonMoments({ kid }: { kid: Person }): ReactElement {
  const { today } = useClock();
  const [shown, setShown] = useState(3);
  const [editing, setEditing] = useState<MomentView>();
  const query = useMomentsQuery({ kidId: kid.id }, Math.ceil(shown / momentsPerPage));

  return (
    <Section title="Moments">
      <Loaded as="section" query={query}>
        {({ items, total, latestOnly }) => (
          <>
            {items.slice(0, shown).map((moment) => (
              <MomentCard
                key={moment.id}
                moment={moment}
                heading={formatDay(moment.happenedOn, today)}
                onEdit={setEditing}
              />
            ))}
            {total === 0 && (
              <Card>
                <Text color="soft">{`No ${latestOnly ? "recent moments" : "moments yet"} with ${kid.first}.`}</Text>
              </Card>
            )}
            {total > shown && (
              <Button
                variant="quiet"
                size="small"
                label="Show older moments"
                onPress={() => setShown(shown + 20)}
              />
            )}
          </>
        )}
      </Loaded>
      <LatestOnlyNotice query={query} />
      {editing && <MomentSheet moment={editing} onClose={() => setEditing(undefined)} />}
    </Section>
  );
}
