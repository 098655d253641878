import { useKiosksQuery, useRevokeKioskMutation } from "@lambkin/api";
import type { PairedKiosk } from "@lambkin/contract";
import { formatAgo } from "@lambkin/domain";
import { Avatar, Button, confirm, EmptyState, Loaded, Page, Row, Rows, Text } from "@lambkin/ui";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import type { ReactElement } from "react";
import { useClock } from "../../../components/use-clock";
import type { ScreenProps } from "../../../navigation/screens";

/** A connected kiosk reports every minute. */
const silentAfterMinutes = 3;

function KioskRow({ kiosk: { id, name, lastSyncedAt } }: { kiosk: PairedKiosk }): ReactElement {
  const { now, timezone } = useClock();
  const revokeKiosk = useRevokeKioskMutation();
  const connected = lastSyncedAt !== null && differenceInMinutes(now, lastSyncedAt) < silentAfterMinutes;

  async function revoke(): Promise<void> {
    const agreed = await confirm({
      title: `Revoke ${name}?`,
      message:
        "As soon as it's online, it stops checking in and forgets your families. It keeps any unsent check-ins until an admin locks it again.",
      yes: "Revoke",
      danger: true,
    });
    if (agreed) await revokeKiosk({ id });
  }

  return (
    <Row
      title={name}
      detail={lastSyncedAt ? `Last synced ${formatAgo(lastSyncedAt, now, timezone)}` : "Not synced yet"}
      leading={<Avatar icon="tablet-landscape-outline" tone={connected ? "meadow" : "honey"} />}
      trailing={
        <Button variant="danger" size="small" label="Revoke" aria-label={`Revoke ${name}`} onPress={revoke} />
      }
    />
  );
}

export function KiosksScreen({ navigation }: ScreenProps<"Kiosks">): ReactElement {
  return (
    <Page narrow title="Kiosks">
      <Loaded query={useKiosksQuery()}>
        {(kiosks) =>
          kiosks.length === 0 ? (
            <EmptyState
              title="No kiosks yet"
              message="Any tablet, phone or laptop can be one. Sign in on it, and lock it."
            >
              <Button label="Set up this device" onPress={() => navigation.navigate("KioskSetup")} />
            </EmptyState>
          ) : (
            <>
              <Rows>
                {kiosks.map((kiosk) => (
                  <KioskRow key={kiosk.id} kiosk={kiosk} />
                ))}
              </Rows>
              <Text variant="small">
                A kiosk that hasn't synced lately may be asleep, or checking families in offline. Rooms see
                those kids once it's back.
              </Text>
            </>
          )
        }
      </Loaded>
    </Page>
  );
}
