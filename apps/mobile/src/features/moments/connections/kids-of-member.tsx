import { useMe, useSaveConnectionMutation, useSetup } from "@lambkin/api";
import { Button, EmptyState, Grid, ListPage, type PageFrameProps } from "@lambkin/ui";
import { chunk } from "es-toolkit";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { MomentSheet } from "../../../components/moment-sheet";
import { PersonPicker } from "../../../components/person-picker";
import { useClock } from "../../../components/use-clock";
import { ConnectedKidCard } from "./connected-kid-card";
import { ConnectionSheet } from "./connection-sheet";
import { useConnectedKids, type ConnectedKid } from "./use-connected-kids";

export function KidsOfMember({ frame, memberId }: { frame: PageFrameProps; memberId: string }): ReactElement {
  const { today } = useClock();
  const { nameOf } = useSetup();
  const query = useConnectedKids();
  const saveConnection = useSaveConnectionMutation();
  const [picking, setPicking] = useState(false);
  const [momentKidId, setMomentKidId] = useState<string>();
  const [editedConnection, setEditedConnection] = useState<ConnectedKid>();

  const kids = query.data?.[memberId] ?? [];
  const whose = useMe().id === memberId ? "you look" : `${nameOf(memberId)} looks`;
  const add = { icon: "add", label: "Connect a kid", onPress: () => setPicking(true) } as const;

  return (
    <>
      <ListPage
        {...frame}
        query={query}
        items={chunk(kids, 2)}
        keyOf={(pair) => pair.map(({ kidId }) => kidId).join()}
        renderItem={(pair) => (
          <View className="pb-1">
            <Grid>
              {pair.map((connection, index) => (
                <ConnectedKidCard
                  key={index}
                  connected={connection}
                  today={today}
                  onAddMoment={() => setMomentKidId(connection.kidId)}
                  onEdit={() => setEditedConnection(connection)}
                />
              ))}
            </Grid>
          </View>
        )}
        after={kids.length > 0 && <Button {...add} variant="dashed" />}
        empty={
          <EmptyState
            title="No kids yet"
            message={`Connect the kids ${whose} out for, and see here when each last came and what you last heard.`}
          >
            <Button {...add} />
          </EmptyState>
        }
      />
      {picking && (
        <PersonPicker
          title="Connect a kid"
          only={({ id }) => !kids.some(({ kidId }) => kidId === id)}
          onPick={({ id: kidId }) => {
            setPicking(false);
            return saveConnection({ kidId, memberId });
          }}
          onClose={() => setPicking(false)}
        />
      )}
      {editedConnection && (
        <ConnectionSheet
          kid={editedConnection.kid}
          connection={editedConnection}
          onClose={() => setEditedConnection(undefined)}
        />
      )}
      {momentKidId !== undefined && (
        <MomentSheet kidId={momentKidId} onClose={() => setMomentKidId(undefined)} />
      )}
    </>
  );
}
