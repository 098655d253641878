import { Avatar, Page, Row, Rows, Section } from "@lambkin/ui";
import type { ReactElement } from "react";
import { PinCard } from "./pin-card";

export function KioskPinScreen(): ReactElement {
  return (
    <Page narrow title="Kiosk PIN">
      <PinCard />
      <Section title="Good to know">
        <Rows>
          <Row
            title="Safe to share with volunteers"
            detail="It lets them reprint, admit to a full room, switch event and leave kiosk mode. It never opens your account."
            leading={<Avatar icon="people-outline" tone="meadow" />}
          />
          <Row
            title="Each device has its own"
            detail="The PIN stays on this device, so it works with no network."
            leading={<Avatar icon="tablet-landscape-outline" tone="care" />}
          />
          <Row
            title="If it's forgotten"
            detail="Revoke that kiosk under Settings on another device. Then sign in on it, and set a new PIN."
            leading={<Avatar icon="help-buoy-outline" tone="clay" />}
          />
        </Rows>
      </Section>
    </Page>
  );
}
