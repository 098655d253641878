import { useKioskPin, useLockKioskMutation, useSetup } from "@lambkin/api";
import type { Input, KioskEvent } from "@lambkin/contract";
import { formatDay } from "@lambkin/domain";
import { Callout, Card, ChoicesField, Grid, optionsOf, Page, Section, Text, TextField } from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import { Platform, View } from "react-native";
import { FormFooter, useRouteForm } from "../../../components/forms";
import { useClock } from "../../../components/use-clock";
import { useEmptyOutbox } from "../../../components/use-empty-outbox";
import { EventChoice } from "./event-choice";
import { PinCard } from "./pin-card";
import { PinSheet } from "./pin-sheet";
import { PrinterCard } from "./printer-card";

const howToPin = Platform.select({
  ios: "Turn on Guided Access in Settings, Accessibility. Once locked, triple-click the top or Home button.",
  android: "Turn on app pinning in Settings, Security. Once locked, pin Lambkin from the recent apps.",
  default: "Start the browser in its kiosk mode. On a tablet, use Guided Access or app pinning.",
});

export interface LockFormProps {
  draft: Input<"addKiosk">;
  events: KioskEvent[];
  likeliest: KioskEvent;
}

export function LockForm({ draft, events, likeliest }: LockFormProps): ReactElement {
  const { today } = useClock();
  const { tags } = useSetup();
  const { isSet } = useKioskPin();
  const emptyOutbox = useEmptyOutbox();
  const lockKiosk = useLockKioskMutation();
  const form = useRouteForm("addKiosk", draft);
  const [choice, setChoice] = useState<{ id?: string; tagIds?: string[] }>({});
  const [askingForPin, setAskingForPin] = useState(false);

  const event = events.find(({ id }) => id === choice.id) ?? likeliest;
  const kioskTagIds = choice.tagIds ?? event.kioskTagIds;
  const lock = (): Promise<boolean> =>
    form.submit(async (kiosk) => (await emptyOutbox()) && lockKiosk(kiosk, { ...event, kioskTagIds }));

  return (
    <Page
      title="Kiosk"
      above="Set up this device"
      footer={
        <>
          <FormFooter
            form={form}
            label="Lock as a kiosk"
            onPress={async () => (isSet ? lock() : setAskingForPin(true))}
          />
          <Text variant="small" className="text-center">
            This signs you out here, so the PIN never opens your account.
          </Text>
        </>
      }
    >
      <Grid cellWidth={380}>
        <View className="gap-3">
          <Section title="Event">
            <EventChoice events={events} chosenIds={[event.id]} onChoose={({ id }) => setChoice({ id })} />
            {event.date > today ? (
              <Callout
                tone="honey"
                text={`This is on ${formatDay(event.date, today)}, but its check-in opens as soon as you lock.`}
              />
            ) : (
              <Text variant="small">{`Later ${event.typeName} events open by themselves, an hour before they start.`}</Text>
            )}
          </Section>
          {tags.length > 0 && (
            <Section title="Tag filter">
              <Card>
                <ChoicesField
                  label="Offer only kids tagged"
                  hint="With none chosen, every kid is offered. This holds for every kiosk at this event."
                  options={optionsOf(tags)}
                  value={kioskTagIds}
                  onChange={(tagIds) => setChoice({ id: event.id, tagIds })}
                />
              </Card>
            </Section>
          )}
        </View>
        <View className="gap-3">
          <Section title="Printer">
            <PrinterCard />
          </Section>
          <Section title="This device">
            <PinCard />
            <TextField label="Kiosk name" kind="name" {...form.field("name")} />
            <Callout icon="shield-checkmark" lead="Keep families in the app:" text={howToPin} />
          </Section>
        </View>
      </Grid>
      {askingForPin && (
        <PinSheet saveLabel="Save and lock" onSaved={lock} onClose={() => setAskingForPin(false)} />
      )}
    </Page>
  );
}
