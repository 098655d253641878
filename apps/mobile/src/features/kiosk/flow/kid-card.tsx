import type { Placement } from "@lambkin/domain";
import { Avatar, Text, Tick, Touchable } from "@lambkin/ui";
import { clsx } from "clsx";
import type { ReactElement } from "react";
import { View } from "react-native";
import { kioskTarget } from "../parts/kiosk-button";
import { getSetbackBadge, Pill } from "../parts/pill";
import { useKioskScale } from "../parts/use-kiosk-scale";

export interface KidCardProps {
  placement: Placement;
  /** Set on all siblings if one has a long name, which would break mid-word at the larger size. */
  isNameCompact: boolean;
  onPress: () => void;
  /** Left out where the event has only one room. */
  onChangeRoom?: () => void;
}

/** A public screen, so it shows an initial and a first name, and never a photo or a care note. */
export function KidCard({
  placement: { kid, room, state },
  isNameCompact,
  onPress,
  onChangeRoom,
}: KidCardProps): ReactElement {
  const { roomy, text } = useKioskScale();
  const setback = getSetbackBadge(state);
  const picked = state === "picked";
  const top = clsx("grow items-center rounded-sheet", roomy ? "gap-2 px-4 pt-7" : "flex-row gap-3 px-4 pt-4");
  const foot = clsx(
    "justify-center rounded-sheet",
    roomy ? "mb-2 items-center px-1" : "-mt-2 items-start pl-[84px] pr-4",
  );
  const centred = roomy ? "text-center" : "";

  const who = (
    <>
      <Avatar name={kid.first} size={roomy ? "kiosk" : "large"} />
      <View className={roomy ? "w-full" : "flex-1"}>
        <Text variant={roomy && isNameCompact ? "title" : text.name} className={centred}>
          {kid.first}
        </Text>
        {room && (
          <Text variant={text.body} color="soft" className={centred}>
            {room.name}
          </Text>
        )}
      </View>
    </>
  );

  return (
    <View
      role="group"
      aria-label={kid.first}
      className={clsx(
        "grow border-4 bg-card",
        roomy ? "rounded-sheet" : "rounded-card",
        picked ? "border-clay" : "border-card",
      )}
    >
      {setback ? (
        <>
          <View className={top}>{who}</View>
          <View className={foot} style={kioskTarget}>
            <Pill {...setback} />
          </View>
        </>
      ) : (
        <>
          <Touchable
            role="checkbox"
            aria-checked={picked}
            onPress={onPress}
            className={clsx(top, !onChangeRoom && (roomy ? "pb-7" : "pb-4"))}
          >
            {who}
            <View
              className={roomy ? "absolute right-6 top-6" : ""}
              style={{ transform: [{ scale: roomy ? 1.25 : 1 }] }}
            >
              <Tick checked={picked} />
            </View>
          </Touchable>
          {onChangeRoom && (
            <Touchable onPress={onChangeRoom} className={foot} style={kioskTarget}>
              <Pill
                icon="swap-horizontal"
                tone={room ? "plain" : "clay"}
                label={room ? "Change room" : "Choose a room"}
              />
            </Touchable>
          )}
        </>
      )}
    </View>
  );
}
