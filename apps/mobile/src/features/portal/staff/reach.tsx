import { counted } from "@lambkin/domain";
import { Callout, Card, Meter, Text } from "@lambkin/ui";
import type { ReactElement } from "react";
import { OffPortal, type OffPortalProps } from "./off-portal";

/** How many of its parents an announcement would reach now. */
export function Reach({ parents, wording }: OffPortalProps): ReactElement {
  if (parents.length === 0) return <Callout tone="honey" text="There are no parents here to send this to." />;
  const offPortal = parents.filter((parent) => parent.portal === "off");
  const reached = parents.length - offPortal.length;
  return (
    <>
      <Card className="gap-2">
        <Text variant="strong">{`Reaches ${reached} of ${counted(parents.length, "parent")}`}</Text>
        <Meter value={reached} of={parents.length} />
        <Text variant="small">
          {offPortal.length > 0
            ? "The others will find it waiting when they join the portal."
            : "Each gets a notification, or else a short email."}
        </Text>
      </Card>
      <OffPortal parents={offPortal} wording={wording} />
    </>
  );
}
