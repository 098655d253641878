import { useMainStreaks } from "@lambkin/api";
import { formatDay, fullName, type LocalDate } from "@lambkin/domain";
import { Badge, Button, Card, Icon, IconButton, Text, tones, type IconName } from "@lambkin/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import { momentLooks } from "../../../components/moment-types";
import { PersonRow } from "../../../components/person-row";
import { StreakBadge } from "../../../components/streak-badge";
import { useNavigator } from "../../../navigation/screens";
import { getMomentPreview } from "../moment-preview";
import type { ConnectedKid } from "./use-connected-kids";

function IconLine({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View className="flex-row gap-2">
      <Icon name={icon} color="soft" size={17} />
      <Text variant="small" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

function LastMoment({
  moment,
  today,
}: {
  moment: ConnectedKid["lastMoment"];
  today: LocalDate;
}): ReactElement {
  if (!moment) return <IconLine icon="sparkles-outline" text="No moments yet" />;
  const { label, tone } = momentLooks[moment.type];
  const { ink, wash } = tones[tone];
  return (
    <View className={`mt-1 rounded-field px-3 py-2 bg-${wash}`}>
      <Text variant="smallStrong" color={ink}>{`${label} · ${formatDay(moment.happenedOn, today)}`}</Text>
      <Text variant="small" color="ink" numberOfLines={2}>
        {getMomentPreview(moment)}
      </Text>
    </View>
  );
}

export interface ConnectedKidCardProps {
  connected: ConnectedKid;
  today: LocalDate;
  onAddMoment: () => void;
  onEdit: () => void;
}

export function ConnectedKidCard({
  connected,
  today,
  onAddMoment,
  onEdit,
}: ConnectedKidCardProps): ReactElement {
  const navigator = useNavigator();
  const { kid, note, lastMoment } = connected;
  const { eventType, streakOf } = useMainStreaks();
  const streak = streakOf(kid.id);
  const seen = streak?.lastSeen
    ? `Last seen ${formatDay(streak.lastSeen, today)}`
    : `Not seen at ${eventType?.name} yet`;

  return (
    <Card role="group" aria-label={fullName(kid)} className="grow">
      <View className="-mt-2.5">
        <PersonRow
          person={kid}
          trailing={
            streak?.driftingFor ? (
              <Badge tone="honey" label={`Missed ${streak.driftingFor}`} />
            ) : (
              <StreakBadge kidId={kid.id} />
            )
          }
          onPress={() => navigator.navigate("Person", { personId: kid.id })}
        />
      </View>
      <View className="grow gap-1">
        {streak && <IconLine icon="calendar-outline" text={seen} />}
        {note ? <IconLine icon="reader-outline" text={note} /> : null}
        <LastMoment moment={lastMoment} today={today} />
      </View>
      <View className="flex-row gap-2 pt-3">
        <Button
          variant="quiet"
          size="small"
          icon="add"
          label="Add moment"
          aria-label={`Add moment with ${kid.first}`}
          className="flex-1"
          onPress={onAddMoment}
        />
        <IconButton icon="create-outline" label={`Edit connection to ${kid.first}`} onPress={onEdit} />
      </View>
    </Card>
  );
}
