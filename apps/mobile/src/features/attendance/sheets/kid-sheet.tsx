import { useMinistry, useSetup } from "@lambkin/api";
import { formatPhone } from "@lambkin/domain";
import { Button, IconButton, Row, Rows, Section, Sheet, Text } from "@lambkin/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import { call } from "../../../components/reach-out";
import { useTextParents } from "../../../components/use-text-parents";
import { useNavigator } from "../../../navigation/screens";
import { contactsOf, type Contact } from "../contacts";
import { useUndo } from "../roll/use-undo";
import { KidRow } from "../room/kid-row";
import { isIn, type KidStay, type Roster } from "../roster";
import { formatStay } from "../stay-badges";

export interface KidSheetProps {
  roster: Roster;
  stay: KidStay;
  onOpen: (sheet: "checkOut" | "move" | "moment") => void;
  onClose: () => void;
}

const action = { variant: "quiet", size: "small", className: "grow" } as const;

function Contacts({ contacts }: { contacts: Contact[] }): ReactElement {
  const { country } = useMinistry();
  if (contacts.length === 0) return <Text variant="small">No phone number is on record.</Text>;
  return (
    <Rows>
      {contacts.map(({ name, phone, emergency }, index) => (
        <Row
          key={index}
          title={name}
          detail={`${emergency ? "Emergency" : "Parent"} · ${formatPhone(phone, country)}`}
          trailing={<IconButton icon="call-outline" label={`Call ${name}`} onPress={() => call(phone)} />}
        />
      ))}
    </Rows>
  );
}

export function KidSheet({ roster, stay, onOpen, onClose }: KidSheetProps): ReactElement {
  const navigator = useNavigator();
  const textParents = useTextParents();
  const undo = useUndo(roster);
  const { timezone } = useMinistry();
  const room = useSetup().nameOf(stay.roomId);
  const { kid } = stay;
  const here = isIn(stay) && roster.stage !== "past";

  const leaveFor = (go: () => void) => (): void => {
    onClose();
    go();
  };
  const askParentsToCome = leaveFor(() =>
    textParents?.({
      label: `${kid.first}'s parents`,
      kidIds: [kid.id],
      fields: { room: { [kid.id]: room } },
      template: "please_come",
    }),
  );

  return (
    <Sheet
      title={kid.first}
      onClose={onClose}
      footer={here && <Button label={`Check out ${kid.first}`} onPress={() => onOpen("checkOut")} />}
    >
      <Rows>
        <KidRow
          stay={stay}
          detail={`${room} · ${formatStay(stay, timezone)}`}
          onPress={leaveFor(() => navigator.navigate("Person", { personId: kid.id }))}
        />
      </Rows>
      <View className="flex-row flex-wrap gap-2">
        {here && textParents && (
          <Button
            {...action}
            icon="chatbubble-outline"
            label="Text “please come”"
            onPress={askParentsToCome}
          />
        )}
        {here && roster.rooms.length > 1 && (
          <Button {...action} icon="swap-horizontal" label="Move" onPress={() => onOpen("move")} />
        )}
        <Button {...action} icon="sparkles-outline" label="Add moment" onPress={() => onOpen("moment")} />
        <Button
          {...action}
          icon="arrow-undo-outline"
          label="Undo check-in"
          onPress={async () => (await undo(stay)) && onClose()}
        />
      </View>
      <Section title="Who to call">
        <Contacts contacts={contactsOf(roster.directory, kid)} />
      </Section>
    </Sheet>
  );
}
