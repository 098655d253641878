import { allOf, partOf, useGroupPreviewQuery, useSetup, useStaffConnectionsQuery } from "@lambkin/api";
import type { Person } from "@lambkin/contract";
import { counted, regularsRule } from "@lambkin/domain";
import {
  Button,
  Callout,
  ChipRow,
  EmptyState,
  ListPage,
  optionsOf,
  SelectChip,
  type PageFrameProps,
} from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import { PersonRow } from "../../../components/person-row";
import { useNavigator } from "../../../navigation/screens";
import { ConnectionSheet } from "./connection-sheet";

/** The regulars whom no adult is connected to. */
export function UnconnectedTab({ frame }: { frame: PageFrameProps }): ReactElement {
  const navigator = useNavigator();
  const { eventTypes } = useSetup();
  const [eventTypeId, setEventTypeId] = useState(eventTypes[0]?.id ?? "");
  const [connecting, setConnecting] = useState<Person>();

  const rule = regularsRule(eventTypeId);
  const matching = useGroupPreviewQuery({ audience: "kids", rules: eventTypeId ? [rule] : [] });
  const regulars = partOf(matching, (kids) => (eventTypeId ? kids : []));
  const query = partOf(
    allOf({ kids: regulars, connections: useStaffConnectionsQuery() }),
    ({ kids, connections }) => {
      const connected = new Set(connections.map(({ kidId }) => kidId));
      return kids.filter(({ id }) => !connected.has(id));
    },
  );
  const kids = query.data ?? [];
  const meaning = `A regular came to at least ${rule.times} of the last ${rule.last} gatherings.`;

  return (
    <>
      <ListPage
        {...frame}
        joined
        query={query}
        before={
          <>
            {eventTypes.length > 1 && (
              <ChipRow>
                <SelectChip
                  label="Event type"
                  options={optionsOf(eventTypes)}
                  value={eventTypeId}
                  onChange={setEventTypeId}
                />
              </ChipRow>
            )}
            {kids.length > 0 && (
              <Callout
                tone="honey"
                lead={`Nobody is connected to ${counted(kids.length, "regular")}.`}
                text={meaning}
              />
            )}
          </>
        }
        items={kids}
        keyOf={({ id }) => id}
        renderItem={(kid) => (
          <PersonRow
            person={kid}
            trailing={
              <Button
                variant="outline"
                size="small"
                label="Connect"
                aria-label={`Connect staff to ${kid.first}`}
                onPress={() => setConnecting(kid)}
              />
            }
            onPress={() => navigator.navigate("Person", { personId: kid.id })}
          />
        )}
        empty={
          regulars.data?.length ? (
            <EmptyState icon="heart" tone="meadow" title="Every regular has someone" message={meaning} />
          ) : (
            <EmptyState title="No regulars yet" message={meaning} />
          )
        }
      />
      {connecting && <ConnectionSheet kid={connecting} onClose={() => setConnecting(undefined)} />}
    </>
  );
}
