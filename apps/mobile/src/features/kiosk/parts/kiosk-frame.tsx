import { useConnection, useMinistry, usePrinterPairing, useWaitingCheckIns } from "@lambkin/api";
import type { KioskEvent } from "@lambkin/contract";
import { formatTime, joinWithAnd } from "@lambkin/domain";
import { columnOf, IconButton, Text } from "@lambkin/ui";
import { clsx } from "clsx";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useVisit } from "../visit";
import { Pill } from "./pill";
import { useKioskScale } from "./use-kiosk-scale";

function StatusBadges(): ReactNode {
  const { online } = useConnection();
  const waiting = useWaitingCheckIns();
  const { pairing } = usePrinterPairing();
  const overrideCapacity = useVisit((visit) => visit.overrideCapacity);
  if (online && waiting === 0 && !overrideCapacity) return null;

  const offlineLabel = pairing ? "Offline · tags still print" : "Offline · check-in still works";
  return (
    <View role="status" className="flex-row flex-wrap gap-2">
      {overrideCapacity && <Pill tone="meadow" icon="enter-outline" label="Full rooms allowed" />}
      {!online && <Pill tone="honey" icon="cloud-offline" label={offlineLabel} />}
      {waiting > 0 && <Pill tone="honey" label={`${waiting} waiting`} />}
    </View>
  );
}

export interface KioskFrameProps {
  /** Those that are open, which are all of one type. */
  events: readonly KioskEvent[];
  onLeader?: () => void;
  children: ReactNode;
}

export function KioskFrame({ events, onLeader, children }: KioskFrameProps): ReactElement {
  const { name, timezone } = useMinistry();
  const { roomy } = useKioskScale();
  const { top, left, right } = useSafeAreaInsets();
  const times = joinWithAnd(events.map((event) => formatTime(event.startsAt, timezone)));
  return (
    <View role="main" className={clsx("flex-1 bg-page", roomy && "px-5 py-4")}>
      <View style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
        <View className={clsx(columnOf({}), "gap-1 pt-3")}>
          <View className="min-h-16 flex-row items-center gap-3">
            <View className="flex-1">
              <Text variant="heading" numberOfLines={1}>
                {name}
              </Text>
              {events[0] && <Text color="soft" numberOfLines={2}>{`${events[0].typeName} · ${times}`}</Text>}
            </View>
            {roomy && <StatusBadges />}
            {onLeader && (
              <IconButton size="kiosk" icon="lock-closed-outline" label="Leaders" onPress={onLeader} />
            )}
          </View>
          {!roomy && <StatusBadges />}
        </View>
      </View>
      {children}
    </View>
  );
}
