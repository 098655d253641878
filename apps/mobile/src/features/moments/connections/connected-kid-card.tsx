import { useMainStreaks } from "@lambkin/api";
import { formatDay, fullName, type LocalDate } from "@lambkin/domain";
import { Badge, Card, Icon, IconButton, Text, type IconName } from "@lambkin/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import { momentLooks } from "../../../components/moment-types";
import { PersonRow } from "../../../components/person-row";
import { StreakBadge } from "../../../components/streak-badge";
import { useNavigator } from "../../../navigation/screens";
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

export interface ConnectedKidCardProps {
  connected: ConnectedKid;
  today: LocalDate;
  onAddMoment: () => void;
}

export function ConnectedKidCard({ connected, today, onAddMoment }: ConnectedKidCardProps): ReactElement {
  const navigator = useNavigator();
  const { kid, note, lastMoment } = connected;
  const { eventType, streakOf } = useMainStreaks();
  const streak = streakOf(kid.id);
  const seen = streak?.lastSeen
    ? `Last seen ${formatDay(streak.lastSeen, today)}`
    : `Not seen at ${eventType?.name} yet`;
  const heard = lastMoment
    ? `${momentLooks[lastMoment.type].label} · ${formatDay(lastMoment.happenedOn, today)}`
    : "No moments yet";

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
      <View className="flex-row items-center gap-2 border-t border-line pt-2.5">
        <View className="flex-1 gap-1">
          {streak && <IconLine icon="calendar-outline" text={seen} />}
          <IconLine icon="sparkles-outline" text={heard} />
          {note ? <IconLine icon="reader-outline" text={note} /> : null}
        </View>
        <IconButton icon="add" label={`Add a moment with ${kid.first}`} onPress={onAddMoment} />
      </View>
    </Card>
  );
}
