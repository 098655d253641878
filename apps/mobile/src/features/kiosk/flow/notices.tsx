import { useMinistry, useUnlockKioskMutation, useWaitingCheckIns } from "@lambkin/api";
import type { KioskEvent } from "@lambkin/contract";
import { counted, dateIn, formatDate, formatTime, opensMinutesBefore } from "@lambkin/domain";
import { Mark, Page, Text } from "@lambkin/ui";
import { subMinutes } from "date-fns/subMinutes";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { KioskButton } from "../parts/kiosk-button";
import { useKioskScale } from "../parts/use-kiosk-scale";
import { idleSeconds, useStartOverAfter, useVisit } from "../visit";

function Notice({
  title,
  message,
  children,
}: {
  title: string;
  message: string;
  children?: ReactNode;
}): ReactElement {
  const { roomy, text } = useKioskScale();
  return (
    <Page>
      <View className="grow items-center justify-center gap-4 pb-16">
        <Mark size={roomy ? 170 : 110} />
        <Text role="heading" variant={text.heading} className="text-center">
          {title}
        </Text>
        <Text variant={text.body} color="soft" className="max-w-form pb-2 text-center">
          {message}
        </Text>
        {children}
      </View>
    </Page>
  );
}

export function ClosedNotice({ next }: { next: KioskEvent | undefined }): ReactElement {
  const { timezone } = useMinistry();
  // Closing may have cut a family off, who must not be on the screen when it opens again.
  useStartOverAfter(useVisit((visit) => visit.step.name !== "phone") && idleSeconds.done);
  const opens = next && subMinutes(next.startsAt, opensMinutesBefore).toISOString();
  return (
    <Notice
      title="Check-in is closed"
      message={
        opens
          ? `It opens again on ${formatDate(dateIn(timezone, opens), "long")} at ${formatTime(opens, timezone)}.`
          : "If you need a hand, please see a leader."
      }
    />
  );
}

/** It asks for no PIN, since the roster is gone and sign-in opens nothing. That also rescues a forgotten PIN. */
export function RevokedNotice(): ReactElement {
  const waiting = useWaitingCheckIns();
  const unlock = useUnlockKioskMutation();
  const kept = waiting > 0 ? ` That also sends the ${counted(waiting, "check-in")} saved here.` : "";
  return (
    <Notice
      title="Please see a leader"
      message={`This kiosk was switched off. Any admin can sign in and lock it again.${kept}`}
    >
      <KioskButton variant="outline" label="Sign in as an admin" onPress={unlock} />
    </Notice>
  );
}
