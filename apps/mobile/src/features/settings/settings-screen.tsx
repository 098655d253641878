import { useMay, useMinistry, useSetup, useStanding } from "@lambkin/api";
import { counted } from "@lambkin/domain";
import { Avatar, Button, Page, Row, Rows, Section } from "@lambkin/ui";
import type { ReactElement } from "react";
import { useEmptyOutbox } from "../../components/use-empty-outbox";
import type { ScreenProps } from "../../navigation/screens";

export function SettingsScreen({ navigation }: ScreenProps<"Settings">): ReactElement {
  const { client } = useStanding();
  const { rooms } = useSetup();
  const emptyOutbox = useEmptyOutbox();
  return (
    <Page narrow title="Settings" above={useMinistry().name}>
      {useMay("addRoom") && (
        <Section title="Ministry">
          <Rows>
            <Row
              title="Rooms"
              detail={counted(rooms.length, "room")}
              leading={<Avatar icon="enter-outline" tone="meadow" />}
              onPress={() => navigation.navigate("Rooms")}
            />
          </Rows>
        </Section>
      )}
      <Button
        variant="quiet"
        icon="log-out-outline"
        label="Sign out"
        onPress={async () => (await emptyOutbox()) && client.signOut()}
      />
    </Page>
  );
}
