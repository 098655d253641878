import { partOf, useMe, useSetup, useStaffConnectionsQuery } from "@lambkin/api";
import type { Person, StaffConnection } from "@lambkin/contract";
import { mayActFor } from "@lambkin/domain";
import { Avatar, Card, Loaded, Row, Rows, Section, Text } from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import { ConnectionSheet } from "./connection-sheet";

export function PersonConnections({ kid }: { kid: Person }): ReactElement {
  const me = useMe();
  const { nameOf } = useSetup();
  const query = partOf(useStaffConnectionsQuery(), (all) => all.filter(({ kidId }) => kidId === kid.id));
  const [editing, setEditing] = useState<StaffConnection>();

  return (
    <Section title="Connections">
      <Loaded as="section" query={query}>
        {(connections) =>
          connections.length === 0 ? (
            <Card>
              <Text color="soft">{`Nobody on staff is connected to ${kid.first} yet.`}</Text>
            </Card>
          ) : (
            <Rows>
              {connections.map((connection) => (
                <Row
                  key={connection.memberId}
                  title={nameOf(connection.memberId)}
                  detail={connection.note}
                  leading={<Avatar name={nameOf(connection.memberId)} />}
                  onPress={mayActFor(me, connection.memberId) ? () => setEditing(connection) : undefined}
                />
              ))}
            </Rows>
          )
        }
      </Loaded>
      {editing && <ConnectionSheet kid={kid} connection={editing} onClose={() => setEditing(undefined)} />}
    </Section>
  );
}
