import { counted } from "@lambkin/domain";
import { Button, Callout } from "@lambkin/ui";
import type { ReactNode } from "react";
import { useNavigator } from "../../../navigation/screens";
import { kidsIn, useRoster } from "../roster";
import { useToday } from "../today/use-today";

function OtherEvent({ eventId }: { eventId: string }): ReactNode {
  const navigator = useNavigator();
  const roster = useRoster(eventId).data;
  if (!roster || kidsIn(roster) === 0) return null;
  return (
    <Callout
      tone="honey"
      icon="people"
      text={`${counted(kidsIn(roster), "kid is", "kids are")} checked in to ${roster.name}.`}
    >
      <Button
        variant="onTint"
        size="small"
        label="Open that roll call"
        className="self-start"
        onPress={() => navigator.replace("RollCall", { eventId })}
      />
    </Callout>
  );
}

/** A drill empties the building, not one event. */
export function OtherEvents({ besidesId }: { besidesId: string }): ReactNode {
  const others = useToday().data?.events.filter(({ id }) => id !== besidesId);
  return others?.map(({ id }) => <OtherEvent key={id} eventId={id} />);
}
