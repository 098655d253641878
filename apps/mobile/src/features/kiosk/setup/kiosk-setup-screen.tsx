import { useEventsQuery, useKioskDraft, useSetup } from "@lambkin/api";
import { canStillOpen, kioskCalendar } from "@lambkin/domain";
import { Button, EmptyState, Loaded, Page } from "@lambkin/ui";
import type { ReactElement } from "react";
import { useClock } from "../../../components/use-clock";
import type { ScreenProps } from "../../../navigation/screens";
import { LockForm } from "./lock-form";

export function KioskSetupScreen({ navigation }: ScreenProps<"KioskSetup">): ReactElement {
  const clock = useClock();
  const { nameOf } = useSetup();
  const draft = useKioskDraft();
  const query = useEventsQuery(kioskCalendar(clock.today));

  return (
    <Loaded query={query} as="page" title="Kiosk">
      {(all) => {
        const events = all
          .filter((event) => canStillOpen(event, clock))
          .map((event) => ({ ...event, typeName: nameOf(event.eventTypeId) }));
        const likeliest = events.find((event) => event.endsAt > clock.now.toISOString()) ?? events.at(-1);
        if (likeliest) return draft && <LockForm {...{ draft, events, likeliest }} />;
        return (
          <Page title="Kiosk">
            <EmptyState
              title="No events coming up"
              message="A kiosk checks families in to an event, so add one first."
            >
              <Button icon="add" label="New event" onPress={() => navigation.navigate("NewEvent")} />
            </EmptyState>
          </Page>
        );
      }}
    </Loaded>
  );
}
