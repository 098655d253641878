import { Avatar, Card, Grid, Mark, Rows, Text } from "@lambkin/ui";
import { differenceInSeconds } from "date-fns/differenceInSeconds";
import { useEffect, useState, type ReactElement } from "react";
import { View } from "react-native";
import { useClock } from "../../../components/use-clock";
import type { PrintOutcome } from "../../../components/use-print-tags";
import { KioskButton } from "../parts/kiosk-button";
import { Pill, setbacks } from "../parts/pill";
import { StepPage } from "../parts/step-page";
import { useKioskScale } from "../parts/use-kiosk-scale";
import { idleSeconds, useStartOverAfter, type Receipt } from "../visit";
import { DoneButton } from "./done-button";

function Countdown({ seconds }: { seconds: number }): ReactElement {
  const { now } = useClock(1_000);
  const [start] = useState(now);
  useStartOverAfter(seconds);
  const left = Math.max(1, seconds - differenceInSeconds(now, start, { roundingMethod: "round" }));
  return <Text color="soft" className="mt-auto text-center">{`Ready for the next family in ${left} s`}</Text>;
}

function KidLines({ kids }: Pick<Receipt, "kids">): ReactElement {
  const { roomy, text } = useKioskScale();
  return (
    <Rows className="grow justify-center">
      {kids.map(({ id, first, room, outcome }) => (
        <View key={id} role="group" aria-label={first} className="flex-row items-center gap-4 py-3">
          <Avatar name={first} size={roomy ? "hero" : "large"} />
          <View className="flex-1 items-start gap-0.5">
            <Text variant={roomy ? "title" : "heading"}>{first}</Text>
            {outcome === "admitted" ? (
              <Text variant={text.body} color="soft">{`Off to ${room}`}</Text>
            ) : (
              <Pill {...setbacks[outcome]} />
            )}
          </View>
        </View>
      ))}
    </Rows>
  );
}

function PickupCard({
  claimCode,
  showsCode,
}: Pick<Receipt, "claimCode"> & { showsCode: boolean }): ReactElement {
  const { roomy, text } = useKioskScale();
  const say = (words: string): ReactElement => (
    <Text variant={text.body} className="px-2 text-center">
      {words}
    </Text>
  );
  if (showsCode && claimCode) {
    return (
      <Card tone="honey" className="grow items-center justify-center gap-2 py-7">
        <Text variant={text.strong} color="honey">
          Your claim code
        </Text>
        <Text variant="kioskCode" className="pl-3 tracking-[12px]">
          {claimCode}
        </Text>
        {say("Take a photo or write it down. You'll need it at pickup.")}
      </Card>
    );
  }
  return (
    <Card tone="meadow" className="grow items-center justify-center gap-3 py-7">
      <Mark size={roomy ? 150 : 88} />
      {say(
        claimCode
          ? "Name tags go on the kids. Keep the claim tag for pickup."
          : "There's no claim code this time. At pickup, a leader will ask who you are.",
      )}
    </Card>
  );
}

export function DoneStep({ receipt: { claimCode, kids, printing } }: { receipt: Receipt }): ReactElement {
  const [outcome, setOutcome] = useState<PrintOutcome>();
  const [asked, setAsked] = useState(false);
  useEffect(() => void printing?.then(setOutcome), [printing]);

  const showsCode = asked || outcome === "failed" || outcome === "no_printer";
  const stillPrinting = printing !== undefined && !outcome && !asked;
  useStartOverAfter(stillPrinting && idleSeconds.printing);
  const seconds = showsCode ? idleSeconds.showingCode : idleSeconds.done;
  const needsLeader = kids.some((kid) => kid.outcome === "room_full" || kid.outcome === "not_found");

  return (
    <StepPage
      title={needsLeader ? "Nearly there" : "You're all set!"}
      action={<DoneButton isPrinting={stillPrinting} isCodeVisible={showsCode} />}
      otherAction={
        claimCode !== null &&
        !showsCode && (
          <KioskButton variant="outline" label="Tags didn't print?" onPress={() => setAsked(true)} />
        )
      }
    >
      <Grid cellWidth={400}>
        {printing && <PickupCard claimCode={claimCode} showsCode={showsCode} />}
        <KidLines kids={kids} />
      </Grid>
      {!stillPrinting && <Countdown key={seconds} seconds={seconds} />}
    </StepPage>
  );
}
