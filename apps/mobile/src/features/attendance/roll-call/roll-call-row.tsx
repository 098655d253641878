import { useMinistry, type Directory } from "@lambkin/api";
import { formatPhone } from "@lambkin/domain";
import { Icon, Text, Touchable } from "@lambkin/ui";
import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { call } from "../../../components/reach-out";
import { contactsOf } from "../contacts";
import type { Stay } from "../roster";
import { StayRow } from "../stay-row";

export interface RollCallRowProps {
  stay: Stay;
  directory: Directory;
  checked: boolean;
  onPress: () => unknown;
}

const phonesPerKid = 2;
/** The button width that fits a phone number on one line at font scale 1. */
const callButtonWidth = 128;

export function RollCallRow({ stay, directory, ...tick }: RollCallRowProps): ReactElement {
  const { country } = useMinistry();
  const { fontScale } = useWindowDimensions();
  const contacts = stay.kid ? contactsOf(directory, stay.kid).slice(0, phonesPerKid) : [];
  const notes = stay.personId
    ? [stay.arrivedAt === null && "Was on the way to the room", contacts.length === 0 && "No phone on record"]
    : ["Staff"];
  const detail = notes.filter(Boolean).join(" · ");
  return (
    <StayRow {...tick} stay={stay} detail={detail !== "" && <Text variant="small">{detail}</Text>}>
      {contacts.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {contacts.map(({ name, phone }, index) => (
            <Touchable
              key={index}
              aria-label={`Call ${name}, ${formatPhone(phone, country)}`}
              className="min-h-11 grow flex-row items-center gap-1.5 rounded-field bg-well px-2.5 py-1"
              style={{ flexBasis: callButtonWidth * fontScale }}
              onPress={() => call(phone)}
            >
              <Icon name="call" color="soft" size={13} />
              <View className="flex-1">
                <Text variant="tiny" color="soft" numberOfLines={1}>
                  {name}
                </Text>
                <Text variant="smallStrong">{formatPhone(phone, country)}</Text>
              </View>
            </Touchable>
          ))}
        </View>
      )}
    </StayRow>
  );
}
