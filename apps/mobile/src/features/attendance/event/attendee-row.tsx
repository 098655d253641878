import { useMinistry } from "@lambkin/api";
import type { EventStage } from "@lambkin/domain";
import { Text } from "@lambkin/ui";
import type { ReactElement } from "react";
import type { Stay } from "../roster";
import { formatStay, StatusBadge, StayFlags } from "../stay-badges";
import { StayRow } from "../stay-row";

export interface AttendeeRowProps {
  stay: Stay;
  stage: EventStage;
  roomName?: string;
  onPress?: () => void;
}

export function AttendeeRow({ stay, stage, roomName, onPress }: AttendeeRowProps): ReactElement {
  const { timezone } = useMinistry();
  return (
    <StayRow
      stay={stay}
      onPress={onPress}
      detail={
        <Text variant="small">{[roomName, formatStay(stay, timezone)].filter(Boolean).join(" · ")}</Text>
      }
      badges={
        <StayFlags stay={stay}>
          <StatusBadge stay={stay} stage={stage} />
        </StayFlags>
      }
    />
  );
}
