import { findByPhone, phoneEndLength } from "@lambkin/domain";
import { Page, Text } from "@lambkin/ui";
import { clsx } from "clsx";
import { clamp, range } from "es-toolkit";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Keypad } from "../parts/keypad";
import { KioskButton } from "../parts/kiosk-button";
import { useKioskScale, type KioskScale } from "../parts/use-kiosk-scale";
import { goTo, idleSeconds, useStartOverAfter, useVisit } from "../visit";
import { noKidOffered, type SearchStepProps } from "./families-step";

/** Below this height in portrait, the two-line title would push "We're new" off the screen. */
const minHeightForLargeTitle = 740;

function DigitBoxes({ digits }: { digits: string }): ReactElement {
  const { roomy } = useKioskScale();
  return (
    <View
      accessible
      role="img"
      aria-label={`Entered: ${[...digits].join(" ") || "nothing yet"}`}
      className="flex-row gap-3"
    >
      {range(phoneEndLength).map((place) => (
        <View
          key={place}
          className={clsx(
            "items-center justify-center border-[3px] bg-card",
            roomy ? "h-[120px] w-[100px] rounded-card" : "h-[72px] w-16 rounded-field",
            place === digits.length ? "border-clay" : "border-card",
          )}
        >
          <Text variant={roomy ? "kioskCode" : "bigFigure"} allowFontScaling={false}>
            {digits[place]}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Four rows of keys share the height that the rest of the screen leaves. */
function keySizeFor({ roomy, landscape, height }: KioskScale): number {
  const taken = landscape ? 240 : roomy ? 690 : 500;
  return clamp(Math.floor((height - taken) / 4), 64, roomy ? 128 : 88);
}

export function PhoneStep({ families, offered }: SearchStepProps): ReactElement {
  const scale = useKioskScale();
  const { roomy, landscape, text } = scale;
  const { leaderIn, overrideCapacity } = useVisit();
  const [{ digits, miss }, setEntry] = useState<{ digits: string; miss?: string }>({ digits: "" });
  useStartOverAfter((digits !== "" || overrideCapacity) && idleSeconds.searching, digits);

  function enter(typed: string): void {
    // A digit after a miss starts the next try.
    if (typed.length > phoneEndLength) return setEntry({ digits: typed.slice(-1) });
    if (typed.length < phoneEndLength) return setEntry({ digits: typed });

    const found = findByPhone(families, typed);
    const matches = offered(found);
    if (matches.length > 1) goTo({ name: "families", families: matches });
    else if (matches[0]) goTo({ name: "kids", family: matches[0] });
    else
      setEntry({
        digits: typed,
        miss: found.length > 0 ? noKidOffered : "We can't find that. Try your last name.",
      });
  }

  const otherWays = (
    <View className="flex-row flex-wrap justify-center gap-3">
      <KioskButton
        variant="outline"
        label={roomy ? "Search by last name" : "Last name"}
        aria-label="Search by last name"
        onPress={() => goTo({ name: "surname" })}
      />
      <KioskButton variant="outline" label="We're new" onPress={() => goTo({ name: "guest" })} />
    </View>
  );
  const gap = roomy ? "gap-6" : "gap-3";
  const isTitleCompact = !landscape && scale.height < minHeightForLargeTitle;

  return (
    <Page>
      <View className={clsx("grow items-center justify-center", gap, landscape && "flex-row")}>
        <View className={clsx(gap, landscape ? "flex-1 items-start" : "items-center")}>
          <Text
            role="heading"
            variant={isTitleCompact ? "heading" : text.title}
            className={landscape ? "" : "text-center"}
          >
            {isTitleCompact ? "Welcome! Let's check in." : "Welcome!\nLet's check in."}
          </Text>
          <Text
            aria-live="polite"
            variant={miss ? text.strong : text.body}
            color={miss ? "clay-deep" : "soft"}
            className={landscape ? "" : "text-center"}
          >
            {miss ?? "Enter the last 4 digits of your phone number."}
          </Text>
          <DigitBoxes digits={digits} />
          {landscape && otherWays}
        </View>
        <Keypad value={digits} onChange={enter} keySize={keySizeFor(scale)} covered={leaderIn} />
        {!landscape && otherWays}
      </View>
    </Page>
  );
}
