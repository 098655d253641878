import { useMinistry, useSetup } from "@lambkin/api";
import type { ChecklistTick, Person } from "@lambkin/contract";
import { formatAgo } from "@lambkin/domain";
import type { ReactElement } from "react";
import { PersonRow } from "../../../components/person-row";

export interface TickRowProps {
  person: Person;
  tick: ChecklistTick | undefined;
  now: Date;
  onPress: () => unknown;
}

export function TickRow({ person, tick, now, onPress }: TickRowProps): ReactElement {
  const { nameOf } = useSetup();
  const { timezone } = useMinistry();
  return (
    <PersonRow
      person={person}
      detail={tick && `${nameOf(tick.updatedBy)} · ${formatAgo(tick.updatedAt, now, timezone)}`}
      checked={tick !== undefined}
      onPress={onPress}
    />
  );
}
