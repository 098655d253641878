import { useMe, useSetup, type MomentView } from "@lambkin/api";
import { fullName, mayActFor } from "@lambkin/domain";
import { Card, Icon, IconButton, Text, tones, Touchable } from "@lambkin/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import { momentLooks } from "../../components/moment-types";
import { PersonAvatar } from "../../components/person-avatar";
import { useNavigator } from "../../navigation/screens";
import { MarkedText } from "./marked-text";
import { MomentBody } from "./moment-body";

export interface MomentCardProps {
  moment: MomentView;
  /** The words of a search, to mark. */
  terms?: readonly string[];
  /** In place of the kid, on their own page. */
  heading?: string;
  onEdit: (moment: MomentView) => void;
}

export function MomentCard({ moment, terms = [], heading, onEdit }: MomentCardProps): ReactElement {
  const navigator = useNavigator();
  const { nameOf } = useSetup();
  const { kid, authorId, body, sensitive } = moment;
  const { label, tone, icon } = momentLooks[moment.type];
  const { ink } = tones[tone];

  const title = (
    <View className="flex-1">
      <MarkedText variant="strong" text={heading ?? fullName(kid)} terms={terms} />
      <View className="flex-row items-center gap-1">
        <Icon name={icon} color={ink} size={14} />
        <Text variant="smallStrong" color={ink}>
          {label}
        </Text>
      </View>
    </View>
  );

  return (
    <Card role="article" tone={tone} className="grow gap-2">
      <View className="flex-row items-center gap-2">
        {heading ? (
          title
        ) : (
          <Touchable
            aria-label={fullName(kid)}
            onPress={() => navigator.navigate("Person", { personId: kid.id })}
            className="flex-1 flex-row items-center gap-3 rounded-field"
          >
            <View className="rounded-full bg-card p-0.5">
              <PersonAvatar person={kid} />
            </View>
            {title}
          </Touchable>
        )}
        {mayActFor(useMe(), authorId) && (
          <IconButton
            icon="create-outline"
            label="Edit moment"
            fill="transparent"
            color={ink}
            className="-mr-1.5"
            onPress={() => onEdit(moment)}
          />
        )}
      </View>
      <MomentBody body={body} terms={terms} />
      <View className="flex-row items-center gap-1">
        <MarkedText variant="small" color={ink} text={nameOf(authorId)} terms={terms} className="flex-1" />
        {sensitive && (
          <>
            <Icon name="lock-closed" color={ink} size={14} />
            <Text variant="smallStrong" color={ink}>
              Sensitive
            </Text>
          </>
        )}
      </View>
    </Card>
  );
}
